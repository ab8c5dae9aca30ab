// A calculator's ticker, with the fetch buttons when a price provider key is set.
import { memo } from 'react';

import type { DraftValues, Fields, QuotePart } from '../../domain/calculators/fields';
import { useAppSelector } from '../../hooks/storeHooks';
import { Button } from '../../primitives/Button';
import { GridCell } from '../../primitives/Grid';
import { Notice } from '../../primitives/Notice';
import { TextField } from '../../primitives/TextField';

const BUTTON_LABELS: Record<QuotePart, string> = { price: 'Fetch price', atr: 'Fetch ATR' };

interface TickerRowProps {
  fields: Fields;
  /** Lets the next field sit beside the ticker when there is no button. */
  canShareRow: boolean;
  text: string;
  error: string | undefined;
  fetchError: string | undefined;
  pendingPart: QuotePart | null;
  onFetch(part: QuotePart): void;
  onEdit(values: DraftValues): void;
}

export const TickerRow = memo(function TickerRow({
  fields,
  canShareRow,
  text,
  error,
  fetchError,
  pendingPart,
  onFetch,
  onEdit,
}: TickerRowProps) {
  const hasPriceKey = useAppSelector((state) => state.status.hasPriceKey);
  const quoteParts = Object.values(fields).flatMap(
    (field) => (hasPriceKey && field.kind === 'number' && field.quotePart) || [],
  );

  const isFullWidth = quoteParts.length === 0 ? !canShareRow : quoteParts.length > 1;

  return (
    <>
      <GridCell isFullWidth={isFullWidth}>
        <TextField
          isOptional
          label="Ticker"
          content="ticker"
          value={text}
          error={error}
          onChangeText={(ticker) => onEdit({ ticker })}
        />
      </GridCell>
      {quoteParts.map((part) => (
        <GridCell key={part}>
          <Button
            variant="tinted"
            icon="refresh-cw"
            label={BUTTON_LABELS[part]}
            isBusy={pendingPart === part}
            onPress={() => onFetch(part)}
            className="mb-px mt-auto"
          />
        </GridCell>
      ))}
      {fetchError !== undefined && (
        <GridCell isFullWidth>
          <Notice kind="warning" message={fetchError} />
        </GridCell>
      )}
    </>
  );
});
