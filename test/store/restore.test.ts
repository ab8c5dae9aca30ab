import { changePlan } from '../../src/store/planCommandThunks';
import { pickBackup } from '../../src/store/restoreThunks';
import { updateSettings } from '../../src/store/settingsThunks';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { createCloseCommand, MARK_OPEN } from '../support/plans';
import { launchStore } from '../support/store';

/** Returns two devices that hold the same open plan. The second one's clock is a day ahead. */
async function launchTwoDevices() {
  const earlier = await launchStore();
  const later = await launchStore({ getCurrentTime: () => new Date(2027, 0, 9, 12) });
  const planId = earlier.addPlan();
  earlier.dispatch(changePlan(planId, MARK_OPEN));
  await later.restoreFile(await earlier.createBackup());
  return { earlier, later, planId };
}

describe.each([
  ['earlier', 'later'],
  ['later', 'earlier'],
])('restoring the %s device onto the %s one', (sourceName, targetName) => {
  async function mergeDevices(devices) {
    await devices[targetName].restoreFile(await devices[sourceName].createBackup());
    return devices[targetName].getUserData();
  }

  test('keeps the newer version of a record', async () => {
    const devices = await launchTwoDevices();
    devices.earlier.dispatch(changePlan(devices.planId, { type: 'setStop', stop: 49 }));
    devices.later.dispatch(changePlan(devices.planId, { type: 'setStop', stop: 51 }));
    expect((await mergeDevices(devices)).plans).toMatchObject([{ stop: 51 }]);
  });

  test('keeps a closed plan over a newer open one', async () => {
    const devices = await launchTwoDevices();
    devices.earlier.dispatch(changePlan(devices.planId, createCloseCommand(54)));
    devices.later.dispatch(changePlan(devices.planId, { type: 'setStop', stop: 51 }));
    expect((await mergeDevices(devices)).plans).toMatchObject([{ status: 'closed' }]);
  });

  test('keeps the newer settings, but never a blank over a value', async () => {
    const devices = await launchTwoDevices();
    await devices.earlier.dispatch(
      updateSettings({
        accountSize: 25000,
        commission: 5,
        contractMultiplier: 10,
        currencySymbol: '€',
      }),
    );
    await devices.later.dispatch(updateSettings({ commission: 0 }));
    expect((await mergeDevices(devices)).settings).toMatchObject({
      accountSize: 25000,
      commission: 0,
      contractMultiplier: 10,
      currencySymbol: '€',
    });
  });

  test('deletes nothing', async () => {
    const devices = await launchTwoDevices();
    devices.earlier.addPlan();
    devices.later.addPlan();
    expect((await mergeDevices(devices)).plans).toHaveLength(3);
  });
});

test('the preview counts what is added, updated and skipped', async () => {
  const { earlier, later, planId } = await launchTwoDevices();
  later.dispatch(changePlan(planId, createCloseCommand(54)));
  later.addPlan();
  later.addPlan();
  const preview = await earlier.restoreFile(await later.createBackup());
  expect(preview.plans).toEqual({ addedCount: 2, updatedCount: 1, skippedCount: 0 });
});

describe('a backup with an unreadable record', () => {
  const UNREADABLE = { key: 'stopline/v1/plan/damaged', value: '{"id":' };

  async function restoreOntoFreshDevice() {
    const source = await launchStore({
      storage: createMemoryStorage({ [UNREADABLE.key]: UNREADABLE.value }),
    });
    source.addPlan();
    const backup = await source.createBackup();
    const target = await launchStore();
    await target.restoreFile(backup);
    return { backup, target: await launchStore(target.services) };
  }

  test('carries it through a restore into the next backup', async () => {
    const { target } = await restoreOntoFreshDevice();
    expect(JSON.parse(await target.createBackup()).unreadableRecords).toEqual([UNREADABLE]);
  });

  test('writes nothing when it is restored again', async () => {
    const { backup, target } = await restoreOntoFreshDevice();
    target.services.storage.onWrite = jest.fn();
    await target.restoreFile(backup);
    expect(target.services.storage.onWrite).not.toHaveBeenCalled();
  });
});

test('a backup that storage cannot hold is refused before any write', async () => {
  const { earlier } = await launchTwoDevices();
  const target = await launchStore({ getFreeCapacity: async () => 100 });
  await expect(target.restoreFile(await earlier.createBackup())).rejects.toThrow(/no room/);
  expect(target.services.storage.entries.size).toBe(0);
});

test('a file over 50 MB is refused without being read', async () => {
  const readText = jest.fn();
  const app = await launchStore({ pickFile: async () => ({ byteCount: 50_000_001, readText }) });
  await expect(app.dispatch(pickBackup())).rejects.toThrow(/50 MB/);
  expect(readText).not.toHaveBeenCalled();
});
