// Fixed Dollar: shares = floor((amount − commission) ÷ price).
import { formatMoney } from '../../numbers/formatNumber';
import { POSITIVE_MONEY } from '../../numbers/numberRules';
import {
  ACCOUNT_SIZE,
  checkTradeLevels,
  DIRECTION,
  ENTRY_PRICE,
  STOP_PRICE,
  TARGET_PRICE,
  TICKER,
} from '../commonFields';
import { defineCalculator } from '../definition';
import { defineNumberField, makeOptional } from '../fields';
import { countSharesWithin, describePosition } from './sizePosition';

export const fixedDollar = defineCalculator({
  id: 'fixed-dollar',
  title: 'Fixed Dollar',
  summary: 'How many shares an amount buys',
  group: 'Position Sizing',
  icon: 'banknote',
  keywords: 'budget cash invest commission',
  fields: {
    ticker: TICKER,
    direction: DIRECTION,
    amount: defineNumberField('Amount', POSITIVE_MONEY),
    entry: ENTRY_PRICE,
    stop: makeOptional(STOP_PRICE),
    target: makeOptional(TARGET_PRICE),
    accountSize: makeOptional(ACCOUNT_SIZE),
  },
  usedSettings: ['accountSize', 'commission'],
  resultLabels: ['Shares', 'Position cost', 'Leftover cash'],
  makesPlan: true,
  footnote: 'Shares round down. Position cost includes one commission, if you have set one.',
  help: {
    formula: 'Shares = (amount − commission) ÷ entry, rounded down',
    reading:
      'Shares is the most that the amount pays for. Leftover cash is what remains after the order.',
    limits:
      'Equal amounts are not equal risks: a volatile stock can lose far more than a quiet one. Add a stop to see the risk.',
  },
  check: checkTradeLevels,
  calculate({ amount, ...trade }, context) {
    const { commission } = context.settings;
    const budget = amount.minus(commission);
    const shares = countSharesWithin(budget, trade.entry);
    const leftoverCash = shares.isZero() ? amount : budget.minus(shares.times(trade.entry));
    const sizing = {
      shares,
      entryCommission: commission,
      zeroSharesReason: `The amount does not cover one share${commission > 0 ? ' and the commission' : ''}.`,
      extraResults: [{ label: 'Leftover cash', text: formatMoney(leftoverCash, context.format) }],
    };
    return describePosition(trade, sizing, context);
  },
});
