// Adds a row of fields to a calculator, or removes the last one.
import type { DraftValues, Fields, RowCountField } from '../../domain/calculators/fields';
import { Button, ButtonRow } from '../../primitives/Button';
import { GridCell } from '../../primitives/Grid';

interface RowCountButtonsProps {
  field: RowCountField;
  fields: Fields;
  rowCount: number;
  onEdit(values: DraftValues): void;
}

export function RowCountButtons({ field, fields, rowCount, onEdit }: RowCountButtonsProps) {
  const removeLastRow = () => {
    const blankedEntries = Object.entries(fields)
      .filter(([, other]) => other.kind === 'number' && other.rowIndex === rowCount - 1)
      .map(([key]) => [key, null]);
    onEdit({ ...Object.fromEntries(blankedEntries), rowCount: rowCount - 1 });
  };

  return (
    <GridCell isFullWidth>
      <ButtonRow>
        <Button
          variant="tinted"
          icon="plus"
          label={`Add ${field.rowName}`}
          isDisabled={rowCount >= field.max}
          onPress={() => onEdit({ rowCount: rowCount + 1 })}
          className="grow"
        />
        {rowCount > field.min && (
          <Button
            icon="minus"
            label={`Remove last ${field.rowName}`}
            onPress={removeLastRow}
            className="grow"
          />
        )}
      </ButtonRow>
    </GridCell>
  );
}
