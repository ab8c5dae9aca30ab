// What the app needs from a phone or a browser. An entry point hands in the implementation.
import type { DeviceLocale } from '../domain/numbers/numberFormat';
import type { KeyValueStorage } from './keyValueStorage';
import type { SecretStore } from './secretStore';

export interface ExportedFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

type Unsubscribe = () => void;

export interface PlatformServices {
  storage: KeyValueStorage;
  secretStore: SecretStore;
  getDeviceLocale(): DeviceLocale;
  getCurrentTime(): Date;
  createId(): string;
  playHaptic?(): void;
  /** Ends any splash screen, and matches the window around the app to the app's theme. */
  presentWindow(colorScheme: 'dark' | 'light', backgroundColor: string): void;
  /** Opens the share sheet on a phone, and starts a download in a browser. */
  exportFile(file: ExportedFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's own copies of exported and picked files. */
  deleteCachedFiles?(): Promise<void>;
  /** Resolves to the number of further characters that `storage` can hold. */
  getFreeCapacity(): Promise<number>;
  /** Reports a key that another tab changed, or null if any key may have changed. */
  subscribeToStorageChanges?(listener: (key: string | null) => void): Unsubscribe;
  subscribeToSearchShortcut?(listener: () => void): Unsubscribe;
  requestPersistentStorage?(): void;
}
