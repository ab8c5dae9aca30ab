// Fixed Fractional: risks a percentage of the account at a stop a percentage from the entry.
import { applyPercent } from '../../numbers/decimal';
import { formatMoney } from '../../numbers/formatNumber';
import { PERCENTAGE } from '../../numbers/numberRules';
import {
  ACCOUNT_SIZE,
  checkTradeLevels,
  DIRECTION,
  ENTRY_PRICE,
  RISK_PERCENT,
  TARGET_PRICE,
  TICKER,
} from '../commonFields';
import { defineCalculator } from '../definition';
import { defineNumberField, makeOptional } from '../fields';
import { checkDerivedStop, deriveStop, describeDerivedStop } from './derivedStop';
import { RISK_SIZER_DEFAULTS, sizeByRisk } from './sizePosition';

export const fixedFractional = defineCalculator({
  ...RISK_SIZER_DEFAULTS,
  id: 'fixed-fractional',
  title: 'Fixed Fractional',
  summary: 'Size from a percentage stop',
  icon: 'percent',
  keywords: 'account risk loss shares',
  fields: {
    ticker: TICKER,
    direction: DIRECTION,
    accountSize: ACCOUNT_SIZE,
    riskPercent: RISK_PERCENT,
    entry: ENTRY_PRICE,
    stopPercent: defineNumberField('Stop %', PERCENTAGE),
    target: makeOptional(TARGET_PRICE),
  },
  resultLabels: ['Shares', 'Position cost', 'Stop price', 'Stop distance', 'Risk amount'],
  help: {
    formula:
      'Stop distance = entry × stop %\nShares = account × risk % ÷ stop distance, rounded down',
    reading:
      'Place the stop order at Stop price. If it is hit, you lose no more than Risk % of the account.',
    limits:
      'A fixed percentage ignores the chart and the stock’s volatility, so the stop may sit inside its everyday moves.',
  },
  check({ direction, entry, stopPercent, target }) {
    return {
      target: checkTradeLevels({ direction, entry, target }).target,
      stopPercent:
        entry &&
        stopPercent &&
        checkDerivedStop(direction, entry, applyPercent(entry, stopPercent)),
    };
  },
  calculate({ riskPercent, stopPercent, ...trade }, context) {
    const stopDistance = applyPercent(trade.entry, stopPercent);
    const stop = deriveStop(trade.direction, trade.entry, stopDistance);
    const riskAmount = applyPercent(trade.accountSize, riskPercent);
    const extraResults = [
      ...describeDerivedStop(stop, stopDistance, context.format),
      { label: 'Risk amount', text: formatMoney(riskAmount, context.format) },
    ];
    return sizeByRisk({ ...trade, stop, stopDistance }, riskAmount, extraResults, context);
  },
});
