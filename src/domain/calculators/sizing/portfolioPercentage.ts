// Portfolio Percentage: risks a percentage of the account at a typed stop.
import { applyPercent } from '../../numbers/decimal';
import { formatMoney } from '../../numbers/formatNumber';
import {
  ACCOUNT_SIZE,
  checkTradeLevels,
  DIRECTION,
  ENTRY_PRICE,
  RISK_PERCENT,
  STOP_PRICE,
  TARGET_PRICE,
  TICKER,
} from '../commonFields';
import { defineCalculator } from '../definition';
import { makeOptional } from '../fields';
import { RISK_SIZER_DEFAULTS, sizeByRisk } from './sizePosition';

export const portfolioPercentage = defineCalculator({
  ...RISK_SIZER_DEFAULTS,
  id: 'portfolio-percentage',
  title: 'Portfolio Percentage',
  summary: 'Risk a share of your account',
  icon: 'chart-pie',
  keywords: '1% 2% rule stop loss shares',
  fields: {
    ticker: TICKER,
    direction: DIRECTION,
    accountSize: ACCOUNT_SIZE,
    riskPercent: RISK_PERCENT,
    entry: ENTRY_PRICE,
    stop: STOP_PRICE,
    target: makeOptional(TARGET_PRICE),
  },
  resultLabels: ['Shares', 'Position cost', 'Risk amount', 'Risk at stop'],
  help: {
    formula: 'Risk amount = account × risk %\nShares = risk amount ÷ |entry − stop|, rounded down',
    reading:
      'Risk % is the share of the account that you lose at the stop, not the share that you invest. Positions shrink after losses and grow after gains.',
    limits:
      'It sizes one trade alone. Several trades in related stocks can hit their stops on the same day.',
  },
  check: checkTradeLevels,
  calculate({ riskPercent, ...trade }, context) {
    const riskAmount = applyPercent(trade.accountSize, riskPercent);
    const riskResult = { label: 'Risk amount', text: formatMoney(riskAmount, context.format) };
    return sizeByRisk(trade, riskAmount, [riskResult], context);
  },
});
