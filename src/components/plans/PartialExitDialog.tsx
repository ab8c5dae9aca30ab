// Records the exit of part of a position.
import { useState } from 'react';

import { describeProfit } from '../../domain/figure';
import { POSITIVE_COUNT } from '../../domain/numbers/numberRules';
import { describeSize, getSizeLabel } from '../../domain/plans/describeTrade';
import { calculateExitProfit } from '../../domain/plans/planAmounts';
import type { PlanCommand } from '../../domain/plans/planCommand';
import { countRemainingShares, type OpenPlan } from '../../domain/plans/tradePlan';
import { TextField } from '../../primitives/TextField';
import { Headline } from '../Figures';
import { CommandDialog } from './CommandDialog';
import { ExitOrderFields, useExitOrder } from './ExitOrderFields';
import { getRejectionMessage, type PlanEditor } from './planEditor';
import { useNumberInput } from './useNumberInput';

export function PartialExitDialog({
  editor,
  onClose,
}: {
  editor: PlanEditor<OpenPlan>;
  onClose(): void;
}) {
  const { plan, format } = editor;
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const exitOrder = useExitOrder(editor, wasSubmitted);
  const size = useNumberInput({ rule: POSITIVE_COUNT, format, wasSubmitted });

  const command: PlanCommand | null =
    exitOrder.order && size.value !== null
      ? { type: 'exitPartially', shares: size.value * plan.multiplier, order: exitOrder.order }
      : null;
  const preview = command && editor.previewCommand(command);
  const newExit = preview?.isValid ? preview.plan.exits.at(-1) : undefined;
  const profit = newExit ? calculateExitProfit(plan, newExit) : null;

  return (
    <CommandDialog
      title="Partial exit"
      editor={editor}
      command={command}
      onRejected={() => setWasSubmitted(true)}
      onClose={onClose}
    >
      <Headline primary={describeProfit('P/L before fees', profit, format)} />
      <ExitOrderFields editor={editor} exitOrder={exitOrder} preview={preview}>
        <TextField
          {...size.fieldProps}
          label={getSizeLabel(plan)}
          hint={`Of ${describeSize(plan, countRemainingShares(plan), format)}`}
          error={size.fieldProps.error ?? getRejectionMessage(preview, 'shares')}
        />
      </ExitOrderFields>
    </CommandDialog>
  );
}
