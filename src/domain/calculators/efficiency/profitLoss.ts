// P/L Analyzer: P/L = (exit − entry) × shares × (+1 long, −1 short) − fees.
import { calculateGain, calculatePriceAtGain } from '../../direction';
import { describeProfit, describeReturn } from '../../figure';
import { calculatePercent, ZERO } from '../../numbers/decimal';
import { formatPrice } from '../../numbers/formatNumber';
import { NON_NEGATIVE_MONEY, POSITIVE_PRICE } from '../../numbers/numberRules';
import { DIRECTION, ENTRY_PRICE, SHARES, TICKER } from '../commonFields';
import { defineCalculator } from '../definition';
import { defineNumberField, makeOptional } from '../fields';

export const profitLoss = defineCalculator({
  id: 'profit-loss',
  title: 'P/L Analyzer',
  summary: 'What a trade made after fees',
  group: 'Efficiency',
  icon: 'receipt',
  keywords: 'profit loss pnl p&l gain return',
  fields: {
    ticker: TICKER,
    direction: DIRECTION,
    shares: SHARES,
    entry: ENTRY_PRICE,
    exit: defineNumberField('Exit price', POSITIVE_PRICE),
    fees: makeOptional(defineNumberField('Fees', NON_NEGATIVE_MONEY)),
  },
  usedSettings: [],
  resultLabels: ['P/L', 'Return', 'Break-even'],
  makesPlan: false,
  footnote: 'Fees are for the whole trade. Return is against entry price × shares.',
  help: {
    formula:
      'Long: P/L = (exit − entry) × shares − fees\nShort: P/L = (entry − exit) × shares − fees',
    reading:
      'P/L is what you keep after fees. Break-even is the exit price at which the trade only pays its fees.',
    limits:
      'It leaves out tax, dividends and borrowing costs, and cannot tell you whether the result was worth the risk taken.',
  },
  calculate({ direction, entry, exit, shares, ...inputs }, { format }) {
    const fees = inputs.fees ?? ZERO;
    const profit = calculateGain(direction, entry, exit).times(shares).minus(fees);
    const breakEven = calculatePriceAtGain(direction, entry, fees.div(shares));
    return {
      results: [
        describeProfit('P/L', profit, format),
        describeReturn('Return', calculatePercent(profit, entry.times(shares)), format),
        // A short whose fees exceed its proceeds has no break-even price.
        {
          label: 'Break-even',
          text: formatPrice(breakEven.lt(0) ? null : breakEven, format, { hasSymbol: true }),
        },
      ],
    };
  },
});
