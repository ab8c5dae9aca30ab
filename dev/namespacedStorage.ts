// Both entry points can be served from one origin. The namespace keeps sample prices and records
// out of the real app.
import type { KeyValueStorage } from '../src/platform/keyValueStorage';

const NAMESPACE = 'development:';

const addNamespace = (key: string) => NAMESPACE + key;
export const removeNamespace = (key: string) => key.replace(NAMESPACE, '');

export function createNamespacedStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(NAMESPACE)).map(removeNamespace);
    },
    async multiGet(keys) {
      const entries = await storage.multiGet(keys.map(addNamespace));
      return entries.map(([key, value]) => [removeNamespace(key), value]);
    },
    multiSet: (entries) =>
      storage.multiSet(entries.map(([key, value]) => [addNamespace(key), value])),
    multiRemove: (keys) => storage.multiRemove(keys.map(addNamespace)),
  };
}
