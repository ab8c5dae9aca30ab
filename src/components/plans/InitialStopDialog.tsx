// Sets the stop that defines 1R: as a correction, or for a fill that passed the old stop.
import { useState } from 'react';

import { formatMoney, formatPrice } from '../../domain/numbers/formatNumber';
import { POSITIVE_PRICE } from '../../domain/numbers/numberRules';
import { calculatePlannedRisk, getInitialStop } from '../../domain/plans/planAmounts';
import type { PlanCommand } from '../../domain/plans/planCommand';
import { Text } from '../../primitives/Text';
import { TextField } from '../../primitives/TextField';
import { FigureRows } from '../Figures';
import { CommandDialog } from './CommandDialog';
import { getRejectionMessage, type PlanEditor } from './planEditor';
import { useNumberInput } from './useNumberInput';

interface InitialStopDialogProps {
  editor: PlanEditor;
  /** The entry price to store together with the new stop. */
  fill?: number;
  onClose(): void;
}

function createCommand(stop: number, fill: number | undefined): PlanCommand {
  return fill === undefined
    ? { type: 'correctInitialStop', initialStop: stop }
    : { type: 'setEntry', entry: fill, newStop: stop };
}

export function InitialStopDialog({ editor, fill, onClose }: InitialStopDialogProps) {
  const { plan, format } = editor;
  const isCorrection = fill === undefined;
  const initialStop = getInitialStop(plan);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const stop = useNumberInput({
    rule: POSITIVE_PRICE,
    format,
    wasSubmitted,
    prefill: isCorrection ? initialStop : null,
  });

  const command = stop.value === null ? null : createCommand(stop.value, fill);
  const preview = command && editor.previewCommand(command);
  const risk = preview?.isValid ? calculatePlannedRisk(preview.plan) : null;

  return (
    <CommandDialog
      title={isCorrection ? 'Correct initial stop' : 'Set a new stop'}
      editor={editor}
      command={command}
      onRejected={() => setWasSubmitted(true)}
      onClose={onClose}
    >
      <Text color="soft">
        {isCorrection
          ? 'R is measured from the initial stop, so change it only to fix a mistake. To move your stop, edit Stop price.'
          : `A fill at ${formatPrice(fill, format)} is at or past your initial stop of ${formatPrice(initialStop, format)}.`}
      </Text>
      <TextField
        {...stop.fieldProps}
        autoFocus
        label={isCorrection ? 'Initial stop' : 'New stop'}
        error={stop.fieldProps.error ?? getRejectionMessage(preview)}
      />
      <FigureRows figures={[{ label: 'New planned risk', text: formatMoney(risk, format) }]} />
    </CommandDialog>
  );
}
