// The storage contract for all platforms: the subset of AsyncStorage that the app uses.

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Every key of the app starts with this prefix, and Clear all data removes them all. */
export const STORAGE_KEY_PREFIX = 'stopline/';

/** Keys under this prefix hold disposable data, which is neither reported nor backed up. */
export const CACHE_KEY_PREFIX = `${STORAGE_KEY_PREFIX}cache/`;
