// The browser's version of the date field.
import { use, useId } from 'react';

import type { DateFieldProps } from './dateFieldProps';
import { FieldFrame, getFieldBorderClass } from './FieldFrame';
import { commitPendingEdits } from './pendingEdits';
import { ColorSchemeContext } from './Theme';
import { usePendingEdit } from './usePendingEdit';

export function DateField({
  value,
  maxDate = '9999-12-31',
  onChange,
  isCommitted,
  ...frameProps
}: DateFieldProps) {
  const messageId = useId();
  const [editedDate, setEditedDate] = usePendingEdit((date) => {
    if (date !== value) onChange(date);
    return true;
  });
  const handleChange = isCommitted ? setEditedDate : onChange;
  const hasError = frameProps.error !== undefined;

  return (
    <FieldFrame {...frameProps} messageId={messageId}>
      <input
        type="date"
        aria-label={frameProps.label}
        aria-invalid={hasError}
        aria-describedby={hasError ? messageId : undefined}
        value={editedDate ?? value}
        max={maxDate}
        onChange={(event) => handleChange(event.target.value)}
        onBlur={commitPendingEdits}
        className={`box-border min-h-[46px] w-full rounded-control border border-solid bg-page px-3 font-mono text-sm text-ink ${getFieldBorderClass(hasError)}`}
        style={{ colorScheme: use(ColorSchemeContext) }}
      />
    </FieldFrame>
  );
}
