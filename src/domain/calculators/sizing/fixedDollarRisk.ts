// Fixed Dollar Risk: shares = floor(risk ÷ |entry − stop|).
import {
  ACCOUNT_SIZE,
  checkTradeLevels,
  DIRECTION,
  ENTRY_PRICE,
  RISK_AMOUNT,
  STOP_PRICE,
  TARGET_PRICE,
  TICKER,
} from '../commonFields';
import { defineCalculator } from '../definition';
import { makeOptional } from '../fields';
import { RISK_SIZER_DEFAULTS, sizeByRisk } from './sizePosition';

export const fixedDollarRisk = defineCalculator({
  ...RISK_SIZER_DEFAULTS,
  id: 'fixed-dollar-risk',
  title: 'Fixed Dollar Risk',
  summary: 'Size from the money you can lose',
  icon: 'shield',
  keywords: 'stop loss amount shares',
  fields: {
    ticker: TICKER,
    direction: DIRECTION,
    riskAmount: RISK_AMOUNT,
    entry: ENTRY_PRICE,
    stop: STOP_PRICE,
    target: makeOptional(TARGET_PRICE),
    accountSize: makeOptional(ACCOUNT_SIZE),
  },
  resultLabels: ['Shares', 'Position cost', 'Risk at stop'],
  help: {
    formula: 'Shares = risk amount ÷ |entry − stop|, rounded down',
    reading:
      'If the stop is hit, this many shares lose no more than the risk amount. 1R and 2R mark the prices at which you have made once and twice that risk.',
    limits:
      'It cannot tell you where the stop belongs, and a tight stop gives a large position that a gap can hurt badly.',
  },
  check: checkTradeLevels,
  calculate: ({ riskAmount, ...trade }, context) => sizeByRisk(trade, riskAmount, [], context),
});
