// Asks for the final exit and the fees, and previews the result.
import { useState } from 'react';

import { describeProfit, describeRMultiple } from '../../domain/figure';
import { NON_NEGATIVE_MONEY } from '../../domain/numbers/numberRules';
import type { PlanCommand } from '../../domain/plans/planCommand';
import { estimateFees } from '../../domain/plans/positionEdits';
import { analyseTrade } from '../../domain/plans/tradeAnalysis';
import { isClosedPlan, type OpenPlan } from '../../domain/plans/tradePlan';
import { TextField } from '../../primitives/TextField';
import { Headline } from '../Figures';
import { CommandDialog } from './CommandDialog';
import { ExitOrderFields, useExitOrder } from './ExitOrderFields';
import type { PlanEditor } from './planEditor';
import { useNumberInput } from './useNumberInput';

interface CloseTradeDialogProps {
  editor: PlanEditor<OpenPlan>;
  commission: number | null;
  onClose(): void;
}

export function CloseTradeDialog({ editor, commission, onClose }: CloseTradeDialogProps) {
  const { plan, format, today } = editor;
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const exitOrder = useExitOrder(editor, wasSubmitted);
  const { order } = exitOrder;
  const prefill = commission
    ? estimateFees(plan, order ?? { price: plan.entry, date: today }, commission)
    : null;
  const fees = useNumberInput({
    rule: NON_NEGATIVE_MONEY,
    format,
    wasSubmitted,
    isOptional: true,
    prefill,
  });

  const command: PlanCommand | null =
    order && fees.isValid ? { type: 'closeTrade', order, fees: fees.value ?? 0 } : null;
  const preview = command && editor.previewCommand(command);
  const analysis =
    preview?.isValid && isClosedPlan(preview.plan) ? analyseTrade(preview.plan) : null;

  return (
    <CommandDialog
      title="Close trade"
      editor={editor}
      command={command}
      onRejected={() => setWasSubmitted(true)}
      onClose={onClose}
    >
      <Headline
        primary={describeProfit('P/L', analysis?.profit ?? null, format)}
        secondary={describeRMultiple('R', analysis?.rMultiple ?? null, format)}
      />
      <ExitOrderFields editor={editor} exitOrder={exitOrder} preview={preview}>
        <TextField {...fees.fieldProps} label="Fees" hint="For the whole trade" />
      </ExitOrderFields>
    </CommandDialog>
  );
}
