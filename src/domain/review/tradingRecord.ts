// Turns closed trades into the inputs of Kelly and Expectancy.
import type { DraftValues, RecordUnit, TradingRecord } from '../calculators/fields';
import { Decimal } from '../numbers/decimal';
import { formatQuantity } from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/numberFormat';
import type { TradeSelection } from './reviewFilters';
import { listProfits, listRMultiples, SMALL_SAMPLE_LIMIT, summarizeOutcomes } from './statistics';

const INPUT_DECIMALS = 4;

type RecordInputs = { isUsable: true; values: DraftValues } | { isUsable: false; message: string };

function roundInput(value: Decimal | null, rounding: 'down' | 'up'): number {
  const mode = rounding === 'down' ? Decimal.ROUND_DOWN : Decimal.ROUND_UP;
  // The first rounding removes the error of adding R-multiples such as 1/3 and 2/3.
  return value?.toSignificantDigits(15).toDecimalPlaces(INPUT_DECIMALS, mode).toNumber() ?? 0;
}

export function deriveRecordInputs(
  { trades, currencySymbol }: TradeSelection,
  unit: RecordUnit,
): RecordInputs {
  const outcomes = unit === 'r' ? listRMultiples(trades) : listProfits(trades);
  const { tradeCount, winCount, lossCount, ...summary } = summarizeOutcomes(outcomes);
  if (unit === 'r' && (winCount === 0 || lossCount === 0)) {
    return {
      isUsable: false,
      message:
        'Kelly needs at least one closed win and one closed loss. Covered calls and trades with no stop do not count.',
    };
  }
  if (winCount + lossCount === 0) {
    return {
      isUsable: false,
      message: 'Your record is empty. Close a trade with a win or a loss first.',
    };
  }
  return {
    isUsable: true,
    // Each value rounds against the trader, so that rounding cannot create an edge.
    values: {
      winRate: roundInput(summary.winRate, 'down'),
      averageWin: roundInput(summary.averageWin, 'down'),
      averageLoss: roundInput(summary.averageLoss, 'up'),
      record: {
        tradeCount,
        winCount,
        lossCount,
        rMultiples: unit === 'r' ? outcomes.map((outcome) => outcome.toNumber()) : [],
        currencySymbol: unit === 'money' ? currencySymbol : undefined,
      },
    },
  };
}

export function describeRecord(
  { tradeCount }: TradingRecord,
  unit: RecordUnit,
  format: NumberFormat,
): string {
  const source = `From ${formatQuantity(tradeCount, 'closed trade', format)}, in ${unit === 'r' ? 'R' : 'money'}, net of fees.`;
  return tradeCount < SMALL_SAMPLE_LIMIT ? `${source} The sample is small.` : source;
}
