// In-memory services for store and component tests.
import { US_DEVICE_LOCALE } from '../support/numberFormats';
import { NOW } from '../support/plans';
import { createMemorySecretStore } from './memorySecretStore';
import { createMemoryStorage } from './memoryStorage';
import { createStandInPriceSource } from './standInPriceSource';

let idCount = 0;

export function createStandInServices(overrides = {}) {
  return {
    storage: createMemoryStorage(),
    secretStore: createMemorySecretStore(),
    priceSource: createStandInPriceSource(),
    getDeviceLocale: () => US_DEVICE_LOCALE,
    getCurrentTime: () => NOW,
    createId: () => `id-${++idCount}`,
    getFreeCapacity: async () => Infinity,
    presentWindow: jest.fn(),
    playHaptic: jest.fn(),
    exportFile: jest.fn(async () => undefined),
    pickFile: jest.fn(async () => null),
    ...overrides,
  };
}
