// Covered Call: buys stock and sells one call against each contract's worth of shares.
import { describeReturn, getSignTone, type Figure } from '../../figure';
import { calculatePercent, Decimal } from '../../numbers/decimal';
import { formatMoney, formatPercent, formatPrice } from '../../numbers/formatNumber';
import { checkCoveredPremium, DAYS_PER_YEAR } from '../../options/callPosition';
import { TICKER } from '../commonFields';
import { defineCalculator } from '../definition';
import {
  CALL_FIELDS,
  deriveCallTerms,
  MARKET_FIELDS,
  OPTION_FOOTNOTE,
  STOCK_PRICE,
} from './callFields';

export const coveredCall = defineCalculator({
  id: 'covered-call',
  title: 'Covered Call',
  summary: 'Buy stock, sell a call',
  group: 'Option Trading',
  icon: 'umbrella',
  keywords: 'options buy-write income premium payoff greeks implied volatility',
  fields: { ticker: TICKER, stockPrice: STOCK_PRICE, ...CALL_FIELDS, ...MARKET_FIELDS },
  usedSettings: ['contractMultiplier'],
  resultLabels: ['Max profit', 'Return', 'Net cost', 'Break-even', 'Max risk'],
  makesPlan: true,
  footnote: OPTION_FOOTNOTE,
  help: {
    formula:
      'Net cost = (stock − premium) × shares\nMax profit = (strike − stock + premium) × shares\nReturn = max profit ÷ net cost',
    reading:
      'You make Max profit if the stock ends at or above the strike. The premium cushions a fall as far as Break-even. Max risk is the stock going to zero.',
    limits:
      'It cannot tell you when you will be assigned, and it leaves out dividends received. An annualised return assumes that you could repeat the trade all year.',
  },
  check: ({ premium, stockPrice }) => ({
    premium: premium && stockPrice && checkCoveredPremium(premium, stockPrice),
  }),
  calculate(inputs, { format, settings }) {
    const { stockPrice, strike, premium, daysToExpiry } = inputs;
    const { shares, market, positionTerms, proposalTerms } = deriveCallTerms(inputs, settings);
    const breakEven = stockPrice.minus(premium);
    const maxGain = strike.minus(breakEven);
    const unchangedGain = Decimal.min(stockPrice, strike).minus(breakEven);
    const netCostText = formatMoney(breakEven.times(shares), format);

    const results: Figure[] = [
      {
        label: 'Max profit',
        text: formatMoney(maxGain.times(shares), format),
        tone: getSignTone(maxGain),
      },
      describeReturn('Return', calculatePercent(maxGain, breakEven), format),
      { label: 'Net cost', text: netCostText },
      { label: 'Break-even', text: formatPrice(breakEven, format, { hasSymbol: true }) },
      { label: 'Max risk', text: netCostText, tone: 'loss' },
      {
        label: 'Downside cushion',
        text: formatPercent(calculatePercent(premium, stockPrice), format),
      },
      describeReturn('Return if unchanged', calculatePercent(unchangedGain, breakEven), format),
    ];
    if (daysToExpiry?.gt(0)) {
      const annualiseGain = (gain: Decimal) =>
        calculatePercent(gain.times(DAYS_PER_YEAR), breakEven.times(daysToExpiry));
      results.push(
        describeReturn('Annualised return', annualiseGain(maxGain), format),
        describeReturn('Annualised if unchanged', annualiseGain(unchangedGain), format),
      );
    }

    const stockTerms = { stockPrice: stockPrice.toNumber() };
    return {
      results,
      warnings: maxGain.lte(0)
        ? ['This trade cannot make a profit: strike plus premium is not above the stock price.']
        : [],
      visualization: {
        kind: 'payoff',
        market,
        position: {
          strategy: 'covered-call',
          ...positionTerms,
          ...stockTerms,
          target: null,
          breakEven: breakEven.toNumber(),
        },
      },
      proposal: { instrument: 'covered-call', ...proposalTerms, ...stockTerms },
    };
  },
});
