// Restoring a backup: first a preview, which changes nothing, and then the merge.
import type { UserData } from '../persistence/backup/backupFile';
import { previewRestore, type RestorePreview } from '../persistence/backup/mergeBackup';
import { checkBackupSize, parseBackup, RestoreError } from '../persistence/backup/parseBackup';
import type { AppThunk } from './createStore';
import { saveChanges } from './storageThunks';

export interface PendingRestore {
  backup: UserData;
  preview: RestorePreview;
}

/** Resolves to null if the user cancels, and rejects with a `RestoreError` for an unusable file. */
export function pickBackup(): AppThunk<Promise<PendingRestore | null>> {
  return async (_dispatch, getState, { services }) => {
    // A merge could replace a newer record that it cannot see.
    if (getState().status.hasReadFailure) {
      throw new RestoreError('Some stored data could not be read. Retry that before restoring.');
    }
    const file = await services.pickFile();
    if (!file) return null;

    checkBackupSize(file.byteCount);
    const backup = parseBackup(await file.readText());
    const preview = previewRestore(getState().records, backup, services.createId);
    if (preview.requiredCapacity > (await services.getFreeCapacity())) {
      throw new RestoreError('This device’s storage has no room for this backup.');
    }
    return { backup, preview };
  };
}

/** Merges again, because another tab may have changed records since the preview. */
export function restoreBackup(backup: UserData): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) => {
    const { changes } = previewRestore(getState().records, backup, services.createId);
    return dispatch(saveChanges(changes, 'Backup restored'));
  };
}
