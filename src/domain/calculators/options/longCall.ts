// Long Call: buys calls, and values them at a target stock price at expiry.
import { describeProfit, describeReturn } from '../../figure';
import { calculatePercent, Decimal } from '../../numbers/decimal';
import { formatMoney, formatPrice } from '../../numbers/formatNumber';
import { TARGET_PRICE, TICKER } from '../commonFields';
import { defineCalculator } from '../definition';
import { makeOptional } from '../fields';
import {
  CALL_FIELDS,
  deriveCallTerms,
  MARKET_FIELDS,
  OPTION_FOOTNOTE,
  STOCK_PRICE,
} from './callFields';

export const longCall = defineCalculator({
  id: 'long-call',
  title: 'Long Call',
  summary: 'Risk and return of buying a call',
  group: 'Option Trading',
  icon: 'trending-up',
  keywords: 'options premium payoff greeks implied volatility delta theta',
  fields: {
    ticker: TICKER,
    stockPrice: makeOptional(STOCK_PRICE),
    ...CALL_FIELDS,
    target: TARGET_PRICE,
    ...MARKET_FIELDS,
  },
  usedSettings: ['contractMultiplier'],
  resultLabels: ['P/L at target', 'Return', 'Cost', 'Max loss', 'Break-even'],
  makesPlan: true,
  footnote: OPTION_FOOTNOTE,
  help: {
    formula:
      'Cost = premium × multiplier × contracts\nBreak-even = strike + premium\nP/L = (max(0, target − strike) − premium) × multiplier × contracts',
    reading:
      'Target price is where you expect the stock to be at expiry. At or below the strike you lose the whole cost, and never more. Open Before expiry to see what selling early may bring.',
    limits:
      'It cannot tell you whether the stock will get there in time, or how volatility will change. A call can lose money while the stock rises.',
  },
  calculate(inputs, { format, settings }) {
    const { strike, premium, target, stockPrice } = inputs;
    const { shares, market, positionTerms, proposalTerms } = deriveCallTerms(inputs, settings);
    const breakEven = strike.plus(premium);
    const gain = Decimal.max(0, target.minus(strike)).minus(premium);
    const costText = formatMoney(premium.times(shares), format);
    return {
      results: [
        describeProfit('P/L at target', gain.times(shares), format),
        describeReturn('Return', calculatePercent(gain, premium), format),
        { label: 'Cost', text: costText },
        { label: 'Max loss', text: costText, tone: 'loss' },
        { label: 'Break-even', text: formatPrice(breakEven, format, { hasSymbol: true }) },
        { label: 'Max profit', text: 'Unlimited' },
      ],
      visualization: {
        kind: 'payoff',
        market,
        position: {
          strategy: 'long-call',
          ...positionTerms,
          stockPrice: stockPrice?.toNumber() ?? null,
          target: target.toNumber(),
          breakEven: breakEven.toNumber(),
        },
      },
      proposal: { instrument: 'long-call', ...proposalTerms, stockTarget: target.toNumber() },
    };
  },
});
