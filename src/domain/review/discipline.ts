// How often closed trades departed from their plans, and what that cost.
import { sumDecimals } from '../numbers/decimal';
import { formatMoney, formatQuantity } from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/numberFormat';
import type { TradeAnalysis } from '../plans/tradeAnalysis';
import type { TradeGroup } from './breakdowns';

export interface DisciplineFinding extends TradeGroup {
  kind: 'overrun' | 'widened' | 'target' | 'slippage';
  detail: string;
}

export function listDisciplineFindings(
  trades: readonly TradeAnalysis[],
  format: NumberFormat,
): DisciplineFinding[] {
  const formatSize = (group: readonly TradeAnalysis[], noun: string) =>
    formatQuantity(group.length, noun, format);

  const withStop = trades.filter((trade) => trade.stopOverrunCost !== null);
  const overrun = withStop.filter((trade) => !trade.stopOverrunCost?.isZero());
  const widened = withStop.filter((trade) => trade.wasStopWidened);
  const describeOverrunCost = (group: TradeAnalysis[]) => {
    const cost = sumDecimals(group.map((trade) => trade.stopOverrunCost ?? 0));
    return `In ${formatSize(withStop, 'trade')} with a stop · ${formatMoney(cost, format)} lost beyond the plan`;
  };

  const withTarget = trades.filter((trade) => trade.targetOutcome !== null);
  const reached = withTarget.filter((trade) => trade.targetOutcome === 'reached');

  const slipped = trades.filter((trade) => !trade.slippageCost.isZero());
  const slippage = sumDecimals(slipped.map((trade) => trade.slippageCost));
  const slippageText = `${slippage.lt(0) ? 'saved' : 'cost'} ${formatMoney(slippage.abs(), format)}`;

  return [
    {
      kind: 'overrun',
      title: `${formatSize(overrun, 'stop')} overrun`,
      detail: describeOverrunCost(overrun),
      trades: overrun,
    },
    {
      kind: 'widened',
      title: `${formatSize(widened, 'stop')} widened`,
      detail: describeOverrunCost(widened),
      trades: widened,
    },
    {
      kind: 'target',
      title: `${formatSize(reached, 'target')} reached`,
      detail: `In ${formatSize(withTarget, 'trade')} with a target`,
      trades: reached,
    },
    {
      kind: 'slippage',
      title: `${formatSize(slipped, 'fill')} off the planned entry`,
      detail: `In ${formatSize(trades, 'trade')} · entry slippage ${slippageText}`,
      trades: slipped,
    },
  ];
}
