// A calculator's choice field.
import { memo } from 'react';

import type {
  ChoiceField as ChoiceFieldDefinition,
  DraftValues,
} from '../../domain/calculators/fields';
import { ChoiceField } from '../../primitives/ChoiceGroup';
import { GridCell } from '../../primitives/Grid';

interface DraftChoiceFieldProps {
  fieldKey: string;
  field: ChoiceFieldDefinition;
  value: string;
  onEdit(values: DraftValues): void;
}

export const DraftChoiceField = memo(function DraftChoiceField({
  fieldKey,
  field,
  value,
  onEdit,
}: DraftChoiceFieldProps) {
  return (
    <GridCell isFullWidth={field.options.length > 2}>
      <ChoiceField
        label={field.label}
        options={field.options}
        value={value}
        onChange={(choice) => onEdit({ [fieldKey]: choice })}
      />
    </GridCell>
  );
});
