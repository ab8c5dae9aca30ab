// Reads storage entries, isolating the keys that fail so that the others still load.
import type { KeyValueStorage } from '../platform/keyValueStorage';
import type { StorageEntry } from './recordCodec';

interface ReadResult {
  entries: StorageEntry[];
  failedKeys: string[];
}

export async function readEntries(storage: KeyValueStorage, keys: string[]): Promise<ReadResult> {
  try {
    const entries = await storage.multiGet(keys);
    // Native AsyncStorage gives undefined for a key that its backend omitted.
    return { entries: entries.map(([key, value]) => [key, value ?? null]), failedKeys: [] };
  } catch {
    if (keys.length === 1) return { entries: [], failedKeys: keys };
  }
  // The reads are sequential because AsyncStorage merges concurrent ones, which then fail together.
  const results: ReadResult[] = [];
  for (const key of keys) results.push(await readEntries(storage, [key]));
  return {
    entries: results.flatMap((result) => result.entries),
    failedKeys: results.flatMap((result) => result.failedKeys),
  };
}
