// Replaces the call of a covered call with a new one.
import { useState } from 'react';

import { formatPrice } from '../../domain/numbers/formatNumber';
import { NON_NEGATIVE_PRICE, POSITIVE_PRICE } from '../../domain/numbers/numberRules';
import { calculateBreakEven } from '../../domain/plans/planAmounts';
import type { PlanCommand } from '../../domain/plans/planCommand';
import { DateField } from '../../primitives/DateField';
import { Grid, GridCell } from '../../primitives/Grid';
import { TextField } from '../../primitives/TextField';
import { Headline } from '../Figures';
import { CommandDialog } from './CommandDialog';
import { getRejectionMessage, type PlanEditor } from './planEditor';
import { useNumberInput } from './useNumberInput';

export function RollCallDialog({ editor, onClose }: { editor: PlanEditor; onClose(): void }) {
  const { format } = editor;
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const buybackPrice = useNumberInput({ rule: NON_NEGATIVE_PRICE, format, wasSubmitted });
  const strike = useNumberInput({ rule: POSITIVE_PRICE, format, wasSubmitted });
  const premium = useNumberInput({ rule: POSITIVE_PRICE, format, wasSubmitted });
  const [expiryDate, setExpiryDate] = useState('');

  const command: PlanCommand | null =
    buybackPrice.value === null || strike.value === null || premium.value === null
      ? null
      : {
          type: 'rollCall',
          buybackPrice: buybackPrice.value,
          terms: { strike: strike.value, premium: premium.value, expiryDate: expiryDate || null },
        };
  const preview = command && editor.previewCommand(command);
  const breakEven = preview?.isValid ? calculateBreakEven(preview.plan) : null;

  return (
    <CommandDialog
      title="Roll call"
      editor={editor}
      command={command}
      onRejected={() => setWasSubmitted(true)}
      onClose={onClose}
    >
      <Headline
        primary={{
          label: 'New break-even',
          text: formatPrice(breakEven, format, { hasSymbol: true }),
        }}
      />
      <TextField
        {...buybackPrice.fieldProps}
        autoFocus
        label="Buyback price"
        hint="Per share, for the current call. Enter 0 if it expired"
        error={buybackPrice.fieldProps.error ?? getRejectionMessage(preview, 'buybackPrice')}
      />
      <Grid>
        <GridCell>
          <TextField {...strike.fieldProps} label="New strike" />
        </GridCell>
        <GridCell>
          <TextField
            {...premium.fieldProps}
            label="New premium"
            error={premium.fieldProps.error ?? getRejectionMessage(preview, 'premium')}
          />
        </GridCell>
      </Grid>
      <DateField
        isOptional
        label="New expiry date"
        value={expiryDate}
        error={getRejectionMessage(preview, 'expiryDate')}
        onChange={setExpiryDate}
      />
    </CommandDialog>
  );
}
