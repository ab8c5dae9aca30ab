// Fixed Shares: cost = shares × price + commission.
import {
  ACCOUNT_SIZE,
  checkTradeLevels,
  DIRECTION,
  ENTRY_PRICE,
  SHARES,
  STOP_PRICE,
  TARGET_PRICE,
  TICKER,
} from '../commonFields';
import { defineCalculator } from '../definition';
import { makeOptional } from '../fields';
import { describePosition } from './sizePosition';

export const fixedShares = defineCalculator({
  id: 'fixed-shares',
  title: 'Fixed Shares',
  summary: 'What a number of shares costs',
  group: 'Position Sizing',
  icon: 'hash',
  keywords: 'quantity lot commission',
  fields: {
    ticker: TICKER,
    direction: DIRECTION,
    shares: SHARES,
    entry: ENTRY_PRICE,
    stop: makeOptional(STOP_PRICE),
    target: makeOptional(TARGET_PRICE),
    accountSize: makeOptional(ACCOUNT_SIZE),
  },
  usedSettings: ['accountSize', 'commission'],
  resultLabels: ['Position cost'],
  makesPlan: true,
  footnote: 'Position cost includes one commission, if you have set one.',
  help: {
    formula: 'Cost = shares × entry + commission',
    reading:
      'Position cost is the cash that the order takes. Add a stop to see what the same shares can lose.',
    limits:
      'It cannot tell you whether this size is safe: the same number of shares can risk very little on one stock and far too much on another.',
  },
  check: checkTradeLevels,
  calculate({ shares, ...trade }, context) {
    const sizing = { shares, entryCommission: context.settings.commission };
    const outcome = describePosition(trade, sizing, context);
    return { ...outcome, results: outcome.results.filter(({ label }) => label !== SHARES.label) };
  },
});
