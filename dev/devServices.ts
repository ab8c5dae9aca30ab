// The browser's services with sample prices, a sample key and a separate storage namespace.
import { browserServices } from '../src/platform/browser/browserServices';
import type { Services } from '../src/store/createStore';
import { createMemorySecretStore } from '../test/standIns/memorySecretStore';
import { createStandInPriceSource } from '../test/standIns/standInPriceSource';
import { createNamespacedStorage, removeNamespace } from './namespacedStorage';

export const devServices: Services = {
  ...browserServices,
  storage: createNamespacedStorage(browserServices.storage),
  secretStore: createMemorySecretStore('sample-key'),
  priceSource: createStandInPriceSource(),
  subscribeToStorageChanges: (listener) =>
    browserServices.subscribeToStorageChanges((key) => listener(key && removeNamespace(key))),
};
