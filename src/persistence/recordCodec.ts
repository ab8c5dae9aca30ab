// Converts between records and storage entries, validating each record on the way in.
import * as v from 'valibot';

import { tradePlanSchema, type TradePlan } from '../domain/plans/tradePlan';
import { timestampSchema } from '../domain/recordSchemas';
import { savedCalculationSchema, type SavedCalculation } from '../domain/savedCalculation';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import {
  CALCULATION_KEY_PREFIX,
  LAST_BACKUP_KEY,
  PLAN_KEY_PREFIX,
  SETTINGS_KEY,
} from './storageKeys';

/** A null value stands for a key that is absent, or is to be removed. */
export type StorageEntry = readonly [key: string, value: string | null];

/** A stored value that is damaged or comes from a newer version. */
export interface UnreadableRecord {
  key: string;
  value: string;
}

/** Records to add or replace, and records to remove. */
export interface RecordChanges {
  settings?: Settings;
  lastBackupAt?: string | null;
  calculations?: SavedCalculation[];
  plans?: TradePlan[];
  unreadableRecords?: UnreadableRecord[];
  removedCalculationIds?: string[];
  removedPlanIds?: string[];
  removedUnreadableKeys?: string[];
}

const lastBackupSchema = v.object({ updatedAt: timestampSchema });

function parseRecord<Schema extends v.GenericSchema>(schema: Schema, json: string) {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch {
    return undefined;
  }
}

function createCollection<Schema extends v.GenericSchema<unknown, { id: string }>>(
  keyPrefix: string,
  schema: Schema,
) {
  const records: v.InferOutput<Schema>[] = [];
  const removedIds: string[] = [];
  /** Returns whether the entry belongs to this collection and is readable. */
  function addEntry([key, value]: StorageEntry): boolean {
    if (!key.startsWith(keyPrefix)) return false;
    const id = key.slice(keyPrefix.length);
    const record = value === null ? undefined : parseRecord(schema, value);
    if (record?.id === id) records.push(record);
    else removedIds.push(id);
    return record?.id === id;
  }
  return { records, removedIds, addEntry };
}

/** Accumulates entries, so that a caller can decode many in batches and apply them at once. */
export function createDecoder() {
  const plans = createCollection(PLAN_KEY_PREFIX, tradePlanSchema);
  const calculations = createCollection(CALCULATION_KEY_PREFIX, savedCalculationSchema);
  const unreadableRecords: UnreadableRecord[] = [];
  const changes: RecordChanges = {
    plans: plans.records,
    removedPlanIds: plans.removedIds,
    calculations: calculations.records,
    removedCalculationIds: calculations.removedIds,
    unreadableRecords,
  };

  function addRecord(entry: StorageEntry): boolean {
    const [key, value] = entry;
    if (key === SETTINGS_KEY) {
      changes.settings = value === null ? DEFAULT_SETTINGS : parseRecord(settingsSchema, value);
      return changes.settings !== undefined;
    }
    if (key === LAST_BACKUP_KEY) {
      changes.lastBackupAt =
        value === null ? null : parseRecord(lastBackupSchema, value)?.updatedAt;
      return changes.lastBackupAt !== undefined;
    }
    return plans.addEntry(entry) || calculations.addEntry(entry);
  }

  function decodeEntry(entry: StorageEntry): void {
    const [key, value] = entry;
    if (!addRecord(entry) && value !== null) unreadableRecords.push({ key, value });
  }

  return { changes, decodeEntry };
}

/** Removals come last, so that an interrupted write leaves no link to a missing calculation. */
export function encodeChanges(changes: RecordChanges): StorageEntry[] {
  const { settings, lastBackupAt, calculations = [], plans = [], unreadableRecords = [] } = changes;
  const { removedCalculationIds = [], removedPlanIds = [] } = changes;
  const encodeRecord = (key: string, record: object): StorageEntry => [key, JSON.stringify(record)];
  return [
    ...(settings ? [encodeRecord(SETTINGS_KEY, settings)] : []),
    ...(lastBackupAt ? [encodeRecord(LAST_BACKUP_KEY, { updatedAt: lastBackupAt })] : []),
    ...calculations.map((record) => encodeRecord(CALCULATION_KEY_PREFIX + record.id, record)),
    ...plans.map((record) => encodeRecord(PLAN_KEY_PREFIX + record.id, record)),
    ...unreadableRecords.map(({ key, value }): StorageEntry => [key, value]),
    ...removedCalculationIds.map((id): StorageEntry => [CALCULATION_KEY_PREFIX + id, null]),
    ...removedPlanIds.map((id): StorageEntry => [PLAN_KEY_PREFIX + id, null]),
  ];
}
