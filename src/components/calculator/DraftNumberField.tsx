// A calculator's number field. A blank required field shows no error until it has been left.
import { memo, useState } from 'react';

import type { DraftValues, NumberField } from '../../domain/calculators/fields';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { REQUIRED_MESSAGE } from '../../domain/numbers/numberRules';
import { GridCell } from '../../primitives/Grid';
import { TextField } from '../../primitives/TextField';

interface DraftNumberFieldProps {
  fieldKey: string;
  field: NumberField;
  text: string;
  error: string | undefined;
  hint: string | undefined;
  suffix: string;
  format: NumberFormat;
  onEdit(values: DraftValues): void;
}

export const DraftNumberField = memo(function DraftNumberField({
  fieldKey,
  field,
  text,
  error,
  hint,
  suffix,
  format,
  onEdit,
}: DraftNumberFieldProps) {
  const [wasLeftBlank, setWasLeftBlank] = useState(false);
  const isMissing = !field.isOptional && text.trim() === '';

  const handleChangeText = (typedText: string) => {
    setWasLeftBlank(false);
    onEdit({
      [fieldKey]: { text: typedText, format },
      ...(field.clearsKey && { [field.clearsKey]: null }),
    });
  };

  return (
    <GridCell>
      <TextField
        content="decimal"
        label={field.label}
        // Every field in a section or a row is optional, so saying so on each is noise.
        isOptional={field.isOptional && field.section === undefined && field.rowIndex === undefined}
        value={text}
        suffix={suffix}
        hint={hint ?? field.hint}
        error={error ?? (wasLeftBlank && isMissing ? REQUIRED_MESSAGE : undefined)}
        onChangeText={handleChangeText}
        onBlur={() => setWasLeftBlank(isMissing)}
      />
    </GridCell>
  );
});
