// The in-memory copy of everything that is stored.
import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../domain/settings';
import type { UserData } from '../persistence/backup/backupFile';
import type { RecordChanges } from '../persistence/recordCodec';

interface RecordsState extends UserData {
  lastBackupAt: string | null;
}

const initialState: RecordsState = {
  settings: DEFAULT_SETTINGS,
  calculations: [],
  plans: [],
  unreadableRecords: [],
  lastBackupAt: null,
};

/** Returns `records` itself when nothing changes, so that selectors stay memoized. */
function updateCollection<Item>(
  records: Item[],
  getId: (record: Item) => string,
  upserts: Item[] = [],
  removedIds: string[] = [],
): Item[] {
  const replacedIds = new Set([...removedIds, ...upserts.map(getId)]);
  if (replacedIds.size === 0) return records;
  const remainingRecords = records.filter((record) => !replacedIds.has(getId(record)));
  if (upserts.length === 0 && remainingRecords.length === records.length) return records;
  // Immer would otherwise visit every record of the new array.
  return freeze(remainingRecords.concat(upserts));
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    applyChanges(draft, { payload: changes }: PayloadAction<RecordChanges>): RecordsState {
      // Reading through the draft would create a proxy for each of thousands of plans.
      const state = original(draft);
      return {
        settings: changes.settings ?? state.settings,
        lastBackupAt:
          changes.lastBackupAt === undefined ? state.lastBackupAt : changes.lastBackupAt,
        calculations: updateCollection(
          state.calculations,
          ({ id }) => id,
          changes.calculations,
          changes.removedCalculationIds,
        ),
        plans: updateCollection(state.plans, ({ id }) => id, changes.plans, changes.removedPlanIds),
        unreadableRecords: updateCollection(
          state.unreadableRecords,
          ({ key }) => key,
          changes.unreadableRecords,
          changes.removedUnreadableKeys,
        ),
      };
    },
  },
});

export const { applyChanges } = recordsSlice.actions;
