// Takes random sequences of user actions through a relaunch, and through backup, clear and restore.
import fc from 'fast-check';

import {
  deleteCalculation,
  renameCalculation,
  saveCalculation,
} from '../../src/store/calculationThunks';
import { changePlan } from '../../src/store/planCommandThunks';
import { addDuplicatePlan, deletePlan } from '../../src/store/planThunks';
import { updateSettings } from '../../src/store/settingsThunks';
import { clearAllData } from '../../src/store/storageThunks';
import {
  BASE_TRADE,
  COVERED_CALL,
  createCloseCommand,
  createExitCommand,
  createRollCommand,
  LONG_CALL,
  MARK_OPEN,
} from '../support/plans';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { flushWrites, launchStore } from '../support/store';

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 100 };

const text = fc.string({ unit: 'binary', maxLength: 20 });
const price = fc.oneof(
  fc.integer({ min: 1, max: 9999 }).map((cents) => cents / 100),
  fc.constantFrom(1e-8, 2, 50, 1e12),
);
const shares = fc.constantFrom(1, 50, 100, 400, 1e12);
const date = fc.constantFrom('2026-12-31', '2027-01-08', '2027-02-01');
const proposal = fc.constantFrom(
  BASE_TRADE,
  { ...BASE_TRADE, direction: 'short', stop: null, target: 44 },
  { ...LONG_CALL, contracts: 3, daysToExpiry: 30 },
  { ...COVERED_CALL, contracts: 3 },
);

const planCommand = fc.oneof(
  { weight: 4, arbitrary: fc.constant(MARK_OPEN) },
  fc.constantFrom(
    { type: 'undoRoll' },
    { type: 'undoExit', exitIndex: 0 },
    { type: 'setDirection', direction: 'short' },
  ),
  text.map((notes) => ({ type: 'setNotes', notes })),
  text.map((ticker) => ({ type: 'setTicker', ticker })),
  text.map((setup) => ({ type: 'setSetup', setup })),
  price.map((entry) => ({ type: 'setEntry', entry })),
  price.map((initialStop) => ({ type: 'correctInitialStop', initialStop })),
  price.map((premium) => ({ type: 'setCallTerms', terms: { premium } })),
  fc.option(price).map((stop) => ({ type: 'setStop', stop })),
  fc.option(price).map((target) => ({ type: 'setTarget', target })),
  shares.map((count) => ({ type: 'setShares', shares: count })),
  date.map((openDate) => ({ type: 'setOpenDate', date: openDate })),
  fc.tuple(shares, price, date).map((terms) => createExitCommand(...terms)),
  fc.tuple(price, price, price).map((terms) => createRollCommand(...terms)),
  fc
    .tuple(
      price,
      fc.record({ fees: price, date, buybackPrice: fc.option(price, { nil: undefined }) }),
    )
    .map((terms) => createCloseCommand(...terms)),
);

/** Each action runs on the app, its first plan and its first calculation. */
const action = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .tuple(proposal, fc.array(planCommand, { maxLength: 25, size: 'max' }))
      .map(([trade, commands]) => ({ app, calculation }) => {
        const planId = app.addPlan(trade, calculation?.id);
        for (const command of commands) app.dispatch(changePlan(planId, command));
      }),
  },
  planCommand.map(
    (command) =>
      ({ app, plan }) =>
        plan && app.dispatch(changePlan(plan.id, command)),
  ),
  fc.constant(({ app, plan }) => plan && app.dispatch(addDuplicatePlan(plan))),
  fc.constant(({ app, plan }) => plan && app.dispatch(deletePlan(plan.id))),
  fc.tuple(text, price).map(
    ([name, entry]) =>
      ({ app }) =>
        app.dispatch(
          saveCalculation({ name, calculator: 'fixed-shares', inputs: { entry }, headline: name }),
        ),
  ),
  text.map(
    (name) =>
      ({ app, calculation }) =>
        calculation && app.dispatch(renameCalculation(calculation.id, name)),
  ),
  fc.constant(
    ({ app, calculation }) => calculation && app.dispatch(deleteCalculation(calculation.id)),
  ),
  fc
    .record({
      accountSize: fc.option(price),
      currencySymbol: fc.constantFrom('', '€'),
      locale: fc.constantFrom('system', 'de-DE'),
    })
    .map(
      (changes) =>
        ({ app }) =>
          app.dispatch(updateSettings(changes)),
    ),
);
const actionSequence = fc.array(action, { minLength: 1, maxLength: 20, size: 'max' });

async function runActions(actions) {
  const app = await launchStore();
  for (const runAction of actions) {
    const { plans, calculations } = app.getUserData();
    await runAction({ app, plan: plans[0], calculation: calculations[0] });
  }
  await flushWrites();
  return app;
}

test('a relaunch gives identical data', async () => {
  await fc.assert(
    fc.asyncProperty(actionSequence, async (actions) => {
      const app = await runActions(actions);
      expect((await launchStore(app.services)).getUserData()).toEqual(app.getUserData());
    }),
    OPTIONS,
  );
});

test('backup, clear and restore give identical data', async () => {
  await fc.assert(
    fc.asyncProperty(actionSequence, async (actions) => {
      const app = await runActions(actions);
      const expected = app.getUserData();
      const backup = await app.createBackup();
      await app.dispatch(clearAllData());
      expect(app.getUserData()).toEqual((await launchStore()).getUserData());

      await app.restoreFile(backup);
      expect((await launchStore(app.services)).getUserData()).toEqual(expected);
    }),
    OPTIONS,
  );
});
