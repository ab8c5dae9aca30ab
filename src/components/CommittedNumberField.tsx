// A field for a stored number.
import { formatInput } from '../domain/numbers/formatNumber';
import type { NumberFormat } from '../domain/numbers/numberFormat';
import { getUnitSuffix, parseStoredNumber, type NumberRule } from '../domain/numbers/numberRules';
import { CommittedField } from '../primitives/CommittedField';
import { GridCell } from '../primitives/Grid';

export interface CommittedNumberFieldProps {
  label: string;
  value: number | null;
  rule: NumberRule;
  format: NumberFormat;
  hint?: string;
  /** Returns the message for a value that conflicts with other stored values. */
  checkValue?(value: number): string | undefined;
  onCommit(value: number): void;
  /** Without it, the field is required. */
  onClear?(): void;
}

export function CommittedNumberField({
  value,
  rule,
  format,
  checkValue,
  onCommit,
  onClear,
  ...fieldProps
}: CommittedNumberFieldProps) {
  const parseText = (text: string) => parseStoredNumber(text, rule, format, onClear !== undefined);
  return (
    <GridCell>
      <CommittedField
        {...fieldProps}
        content="decimal"
        suffix={getUnitSuffix(rule, format)}
        storedText={formatInput(value, format)}
        checkText={(text) => {
          const parsed = parseText(text);
          return parsed.value === null ? parsed.error : checkValue?.(parsed.value);
        }}
        onCommit={(text) => {
          const parsed = parseText(text);
          if (parsed.value === null) onClear?.();
          else onCommit(parsed.value);
        }}
      />
    </GridCell>
  );
}
