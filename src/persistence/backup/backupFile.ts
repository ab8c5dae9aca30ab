// The contents of a backup file, and how it is written.
import type { TradePlan } from '../../domain/plans/tradePlan';
import type { SavedCalculation } from '../../domain/savedCalculation';
import type { Settings } from '../../domain/settings';
import type { UnreadableRecord } from '../recordCodec';
import { FORMAT_VERSION, getOriginalKey } from '../storageKeys';

export const BACKUP_APP_NAME = 'stopline';

export interface UserData {
  settings: Settings;
  calculations: SavedCalculation[];
  plans: TradePlan[];
  unreadableRecords: UnreadableRecord[];
}

export function serializeBackup(data: UserData, now: Date): string {
  return JSON.stringify({
    app: BACKUP_APP_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt: now.toISOString(),
    settings: data.settings,
    calculations: data.calculations,
    plans: data.plans,
    unreadableRecords: data.unreadableRecords.map(({ key, value }) => ({
      key: getOriginalKey(key),
      value,
    })),
  });
}
