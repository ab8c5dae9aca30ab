// Making a backup. It is separate from restoring because the recovery screen needs it at start-up.
import { toCalendarDate } from '../domain/calendarDate';
import { serializeBackup } from '../persistence/backup/backupFile';
import type { AppThunk } from './createStore';
import { saveChanges } from './storageThunks';

/** Exports what is in memory, so the file also holds changes that storage refused. */
export function exportBackup(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, repository }) => {
    const { areRecordsLoaded, hasReadFailure } = getState().status;
    if (!areRecordsLoaded || hasReadFailure) await repository.loadAllRecords();

    const now = services.getCurrentTime();
    await services.exportFile({
      name: `stopline-backup-${toCalendarDate(now)}.json`,
      mimeType: 'application/json',
      text: serializeBackup(getState().records, now),
    });
    await dispatch(saveChanges({ lastBackupAt: now.toISOString() }));
  };
}
