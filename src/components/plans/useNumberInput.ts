// The state of a number field in a dialog.
import { useState } from 'react';

import type { Numeric } from '../../domain/numbers/decimal';
import { formatInput } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import {
  getUnitSuffix,
  parseStoredNumber,
  type NumberRule,
} from '../../domain/numbers/numberRules';
import type { TextFieldProps } from '../../primitives/TextField';

interface NumberInputOptions {
  rule: NumberRule;
  format: NumberFormat;
  /** A blank required field shows its error only once the dialog has been submitted. */
  wasSubmitted: boolean;
  isOptional?: boolean;
  /** The value until the user edits the field. */
  prefill?: Numeric | null;
}

export function useNumberInput({
  rule,
  format,
  wasSubmitted,
  isOptional,
  prefill = null,
}: NumberInputOptions) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? formatInput(prefill, format);
  const { value, error } = parseStoredNumber(text, rule, format, isOptional);
  const fieldProps = {
    content: 'decimal',
    value: text,
    isOptional,
    suffix: getUnitSuffix(rule, format),
    error: wasSubmitted || text.trim() !== '' ? error : undefined,
    onChangeText: setTypedText,
  } satisfies Partial<TextFieldProps>;
  const setValue = (newValue: number | null) => setTypedText(formatInput(newValue, format));
  return { value, isValid: error === undefined, setValue, fieldProps };
}
