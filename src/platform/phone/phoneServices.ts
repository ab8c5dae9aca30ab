// The services of iOS and Android.
import { commonServices } from '../commonServices';
import type { PlatformServices } from '../platformServices';

// The dynamic import keeps these native modules out of the web build's start-up scripts.
const loadModules = () => import('./phoneModules');

export const phoneServices: PlatformServices = {
  ...commonServices,
  secretStore: {
    readSecret: async () => (await loadModules()).readSecret(),
    writeSecret: async (secret) => (await loadModules()).writeSecret(secret),
    deleteSecret: async () => (await loadModules()).deleteSecret(),
  },
  presentWindow: async (_colorScheme, backgroundColor) =>
    (await loadModules()).presentWindow(backgroundColor),
  playHaptic: async () => (await loadModules()).playHaptic(),
  exportFile: async (file) => (await loadModules()).shareFile(file),
  pickFile: async () => (await loadModules()).pickFile(),
  deleteCachedFiles: async () => (await loadModules()).deleteCachedFiles(),
  getFreeCapacity: async () => (await loadModules()).getFreeCapacity(),
};
