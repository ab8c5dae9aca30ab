// ATR Stop: stop = entry ∓ ATR × multiplier, and shares = floor(risk ÷ that distance).
import { POSITIVE_FACTOR, POSITIVE_PRICE } from '../../numbers/numberRules';
import {
  ACCOUNT_SIZE,
  checkTradeLevels,
  DIRECTION,
  ENTRY_PRICE,
  RISK_AMOUNT,
  TARGET_PRICE,
  TICKER,
} from '../commonFields';
import { defineCalculator } from '../definition';
import { defineNumberField, makeOptional } from '../fields';
import { checkDerivedStop, deriveStop, describeDerivedStop } from './derivedStop';
import { RISK_SIZER_DEFAULTS, sizeByRisk } from './sizePosition';

const DEFAULT_ATR_MULTIPLIER = 2;

export const atrStop = defineCalculator({
  ...RISK_SIZER_DEFAULTS,
  id: 'atr-stop',
  title: 'ATR Stop',
  summary: 'Let volatility set the stop',
  icon: 'activity',
  keywords: 'average true range loss shares',
  fields: {
    ticker: TICKER,
    direction: DIRECTION,
    riskAmount: RISK_AMOUNT,
    entry: ENTRY_PRICE,
    atr: defineNumberField('ATR', POSITIVE_PRICE, { quotePart: 'atr' }),
    atrMultiplier: defineNumberField('ATR multiplier', POSITIVE_FACTOR, {
      getPrefill: () => DEFAULT_ATR_MULTIPLIER,
      getSuffix: () => '×',
    }),
    target: makeOptional(TARGET_PRICE),
    accountSize: makeOptional(ACCOUNT_SIZE),
  },
  resultLabels: ['Shares', 'Position cost', 'Stop price', 'Stop distance', 'Risk at stop'],
  help: {
    formula:
      'Stop = entry ∓ ATR × multiplier\nShares = risk amount ÷ (ATR × multiplier), rounded down',
    reading:
      'Average True Range is how far the stock typically moves in a day. A wilder stock gets a wider stop and fewer shares, for the same risk.',
    limits:
      'ATR looks backward. It knows nothing of coming earnings or news, and says nothing about direction.',
  },
  check({ direction, entry, atr, atrMultiplier, target }) {
    return {
      target: checkTradeLevels({ direction, entry, target }).target,
      atr:
        entry &&
        atr &&
        atrMultiplier &&
        checkDerivedStop(direction, entry, atr.times(atrMultiplier)),
    };
  },
  calculate({ riskAmount, atr, atrMultiplier, ...trade }, context) {
    const stopDistance = atr.times(atrMultiplier);
    const stop = deriveStop(trade.direction, trade.entry, stopDistance);
    const extraResults = describeDerivedStop(stop, stopDistance, context.format);
    return sizeByRisk({ ...trade, stop, stopDistance }, riskAmount, extraResults, context);
  },
});
