// The fixtures are what users of format 1 hold. Never edit them: every version must open them.
import backupFixture from '../fixtures/backup-format-1.json';
import storageFixture from '../fixtures/storage-format-1.json';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { reopenCalculation } from '../support/calculators';
import { getPlanFigures } from '../support/plans';
import { launchStore } from '../support/store';

async function openStoredState() {
  return (await launchStore({ storage: createMemoryStorage(storageFixture) })).getState().records;
}

async function openBackup() {
  const app = await launchStore();
  await app.restoreFile(JSON.stringify(backupFixture));
  return app.getState().records;
}

describe.each([
  ['stored state', openStoredState],
  ['backup', openBackup],
])('a %s of format 1', (_name, openFixture) => {
  test('opens whole', async () => {
    const { settings, calculations, plans } = backupFixture;
    expect(await openFixture()).toMatchObject({
      settings,
      calculations,
      plans,
      unreadableRecords: [{ value: '{"id":' }],
    });
  });

  test('gives the same plan results', async () => {
    const { plans } = await openFixture();
    expect(Object.fromEntries(plans.map((plan) => [plan.id, getPlanFigures(plan)]))).toMatchObject({
      'planned-long': { 'Planned risk': '200.00', 'Planned reward': '600.00' },
      'open-short': { 'Planned risk': '200.00', 'Open risk': '180.00' },
      'closed-long': { 'Realised P/L': '+448.00', 'R-multiple': '+2.24R' },
      'expired-call': { 'Realised P/L': '−300.00' },
      'rolled-call': { 'Realised P/L': '+930.00' },
    });
  });

  test('reopens each calculator with the saved headline', async () => {
    const { calculations } = await openFixture();
    const headlines = calculations.map((calculation) => {
      const [{ label, text }] = reopenCalculation(calculation).results;
      return `${label} ${text}`;
    });
    expect(headlines).toEqual(backupFixture.calculations.map(({ headline }) => headline));
  });
});
