// Opening a position, resizing it, and exiting it in parts or in full.
import { checkTradeDate, toCalendarDate } from '../calendarDate';
import { Decimal } from '../numbers/decimal';
import { MAX_INPUT_VALUE } from '../numbers/parseNumber';
import { countOrders } from './planAmounts';
import { acceptChange, acceptUnless, rejectChange, type PlanResult } from './planResult';
import { countRemainingShares, type Exit, type OpenPlan, type TradePlan } from './tradePlan';

export interface ExitOrder {
  price: number;
  date: string;
  buybackPrice?: number;
}

const MAX_PARTIAL_EXIT_COUNT = 1000;

export function markOpen(plan: TradePlan, now: Date): PlanResult {
  if (plan.status !== 'planned') return rejectChange('status', 'This plan is already open.');
  const { entry, shares, target, stop, plannedReward } = plan;
  return acceptChange({
    ...plan,
    status: 'open',
    openedAt: now.toISOString(),
    opening: {
      date: toCalendarDate(now),
      entry,
      shares,
      target,
      reward: plannedReward,
      initialStop: stop,
      widestStop: null,
    },
  });
}

export function setOpenDate(plan: OpenPlan, date: string, now: Date): PlanResult {
  const isAfterExit = plan.exits.some((exit) => exit.date < date);
  const message =
    checkTradeDate(date, toCalendarDate(now)) ??
    (isAfterExit && 'Must not be after the first exit.');
  return acceptUnless({ date: message }, { ...plan, opening: { ...plan.opening, date } });
}

function checkShareCount(plan: TradePlan, shares: number): string | undefined {
  if (shares > MAX_INPUT_VALUE) return 'Too large: the limit is 1 trillion shares.';
  return shares >= 1 && shares % plan.multiplier === 0 ? undefined : 'Must be whole contracts.';
}

export function setShares(plan: TradePlan, shares: number): PlanResult {
  const resized = { ...plan, shares };
  const message =
    checkShareCount(plan, shares) ??
    (countRemainingShares(resized) < 1 && 'Must be more than you have already exited.');
  return acceptUnless({ shares: message }, resized);
}

/** An exit dated before the open date moves the open date back. */
function appendExit(plan: OpenPlan, shares: number, order: ExitOrder): OpenPlan {
  const { price, date, buybackPrice } = order;
  const exit: Exit = { shares, price, date };
  if (plan.instrument === 'covered-call') {
    exit.rollCount = plan.rolledCalls.length;
    if (buybackPrice !== undefined) exit.buybackPrice = buybackPrice;
  }
  const opening = date < plan.opening.date ? { ...plan.opening, date } : plan.opening;
  return { ...plan, opening, exits: [...plan.exits, exit] };
}

function checkExitOrder(plan: OpenPlan, { price, date }: ExitOrder, now: Date) {
  return {
    price: price === 0 && plan.instrument !== 'long-call' && 'Must be above 0.',
    date: checkTradeDate(date, toCalendarDate(now)),
  };
}

export function exitPartially(
  plan: OpenPlan,
  shares: number,
  order: ExitOrder,
  now: Date,
): PlanResult {
  if (plan.exits.length >= MAX_PARTIAL_EXIT_COUNT) {
    return rejectChange('shares', `A plan holds at most ${MAX_PARTIAL_EXIT_COUNT} partial exits.`);
  }
  const message =
    checkShareCount(plan, shares) ??
    (shares >= countRemainingShares(plan) &&
      'Must be fewer than you hold. To exit all, close the trade.');
  return acceptUnless(
    { shares: message, ...checkExitOrder(plan, order, now) },
    appendExit(plan, shares, order),
  );
}

export function undoExit(plan: OpenPlan, exitIndex: number): PlanResult {
  return acceptChange({ ...plan, exits: plan.exits.filter((_, index) => index !== exitIndex) });
}

export function closeTrade(plan: OpenPlan, order: ExitOrder, fees: number, now: Date): PlanResult {
  const exited = appendExit(plan, countRemainingShares(plan), order);
  const exitDate = exited.exits.reduce((last, { date }) => (date > last ? date : last), order.date);
  return acceptUnless(checkExitOrder(plan, order, now), {
    ...exited,
    status: 'closed',
    fees,
    exitDate,
    closedAt: now.toISOString(),
  });
}

/** Returns `commission` for each order of the trade, if it ends with `closingOrder`. */
export function estimateFees(plan: OpenPlan, closingOrder: ExitOrder, commission: number): Decimal {
  return Decimal.mul(
    commission,
    countOrders(appendExit(plan, countRemainingShares(plan), closingOrder)),
  );
}
