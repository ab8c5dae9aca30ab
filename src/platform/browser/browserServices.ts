// The services of a browser.
import { commonServices, pickDocument } from '../commonServices';
import type { PlatformServices } from '../platformServices';
import { browserSecretStore } from './browserSecretStore';

/** Keys and values together, in characters. */
const LOCAL_STORAGE_QUOTA = 5 * 1024 * 1024;
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

let persistenceRequest: Promise<boolean> | undefined;

export const browserServices = {
  ...commonServices,
  secretStore: browserSecretStore,

  presentWindow(colorScheme, backgroundColor) {
    Object.assign(document.documentElement.style, { colorScheme, backgroundColor });
    document.querySelector('meta[name="theme-color"]')?.setAttribute('content', backgroundColor);
  },

  async exportFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },

  async pickFile() {
    const file = (await pickDocument())?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },

  async getFreeCapacity() {
    return Object.entries<string>(localStorage).reduce(
      (capacity, [key, value]) => capacity - key.length - value.length,
      LOCAL_STORAGE_QUOTA,
    );
  },

  subscribeToStorageChanges(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    window.addEventListener('storage', (event) => listener(event.key), { signal });
    // A page in the back/forward cache receives no storage events.
    window.addEventListener('pageshow', (event) => event.persisted && listener(null), { signal });
    return () => subscription.abort();
  },

  subscribeToSearchShortcut(listener) {
    const handleKeyDown = (event: KeyboardEvent) => {
      if (!(event.ctrlKey || event.metaKey) || event.key.toLowerCase() !== 'k') return;
      event.preventDefault();
      listener();
    };
    // Text inputs stop key events from bubbling, so this listens in the capture phase.
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  },

  requestPersistentStorage() {
    // Firefox prompts the user on each request, so there is one for each launch.
    persistenceRequest ??= navigator.storage.persist().catch(() => false);
  },
} satisfies PlatformServices;
