import { exportBackup } from '../../src/store/backupThunks';
import { createStore } from '../../src/store/createStore';
import { addPlan } from '../../src/store/planThunks';
import { pickBackup, restoreBackup } from '../../src/store/restoreThunks';
import { hydrateStore } from '../../src/store/storageThunks';
import { createStandInServices } from '../standIns/standInServices';
import { BASE_TRADE } from './plans';

const sortById = (records) => [...records].sort((left, right) => left.id.localeCompare(right.id));

/** Starts the app without its screens. Passing an earlier launch's `services` relaunches it. */
export async function launchStore(overrides = {}) {
  const services = createStandInServices(overrides);
  const { dispatch, getState } = createStore(services);
  await dispatch(hydrateStore());

  return {
    services,
    dispatch,
    getState,
    addPlan: (proposal = BASE_TRADE, sourceCalcId = null) =>
      dispatch(addPlan(proposal, { currencySymbol: '', sourceCalcId })),

    getUserData() {
      const { settings, calculations, plans } = getState().records;
      return { settings, calculations: sortById(calculations), plans: sortById(plans) };
    },

    async createBackup() {
      await dispatch(exportBackup());
      return services.exportFile.mock.lastCall[0].text;
    },

    async restoreFile(text) {
      services.pickFile.mockResolvedValueOnce({
        byteCount: text.length,
        readText: async () => text,
      });
      const { backup, preview } = await dispatch(pickBackup());
      await dispatch(restoreBackup(backup));
      return preview;
    },
  };
}

/** The stand-in storage resolves in microtasks, so one macrotask completes every queued write. */
export function flushWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}
