// The figures and the price bar at the top of a plan's screen.
import { describeProfit, describeRMultiple, getSignTone, type Figure } from '../figure';
import { formatMoney, formatPrice, formatRatio } from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/numberFormat';
import { listPriceLevels, type PriceLevel } from '../priceLevels';
import { describeSize } from './describeTrade';
import { calculateOpenRisk } from './exposure';
import {
  calculateAverageExit,
  calculateBreakEven,
  calculateCapital,
  calculatePlannedReward,
  calculatePlannedRisk,
  calculateRealisedProfit,
  getInitialStop,
} from './planAmounts';
import { analyseTrade, getPlannedTarget } from './tradeAnalysis';
import { countRemainingShares, isClosedPlan, type TradePlan } from './tradePlan';

/** The first two figures are the headline. */
export function listPlanFigures(
  plan: TradePlan,
  format: NumberFormat,
): [Figure, Figure, ...Figure[]] {
  if (isClosedPlan(plan)) {
    const { profit, rMultiple } = analyseTrade(plan);
    return [
      describeProfit('Realised P/L', profit, format),
      describeRMultiple('R-multiple', rMultiple, format),
    ];
  }

  const risk = calculatePlannedRisk(plan);
  const reward = calculatePlannedReward(plan);
  const details: Figure[] = [
    { label: 'Capital', text: formatMoney(calculateCapital(plan), format) },
  ];
  if (risk && reward?.gt(0))
    details.push({ label: 'Risk/reward', text: formatRatio(reward.div(risk), format) });
  if (plan.instrument === 'covered-call') {
    details.push({
      label: 'Break-even',
      text: formatPrice(calculateBreakEven(plan), format, { hasSymbol: true }),
    });
  }
  if (plan.status === 'open' && plan.instrument === 'stock' && plan.stop !== null) {
    details.push({ label: 'Open risk', text: formatMoney(calculateOpenRisk(plan), format) });
  }
  if (plan.exits.length > 0) {
    details.push(
      { label: 'Remaining', text: describeSize(plan, countRemainingShares(plan), format) },
      describeProfit('Realised before fees', calculateRealisedProfit(plan), format),
    );
  }
  return [
    { label: 'Planned risk', text: formatMoney(risk, format) },
    { label: 'Planned reward', text: formatMoney(reward, format), tone: getSignTone(reward) },
    ...details,
  ];
}

/** Returns null unless the plan's R is a distance in stock price. */
export function listPlanLevels(plan: TradePlan, format: NumberFormat): PriceLevel[] | null {
  const stop = getInitialStop(plan);
  if (plan.instrument !== 'stock' || stop === null || !calculatePlannedRisk(plan)) return null;
  const outcome = isClosedPlan(plan)
    ? { target: getPlannedTarget(plan), exit: calculateAverageExit(plan) }
    : {};
  // Once the stop has moved, the bar must not call the initial one "Stop".
  return listPriceLevels({ ...plan, stop, ...outcome }, format).map((level) =>
    level.name === 'Stop' && stop !== plan.stop ? { ...level, name: '−1R' } : level,
  );
}
