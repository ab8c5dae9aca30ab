// Writes entries in order. An entry whose write fails stays queued for the next flush.
import { splitIntoBatches } from '../domain/collections';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import type { StorageEntry } from './recordCodec';

export type WriteFailure = 'storage-full' | 'unread-record' | 'storage-error';

const WRITE_BATCH_SIZE = 250;

function classifyWriteError(error: unknown): WriteFailure {
  return /quota|full|space/i.test(String(error)) ? 'storage-full' : 'storage-error';
}

/** `prepareOverwrite` resolves to false for a key whose stored value must not be replaced yet. */
export function createWriteQueue(
  storage: KeyValueStorage,
  prepareOverwrite: (key: string) => Promise<boolean>,
) {
  const pendingValues = new Map<string, string | null>();

  function enqueueEntries(entries: readonly StorageEntry[]): void {
    for (const [key, value] of entries) {
      // Deleting first moves the key to the end of the order.
      pendingValues.delete(key);
      pendingValues.set(key, value);
    }
  }

  function markWritten(entries: readonly StorageEntry[]): void {
    for (const [key, value] of entries) {
      // A value queued during the write is still pending.
      if (pendingValues.get(key) === value) pendingValues.delete(key);
    }
  }

  async function writeValues(entries: [string, string][]): Promise<WriteFailure | null> {
    const allowedEntries: [string, string][] = [];
    for (const entry of entries) {
      if (await prepareOverwrite(entry[0])) allowedEntries.push(entry);
    }
    for (const batch of splitIntoBatches(allowedEntries, WRITE_BATCH_SIZE)) {
      await storage.multiSet(batch);
      markWritten(batch);
    }
    return allowedEntries.length < entries.length ? 'unread-record' : null;
  }

  async function removeValues(entries: StorageEntry[]): Promise<null> {
    await storage.multiRemove(entries.map(([key]) => key));
    markWritten(entries);
    return null;
  }

  /** Resolves to the reason why entries remain unwritten, or null. */
  async function flushEntries(): Promise<WriteFailure | null> {
    const entries = [...pendingValues];
    const updates = entries.filter((entry): entry is [string, string] => entry[1] !== null);
    const removals = entries.filter(([, value]) => value === null);

    const updateFailure = await writeValues(updates).catch(classifyWriteError);
    if (removals.length === 0) return updateFailure;
    // Removals run after a failed update too, because they may free the space that it needs.
    const removalFailure = await removeValues(removals).catch(classifyWriteError);
    return removalFailure ?? (updateFailure && flushEntries());
  }

  return { pendingValues, enqueueEntries, flushEntries };
}
