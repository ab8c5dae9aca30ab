import { createPlan } from '../../src/domain/plans/createPlan';
import { applyPlanCommand } from '../../src/domain/plans/planCommand';
import { listPlanFigures } from '../../src/domain/plans/planSummary';
import { createNumberFormat } from './numberFormats';

export const NOW = new Date(2027, 0, 8, 12);
export const TODAY = '2027-01-08';
export const MARK_OPEN = { type: 'markOpen' };

export const BASE_TRADE = {
  instrument: 'stock',
  ticker: 'XYZ',
  direction: 'long',
  entry: 50,
  stop: 48,
  target: null,
  shares: 100,
};

const ONE_CONTRACT = { ticker: 'XYZ', contracts: 1, multiplier: 100, daysToExpiry: null };
export const LONG_CALL = {
  ...ONE_CONTRACT,
  instrument: 'long-call',
  strike: 100,
  premium: 3,
  stockTarget: 110,
};
export const COVERED_CALL = {
  ...ONE_CONTRACT,
  instrument: 'covered-call',
  stockPrice: 50,
  strike: 55,
  premium: 2,
};

export function createCloseCommand(
  price,
  { fees = 0, date = TODAY, buybackPrice = undefined } = {},
) {
  return { type: 'closeTrade', order: { price, date, buybackPrice }, fees };
}

export function createExitCommand(shares, price, date = TODAY) {
  return { type: 'exitPartially', shares, order: { price, date } };
}

export function createRollCommand(buybackPrice, strike, premium) {
  return { type: 'rollCall', buybackPrice, terms: { strike, premium, expiryDate: null } };
}

export function applyCommands(initialPlan, commands, now = NOW) {
  return commands.reduce((plan, command) => {
    const result = applyPlanCommand(plan, command, now);
    if (!result.isValid) throw new Error(`${command.type} was rejected: ${result.message}`);
    return result.plan;
  }, initialPlan);
}

export function buildPlan(proposal, commands = [], origin = {}) {
  const plan = createPlan(proposal, {
    id: 'plan-1',
    now: NOW,
    currencySymbol: '',
    sourceCalcId: null,
    ...origin,
  });
  return applyCommands(plan, commands, origin.now);
}

/** Returns the figures at the top of the plan's screen, by label. */
export function getPlanFigures(plan) {
  return Object.fromEntries(
    listPlanFigures(plan, createNumberFormat()).map(({ label, text }) => [label, text]),
  );
}
