// The wording of a plan's size and of its post-trade checks.
import { countDaysBetween, formatDate, type CalendarDate } from '../calendarDate';
import { calculateGain, DIRECTION_LABELS } from '../direction';
import type { Tone } from '../figure';
import { Decimal } from '../numbers/decimal';
import {
  formatCount,
  formatInput,
  formatMoney,
  formatPrice,
  formatQuantity,
  NO_VALUE,
} from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/numberFormat';
import { calculateAverageExit } from './planAmounts';
import { getPlannedTarget, type TradeAnalysis } from './tradeAnalysis';
import { INSTRUMENT_LABELS, type TradePlan } from './tradePlan';

export interface TradeCheck {
  title: string;
  detail: string;
  tone?: Tone;
}

/** A plan made before any symbol was set takes the current one. */
export function getPlanCurrency(plan: TradePlan, currentSymbol: string): string {
  return plan.currencySymbol || currentSymbol;
}

export function getPlanFormat(plan: TradePlan, format: NumberFormat): NumberFormat {
  return { ...format, currencySymbol: getPlanCurrency(plan, format.currencySymbol) };
}

export function getPlanTitle(plan: TradePlan): string {
  return plan.ticker || 'No ticker';
}

export function describeSide(plan: TradePlan, format: NumberFormat): string {
  if (plan.instrument === 'stock') return DIRECTION_LABELS[plan.direction];
  return `${INSTRUMENT_LABELS[plan.instrument]} ${formatInput(plan.strike, format)}`;
}

export function getSizeLabel(plan: TradePlan): string {
  return plan.instrument === 'stock' ? 'Shares' : 'Contracts';
}

export function describeSize(plan: TradePlan, shares: number, format: NumberFormat): string {
  const noun = plan.instrument === 'stock' ? 'share' : 'contract';
  return formatQuantity(shares / plan.multiplier, noun, format);
}

/** Returns null unless `plan` holds an option with an expiry date and is not closed. */
export function describeExpiry(plan: TradePlan, today: CalendarDate, format: NumberFormat) {
  if (plan.instrument === 'stock' || plan.status === 'closed' || !plan.expiryDate) return null;
  const daysLeft = countDaysBetween(today, plan.expiryDate);
  if (daysLeft === 0) return { text: 'Expires today', isPast: false };
  if (daysLeft > 0)
    return { text: `${formatQuantity(daysLeft, 'day', format)} left`, isPast: false };

  const openAction = plan.instrument === 'covered-call' ? 'Close or roll it.' : 'Close it.';
  const action = plan.status === 'open' ? openAction : 'Change the expiry or delete the plan.';
  return { text: `This call expired on ${formatDate(plan.expiryDate)}. ${action}`, isPast: true };
}

function describeStop({ plan, stopOverrunCost }: TradeAnalysis, format: NumberFormat): TradeCheck {
  const { initialStop } = plan.opening;
  if (initialStop === null)
    return { title: 'No stop', detail: 'This trade had no stop to respect' };

  const stopText = formatPrice(initialStop, format);
  if (stopOverrunCost?.isZero()) {
    const side = plan.direction === 'long' ? 'above' : 'below';
    return {
      title: 'Stop respected',
      detail: `Every exit was at or ${side} ${stopText}`,
      tone: 'gain',
    };
  }
  const overruns = plan.exits.map((exit) => calculateGain(plan.direction, exit.price, initialStop));
  const overrunText = formatPrice(Decimal.max(...overruns), format);
  return {
    title: 'Stop not respected',
    detail: `Exited ${overrunText} beyond the stop at ${stopText}, which cost ${formatMoney(stopOverrunCost, format)}`,
    tone: 'loss',
  };
}

function describeWidening({ plan }: TradeAnalysis, format: NumberFormat): TradeCheck {
  const { initialStop, widestStop } = plan.opening;
  const stopText = formatPrice(initialStop, format);
  const detail =
    widestStop === null
      ? `The stop at ${stopText} was removed`
      : `Moved from ${stopText} to ${formatPrice(widestStop, format)}`;
  return { title: 'Stop widened', detail, tone: 'caution' };
}

function describeTarget({ plan, targetOutcome }: TradeAnalysis, format: NumberFormat): TradeCheck {
  const target = getPlannedTarget(plan);
  if (target === null) return { title: 'No target', detail: 'This trade had no target to reach' };

  const targetText = formatPrice(target, format);
  if (targetOutcome === 'reached') {
    return { title: 'Target reached', detail: `Closed at or past ${targetText}`, tone: 'gain' };
  }
  const shortfall = calculateGain(plan.direction, calculateAverageExit(plan), target);
  const distance = `${formatPrice(shortfall, format)} short of ${targetText}`;
  return targetOutcome === 'partly'
    ? {
        title: 'Target partly reached',
        detail: `The average exit was ${distance}`,
        tone: 'caution',
      }
    : { title: 'Target not reached', detail: `Closed ${distance}`, tone: 'caution' };
}

export function listTradeChecks(analysis: TradeAnalysis, format: NumberFormat): TradeCheck[] {
  return [
    describeStop(analysis, format),
    ...(analysis.wasStopWidened ? [describeWidening(analysis, format)] : []),
    describeTarget(analysis, format),
  ];
}

/** Returns rows of label, planned value and actual value. */
export function comparePlanWithOutcome({ plan, profit }: TradeAnalysis, format: NumberFormat) {
  const { opening, multiplier } = plan;
  const exitPrices = [getPlannedTarget(plan), calculateAverageExit(plan)];
  const shareCounts = [opening.shares, plan.shares];
  return [
    ['Entry', ...[opening.entry, plan.entry].map((price) => formatPrice(price, format))],
    ['Stop', ...[opening.initialStop, plan.stop].map((price) => formatPrice(price, format))],
    ['Exit', ...exitPrices.map((price) => formatPrice(price, format))],
    [getSizeLabel(plan), ...shareCounts.map((shares) => formatCount(shares / multiplier, format))],
    ['Fees', NO_VALUE, formatMoney(plan.fees, format)],
    [
      'P/L',
      ...[opening.reward, profit].map((amount) => formatMoney(amount, format, { isSigned: true })),
    ],
  ];
}
