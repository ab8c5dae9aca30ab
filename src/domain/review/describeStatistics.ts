// The statistics of Review as figures, each with its sample size.
import { describeRMultiple, type Figure } from '../figure';
import {
  formatCount,
  formatMoney,
  formatNumber,
  formatPercent,
  formatQuantity,
} from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/numberFormat';
import { SMALL_SAMPLE_LIMIT, type Statistics } from './statistics';

export function describeStatistics(statistics: Statistics, format: NumberFormat): Figure[] {
  const { money, r, fees, maxDrawdown, longestLosingStreak } = statistics;
  const trades = formatQuantity(money.tradeCount, 'trade', format);
  const wins = formatQuantity(money.winCount, 'win', format);
  const losses = formatQuantity(money.lossCount, 'loss', format);
  const scratchCount = money.tradeCount - money.winCount - money.lossCount;
  const scratches = scratchCount > 0 ? ` · ${formatQuantity(scratchCount, 'scratch', format)}` : '';

  return [
    {
      label: 'Win rate',
      text: formatPercent(money.winRate, format),
      detail: `${wins} · ${losses}${scratches}`,
    },
    {
      ...describeRMultiple('Average R', r.mean, format),
      detail: `over ${formatQuantity(r.tradeCount, 'trade', format)}`,
    },
    {
      label: 'Profit factor',
      text: formatNumber(money.profitFactor, format, { minDecimals: 2, maxDecimals: 2 }),
      detail: money.profitFactor ? `won ÷ lost, ${trades}` : `no losses in ${trades}`,
    },
    {
      label: 'Max drawdown',
      text: formatMoney(maxDrawdown, format),
      tone: maxDrawdown.isZero() ? undefined : 'loss',
      detail: `peak to trough, ${trades}`,
    },
    { label: 'Average win', text: formatMoney(money.averageWin, format), detail: `over ${wins}` },
    {
      label: 'Average loss',
      text: formatMoney(money.averageLoss, format),
      detail: `over ${losses}`,
    },
    {
      label: 'Longest losing streak',
      text: formatCount(longestLosingStreak, format),
      detail: `in ${trades}`,
    },
    { label: 'Fees', text: formatMoney(fees, format), detail: `on ${trades}` },
  ];
}

export function describeSampleLimits({ money, r }: Statistics, format: NumberFormat): string[] {
  const notes: string[] = [];
  if (money.tradeCount < SMALL_SAMPLE_LIMIT) {
    notes.push(`The sample is small: under ${SMALL_SAMPLE_LIMIT} trades, luck outweighs skill.`);
  }
  if (r.tradeCount < money.tradeCount) {
    const excluded = formatQuantity(money.tradeCount - r.tradeCount, 'trade', format);
    notes.push(`R statistics leave out ${excluded}: covered calls, and trades with no stop.`);
  }
  return notes;
}
