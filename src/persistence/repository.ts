// Runs every read and write of records in sequence, and never overwrites what it could not read.
import { splitIntoBatches } from '../domain/collections';
import { mergeSettings, type Settings } from '../domain/settings';
import { STORAGE_KEY_PREFIX } from '../platform/keyValueStorage';
import type { PlatformServices } from '../platform/platformServices';
import { readEntries } from './readEntries';
import { createDecoder, encodeChanges, type RecordChanges } from './recordCodec';
import { createPreservedKey, isRecordKey, SETTINGS_KEY } from './storageKeys';
import { createWriteQueue, type WriteFailure } from './writeQueue';

export interface StorageStatus {
  hasReadFailure: boolean;
  writeFailure: WriteFailure | null;
}

interface RepositoryListener {
  onRecordsRead(changes: RecordChanges): void;
  onStatusChange(status: Partial<StorageStatus>): void;
}

const READ_BATCH_SIZE = 500;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

export function createRepository(
  { storage, createId }: Pick<PlatformServices, 'storage' | 'createId'>,
  listener: RepositoryListener,
) {
  const knownKeys = new Set<string>();
  const failedKeys = new Set<string>();
  const unreadableValues = new Map<string, string>();
  const writeQueue = createWriteQueue(storage, prepareOverwrite);
  let hasListingFailed = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  /** Copies an unreadable value to a key of its own before its key is reused. */
  async function prepareOverwrite(key: string): Promise<boolean> {
    const value = unreadableValues.get(key);
    if (value === undefined) return !failedKeys.has(key);

    const preservedKey = createPreservedKey(key, createId());
    await storage.multiSet([[preservedKey, value]]);
    unreadableValues.delete(key);
    knownKeys.add(preservedKey);
    listener.onRecordsRead({
      unreadableRecords: [{ key: preservedKey, value }],
      removedUnreadableKeys: [key],
    });
    return true;
  }

  async function readRecords(keys: string[]): Promise<void> {
    const wereSettingsUnread = failedKeys.has(SETTINGS_KEY);
    const { changes, decodeEntry } = createDecoder();
    for (const [index, batch] of splitIntoBatches(keys, READ_BATCH_SIZE).entries()) {
      if (index > 0) await yieldToEventLoop();
      const result = await readEntries(storage, batch);
      for (const key of result.failedKeys) failedKeys.add(key);
      for (const entry of result.entries) {
        knownKeys.add(entry[0]);
        failedKeys.delete(entry[0]);
        unreadableValues.delete(entry[0]);
        decodeEntry(entry);
      }
    }
    for (const { key, value } of changes.unreadableRecords ?? []) unreadableValues.set(key, value);
    listener.onRecordsRead({ ...changes, removedUnreadableKeys: keys });
    reapplyPendingWrites(wereSettingsUnread ? changes.settings : undefined);
    listener.onStatusChange({ hasReadFailure: hasListingFailed || failedKeys.size > 0 });
  }

  /** Queued writes are newer than what was just read, so they are applied on top of it. */
  function reapplyPendingWrites(recoveredSettings: Settings | undefined): void {
    if (writeQueue.pendingValues.size === 0) return;
    const { changes, decodeEntry } = createDecoder();
    for (const entry of writeQueue.pendingValues) decodeEntry(entry);
    if (changes.settings && recoveredSettings) {
      // The edit was made on blank settings, which must not replace the stored ones.
      changes.settings = mergeSettings(changes.settings, recoveredSettings);
      writeQueue.enqueueEntries(encodeChanges({ settings: changes.settings }));
    }
    listener.onRecordsRead(changes);
  }

  /** Resolves to all the keys in storage. */
  async function readAllRecords(): Promise<readonly string[]> {
    const storageKeys = await storage.getAllKeys().catch(() => null);
    hasListingFailed = storageKeys === null;
    // Known keys are read too, to detect records that another tab removed.
    await readRecords([
      ...new Set([...knownKeys, ...failedKeys, ...(storageKeys ?? []).filter(isRecordKey)]),
    ]);
    return storageKeys ?? [];
  }

  async function flushWrites(): Promise<boolean> {
    const writeFailure = await writeQueue.flushEntries();
    listener.onStatusChange({ writeFailure });
    return writeFailure === null;
  }

  async function removeAllKeys(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
    if (keys.length > 0) await storage.multiRemove(keys);
    writeQueue.pendingValues.clear();
    listener.onStatusChange({ writeFailure: null });
    await readAllRecords();
  }

  return {
    loadAllRecords: () => runExclusively(readAllRecords),
    clearAllRecords: () => runExclusively(removeAllKeys),

    /** Drops unwritten changes to `keys`, because a retry would undo what another tab stored. */
    loadRecords(keys: string[]) {
      for (const key of keys) writeQueue.pendingValues.delete(key);
      return runExclusively(() => readRecords(keys));
    },

    /** Also retries earlier failures. Resolves to whether everything is now stored. */
    saveChanges(changes: RecordChanges): Promise<boolean> {
      const entries = encodeChanges(changes);
      for (const [key] of entries) knownKeys.add(key);
      writeQueue.enqueueEntries(entries);
      return runExclusively(flushWrites);
    },
  };
}

export type Repository = ReturnType<typeof createRepository>;
