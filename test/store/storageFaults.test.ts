import { deleteCalculation, saveCalculation } from '../../src/store/calculationThunks';
import { createStore } from '../../src/store/createStore';
import { changePlan } from '../../src/store/planCommandThunks';
import { addPlan, deletePlan } from '../../src/store/planThunks';
import { storePriceKey, updateSettings } from '../../src/store/settingsThunks';
import { clearAllData, hydrateStore, retryStorage } from '../../src/store/storageThunks';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { BASE_TRADE, createCloseCommand, MARK_OPEN } from '../support/plans';
import { flushWrites, launchStore } from '../support/store';

const SETTINGS_KEY = 'stopline/v1/settings';
const STORAGE_FULL = new Error('database or disk is full (code 13 SQLITE_FULL)');
const CALCULATION = {
  name: 'Idea',
  calculator: 'fixed-shares',
  inputs: { shares: 1, entry: 2 },
  headline: 'Position cost 2.00',
};

async function launchWithPlan() {
  const app = await launchStore();
  const planId = app.addPlan();
  await app.dispatch(updateSettings({ accountSize: 25000 }));
  return { ...app, planId, planKey: `stopline/v1/plan/${planId}`, storage: app.services.storage };
}

describe('writing', () => {
  test('a first launch writes nothing', async () => {
    const { services } = await launchStore();
    expect(services.storage.entries.size).toBe(0);
  });

  test('an edit writes only its own record', async () => {
    const app = await launchWithPlan();
    app.storage.onWrite = jest.fn();
    app.dispatch(changePlan(app.planId, MARK_OPEN));
    await flushWrites();
    expect(app.storage.onWrite.mock.calls).toEqual([[app.planKey]]);
  });

  test('a slow write does not replace a later one', async () => {
    const app = await launchWithPlan();
    const { multiSet } = app.storage;
    let finishSlowWrite;
    jest.spyOn(app.storage, 'multiSet').mockImplementationOnce(async (entries) => {
      await new Promise((resolve) => (finishSlowWrite = resolve));
      await multiSet(entries);
    });

    for (const stop of [47, 46]) {
      app.dispatch(changePlan(app.planId, { type: 'setStop', stop }));
      await flushWrites();
    }
    finishSlowWrite();
    await flushWrites();
    expect(JSON.parse(app.storage.entries.get(app.planKey)).stop).toBe(46);
  });

  test('a plan made while records are loading joins them', async () => {
    const { services } = await launchWithPlan();
    const store = createStore(services);
    const hydration = store.dispatch(hydrateStore());
    store.dispatch(addPlan(BASE_TRADE, { currencySymbol: '', sourceCalcId: null }));
    await hydration;
    await flushWrites();

    expect(store.getState().records.plans).toHaveLength(2);
    expect((await launchStore(services)).getUserData().plans).toHaveLength(2);
  });

  test('deleting a calculation keeps its plans and clears their link', async () => {
    const app = await launchStore();
    const calculationId = app.dispatch(saveCalculation(CALCULATION));
    app.addPlan(BASE_TRADE, calculationId);
    app.dispatch(deleteCalculation(calculationId));
    await flushWrites();
    expect((await launchStore(app.services)).getUserData()).toMatchObject({
      calculations: [],
      plans: [{ shares: 100, sourceCalcId: null }],
    });
  });
});

test('after a kill at any write, the app opens with every record either old or new', async () => {
  const app = await launchStore();
  const { storage } = app.services;
  const listRecords = ({ settings, calculations, plans }) => [settings, ...calculations, ...plans];
  const getCalculationId = () => app.getUserData().calculations[0].id;
  const getPlanId = () => app.getUserData().plans[0].id;
  const backup = await (await launchWithPlan()).createBackup();
  const actions = [
    () => app.dispatch(updateSettings({ commission: 1 })),
    () => app.dispatch(saveCalculation(CALCULATION)),
    () => app.addPlan(BASE_TRADE, getCalculationId()),
    () => app.dispatch(changePlan(getPlanId(), MARK_OPEN)),
    () => app.dispatch(changePlan(getPlanId(), createCloseCommand(54))),
    () => app.dispatch(deleteCalculation(getCalculationId())),
    () => app.restoreFile(backup),
  ];

  for (const runAction of actions) {
    const oldRecords = listRecords(app.getUserData());
    const snapshots = [];
    storage.onWrite = () => snapshots.push(Object.fromEntries(storage.entries));
    await runAction();
    await flushWrites();
    const newRecords = listRecords(app.getUserData());

    expect(snapshots).not.toHaveLength(0);
    for (const snapshot of snapshots) {
      const records = listRecords(
        (await launchStore({ storage: createMemoryStorage(snapshot) })).getUserData(),
      );
      for (const { id } of [...oldRecords, ...newRecords]) {
        const findRecord = (candidates) => candidates.find((record) => record.id === id);
        expect([findRecord(oldRecords), findRecord(newRecords)]).toContainEqual(
          findRecord(records),
        );
      }
    }
  }
});

describe('full storage', () => {
  async function launchWithFailedWrite() {
    const app = await launchWithPlan();
    app.storage.writeError = STORAGE_FULL;
    app.addPlan();
    await flushWrites();
    return app;
  }

  test('is reported with its cause', async () => {
    expect((await launchWithFailedWrite()).getState().status.writeFailure).toBe('storage-full');
  });

  test('still allows a backup, which includes the unsaved change', async () => {
    const backup = await (await launchWithFailedWrite()).createBackup();
    expect(JSON.parse(backup).plans).toHaveLength(2);
  });

  test('stores the change on a retry', async () => {
    const app = await launchWithFailedWrite();
    app.storage.writeError = null;
    await app.dispatch(retryStorage());
    expect(app.getState().status.writeFailure).toBeNull();
    expect((await launchStore(app.services)).getUserData()).toEqual(app.getUserData());
  });

  test('stores the change once a deletion frees space', async () => {
    const app = await launchWithFailedWrite();
    app.storage.onWrite = () => (app.storage.writeError = null);
    app.dispatch(deletePlan(app.planId));
    await flushWrites();
    expect((await launchStore(app.services)).getUserData()).toEqual(app.getUserData());
  });
});

describe('unreadable records', () => {
  const UNREADABLE_ENTRIES = [
    ['stopline/v1/plan/cut-short', '{"id":"cut-short","ent'],
    ['stopline/v1/saved/wrong-shape', '{"id":"wrong-shape"}'],
    ['stopline/v2/plan/newer', '{"id":"newer"}'],
  ];

  test.each(UNREADABLE_ENTRIES)(
    '%s is reported and untouched while the others load',
    async (key, value) => {
      const { services, storage } = await launchWithPlan();
      storage.entries.set(key, value);
      const { records } = (await launchStore(services)).getState();
      expect(records).toMatchObject({
        plans: [{ shares: 100 }],
        unreadableRecords: [{ key, value }],
      });
      expect(storage.entries.get(key)).toBe(value);
    },
  );

  test('a closed plan without its exits counts as damaged', async () => {
    const { services, storage, planKey } = await launchWithPlan();
    storage.entries.set(planKey, storage.entries.get(planKey).replace('"planned"', '"closed"'));
    expect((await launchStore(services)).getState().records).toMatchObject({
      plans: [],
      unreadableRecords: [{ key: planKey }],
    });
  });

  test('damaged settings are copied aside before new ones are stored', async () => {
    const app = await launchStore({
      storage: createMemoryStorage({ [SETTINGS_KEY]: '{"accountSize":25' }),
    });
    await app.dispatch(updateSettings({ commission: 1 }));
    expect((await launchStore(app.services)).getState().records).toMatchObject({
      settings: { commission: 1 },
      unreadableRecords: [{ value: '{"accountSize":25' }],
    });
  });
});

describe('a failed read', () => {
  async function launchWithUnreadSettings() {
    const { services, storage } = await launchWithPlan();
    storage.failingKeys.add(SETTINGS_KEY);
    return { ...(await launchStore(services)), storage };
  }

  test('is reported while the other records load', async () => {
    const { status, records } = (await launchWithUnreadSettings()).getState();
    expect(status.hasReadFailure).toBe(true);
    expect(records.plans).toHaveLength(1);
  });

  test('of the key list is reported', async () => {
    const { services, storage } = await launchWithPlan();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('disk I/O error'));
    expect((await launchStore(services)).getState().status.hasReadFailure).toBe(true);
  });

  test('blocks a write over the unread record', async () => {
    const app = await launchWithUnreadSettings();
    await app.dispatch(updateSettings({ commission: 1 }));
    expect(app.getState().status.writeFailure).toBe('unread-record');
    expect(JSON.parse(app.storage.entries.get(SETTINGS_KEY))).toMatchObject({
      accountSize: 25000,
      commission: null,
    });
  });

  test('keeps both the stored settings and the edit after a retry', async () => {
    const app = await launchWithUnreadSettings();
    await app.dispatch(updateSettings({ commission: 1 }));
    app.storage.failingKeys.clear();
    await app.dispatch(retryStorage());
    expect(JSON.parse(app.storage.entries.get(SETTINGS_KEY))).toMatchObject({
      accountSize: 25000,
      commission: 1,
    });
  });

  test('still allows a backup of the rest', async () => {
    const backup = await (await launchWithUnreadSettings()).createBackup();
    expect(JSON.parse(backup).plans).toHaveLength(1);
  });
});

describe('the price key', () => {
  const PRICE_KEY = 'test-key-0123456789';

  test('is never in storage, the store or a backup', async () => {
    const app = await launchWithPlan();
    await app.dispatch(storePriceKey(PRICE_KEY));
    const backup = await app.createBackup();
    expect(await app.services.secretStore.readSecret()).toBe(PRICE_KEY);
    expect(JSON.stringify([backup, app.getState(), [...app.storage.entries]])).not.toContain(
      PRICE_KEY,
    );
  });

  test('is removed by Clear all data, with every key of the app and no other', async () => {
    const app = await launchWithPlan();
    await app.dispatch(storePriceKey(PRICE_KEY));
    app.storage.entries.set('other-app', 'kept').set('stopline/cache/v1/price/XYZ', '{}');
    await app.dispatch(clearAllData());
    expect(await app.services.secretStore.readSecret()).toBeNull();
    expect([...app.storage.entries.keys()]).toEqual(['other-app']);
  });
});
