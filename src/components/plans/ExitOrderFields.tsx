// The price and date of an exit, with shortcuts for the ways in which an option ends.
import { useState, type ReactNode } from 'react';

import { checkTradeDate, formatDate, isCalendarDate } from '../../domain/calendarDate';
import { formatPrice } from '../../domain/numbers/formatNumber';
import { NON_NEGATIVE_PRICE } from '../../domain/numbers/numberRules';
import type { PlanResult } from '../../domain/plans/planResult';
import type { ExitOrder } from '../../domain/plans/positionEdits';
import type { OpenPlan } from '../../domain/plans/tradePlan';
import { Button } from '../../primitives/Button';
import { DateField } from '../../primitives/DateField';
import { Grid, GridCell } from '../../primitives/Grid';
import { Notice } from '../../primitives/Notice';
import { TextField } from '../../primitives/TextField';
import { getRejectionMessage, type PlanEditor } from './planEditor';
import { useNumberInput } from './useNumberInput';

const PRICE_HINTS = {
  stock: undefined,
  'long-call': 'Premium per share',
  'covered-call': 'Price of the stock',
};

export function useExitOrder({ format, today }: PlanEditor, wasSubmitted: boolean) {
  const price = useNumberInput({ rule: NON_NEGATIVE_PRICE, format, wasSubmitted });
  const buybackPrice = useNumberInput({
    rule: NON_NEGATIVE_PRICE,
    format,
    wasSubmitted,
    isOptional: true,
  });
  const [date, setDate] = useState(today);
  const order: ExitOrder | null =
    price.value !== null && buybackPrice.isValid
      ? { price: price.value, date, buybackPrice: buybackPrice.value ?? undefined }
      : null;
  return { price, buybackPrice, date, setDate, order };
}

interface ExitOrderFieldsProps {
  editor: PlanEditor<OpenPlan>;
  exitOrder: ReturnType<typeof useExitOrder>;
  preview: PlanResult | null;
  /** The dialog's own field, beside the exit price. */
  children: ReactNode;
}

function describeCallEnding(
  { plan, format }: PlanEditor,
  order: ExitOrder | null,
): string | undefined {
  if (plan.instrument !== 'covered-call' || !order) return undefined;
  if (order.buybackPrice !== undefined) return 'Bought back: the stock and the call both count.';
  return order.price >= plan.strike
    ? `Assigned: the shares go at the strike of ${formatPrice(plan.strike, format)}.`
    : 'Expired: you keep the premium and sell the shares.';
}

export function ExitOrderFields({ editor, exitOrder, preview, children }: ExitOrderFieldsProps) {
  const { plan, today } = editor;
  const { price, buybackPrice, date, setDate, order } = exitOrder;
  const callEnding = describeCallEnding(editor, order);
  const endAtExpiry = (exitPrice: number, expiryDate: string | null) => {
    price.setValue(exitPrice);
    buybackPrice.setValue(null);
    if (expiryDate && expiryDate < today) setDate(expiryDate);
  };

  return (
    <>
      <Grid>
        <GridCell>
          <TextField
            {...price.fieldProps}
            autoFocus
            label="Exit price"
            hint={PRICE_HINTS[plan.instrument]}
            error={price.fieldProps.error ?? getRejectionMessage(preview, 'price')}
          />
        </GridCell>
        <GridCell>{children}</GridCell>
        {plan.instrument === 'covered-call' && (
          <GridCell isFullWidth>
            <TextField
              {...buybackPrice.fieldProps}
              label="Buyback price"
              hint="Per share. Leave blank if the call was held to expiry"
            />
          </GridCell>
        )}
      </Grid>
      {plan.instrument === 'long-call' && (
        <Button
          variant="tinted"
          label="Expired worthless"
          onPress={() => endAtExpiry(0, plan.expiryDate)}
        />
      )}
      {plan.instrument === 'covered-call' && (
        <Button
          variant="tinted"
          label="Assigned at the strike"
          onPress={() => endAtExpiry(plan.strike, plan.expiryDate)}
        />
      )}
      <DateField
        label="Exit date"
        value={date}
        maxDate={today}
        error={checkTradeDate(date, today)}
        onChange={setDate}
      />
      {callEnding !== undefined && <Notice kind="info" message={callEnding} />}
      {isCalendarDate(date) && date < plan.opening.date && (
        <Notice
          kind="info"
          message={`This is before the open date, so the open date moves back to ${formatDate(date)}.`}
        />
      )}
    </>
  );
}
