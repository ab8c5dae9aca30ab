// The versioned storage keys: one key for each record.
import { CACHE_KEY_PREFIX, STORAGE_KEY_PREFIX } from '../platform/keyValueStorage';

/** The version of stored records and of backup files. */
export const FORMAT_VERSION = 1;

const VERSION_PREFIX = `${STORAGE_KEY_PREFIX}v${FORMAT_VERSION}/`;
const PRESERVED_PREFIX = `${STORAGE_KEY_PREFIX}unreadable/`;

export const SETTINGS_KEY = `${VERSION_PREFIX}settings`;
export const LAST_BACKUP_KEY = `${VERSION_PREFIX}last-backup`;
export const CALCULATION_KEY_PREFIX = `${VERSION_PREFIX}saved/`;
export const PLAN_KEY_PREFIX = `${VERSION_PREFIX}plan/`;

export function isRecordKey(key: string): boolean {
  return key.startsWith(STORAGE_KEY_PREFIX) && !key.startsWith(CACHE_KEY_PREFIX);
}

export function isNewerVersionKey(key: string): boolean {
  const version = /^v(\d+)\//.exec(key.slice(STORAGE_KEY_PREFIX.length))?.[1];
  return Number(version) > FORMAT_VERSION;
}

/** Returns a unique key under which the unreadable value of `key` is kept and never parsed. */
export function createPreservedKey(key: string, id: string): string {
  return `${PRESERVED_PREFIX}${id}/${key}`;
}

/** The inverse of `createPreservedKey`; any other key is returned unchanged. */
export function getOriginalKey(key: string): string {
  if (!key.startsWith(PRESERVED_PREFIX)) return key;
  return key.slice(key.indexOf('/', PRESERVED_PREFIX.length) + 1);
}
