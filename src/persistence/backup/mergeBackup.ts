// Works out what a restore adds and updates. It never removes a record.
import type { TradePlan } from '../../domain/plans/tradePlan';
import { mergeSettings } from '../../domain/settings';
import { encodeChanges, type RecordChanges, type UnreadableRecord } from '../recordCodec';
import { createPreservedKey, getOriginalKey } from '../storageKeys';
import type { UserData } from './backupFile';

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
  skippedCount: number;
}

export interface RestorePreview {
  changes: RecordChanges;
  calculations: MergeCounts;
  plans: MergeCounts;
  /** The growth of storage, in characters. */
  requiredCapacity: number;
}

function isNewer(incoming: VersionedRecord, current: VersionedRecord): boolean {
  return incoming.updatedAt > current.updatedAt;
}

function shouldReplacePlan(incoming: TradePlan, current: TradePlan): boolean {
  const isIncomingClosed = incoming.status === 'closed';
  const isCurrentClosed = current.status === 'closed';
  return isIncomingClosed === isCurrentClosed ? isNewer(incoming, current) : isIncomingClosed;
}

function mergeById<Item extends VersionedRecord>(
  currentRecords: Item[],
  incomingRecords: Item[],
  shouldReplace: (incoming: Item, current: Item) => boolean,
) {
  const currentById = new Map(currentRecords.map((record) => [record.id, record]));
  const written = incomingRecords.filter((incoming) => {
    const current = currentById.get(incoming.id);
    return !current || shouldReplace(incoming, current);
  });
  const replaced = written.flatMap((record) => currentById.get(record.id) ?? []);
  const counts: MergeCounts = {
    addedCount: written.length - replaced.length,
    updatedCount: replaced.length,
    skippedCount: incomingRecords.length - written.length,
  };
  return { written, replaced, counts };
}

function getFingerprint({ key, value }: UnreadableRecord): string {
  return JSON.stringify([getOriginalKey(key), value]);
}

function measureChanges(changes: RecordChanges): number {
  return encodeChanges(changes).reduce(
    (size, [key, value]) => size + key.length + (value?.length ?? 0),
    0,
  );
}

export function previewRestore(
  current: UserData,
  backup: UserData,
  createId: () => string,
): RestorePreview {
  const calculations = mergeById(current.calculations, backup.calculations, isNewer);
  const plans = mergeById(current.plans, backup.plans, shouldReplacePlan);
  const settings = mergeSettings(current.settings, backup.settings);
  const haveSettingsChanged = Object.entries(settings).some(
    ([key, value]) => current.settings[key as keyof typeof settings] !== value,
  );
  const knownFingerprints = new Set(current.unreadableRecords.map(getFingerprint));

  const changes: RecordChanges = {
    settings: haveSettingsChanged ? settings : undefined,
    calculations: calculations.written,
    plans: plans.written,
    unreadableRecords: backup.unreadableRecords
      .filter((record) => !knownFingerprints.has(getFingerprint(record)))
      .map(({ key, value }) => ({
        key: createPreservedKey(getOriginalKey(key), createId()),
        value,
      })),
  };
  const freedCapacity = measureChanges({
    calculations: calculations.replaced,
    plans: plans.replaced,
  });
  return {
    changes,
    calculations: calculations.counts,
    plans: plans.counts,
    requiredCapacity: measureChanges(changes) - freedCapacity,
  };
}
