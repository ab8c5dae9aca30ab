// Validates a whole backup file before anything is changed.
import * as v from 'valibot';

import { tradePlanSchema } from '../../domain/plans/tradePlan';
import { savedCalculationSchema } from '../../domain/savedCalculation';
import { settingsSchema } from '../../domain/settings';
import { FORMAT_VERSION } from '../storageKeys';
import { BACKUP_APP_NAME, type UserData } from './backupFile';

const MAX_BACKUP_BYTES = 50_000_000;
const MAX_BACKUP_RECORDS = 50_000;

/** Its message names the cause in the user's words. */
export class RestoreError extends Error {}

const headerSchema = v.looseObject({ app: v.literal(BACKUP_APP_NAME), formatVersion: v.number() });

const backupSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  settings: settingsSchema,
  calculations: v.array(savedCalculationSchema),
  plans: v.array(tradePlanSchema),
  unreadableRecords: v.array(v.object({ key: v.string(), value: v.string() })),
});

const SECTION_NAMES: Record<string, string> = {
  calculations: 'saved calculation',
  plans: 'trade plan',
  unreadableRecords: 'unreadable record',
};

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const path = issue.path?.map((item) => item.key) ?? [];
  const [section, index, ...fieldPath] = path;
  if (typeof index !== 'number') return `“${path.join('.')}” is missing or invalid`;
  const record = `${SECTION_NAMES[String(section)]} ${index + 1}`;
  const fieldName = fieldPath.join('.').slice(0, 60);
  return fieldName ? `${record} has a missing or invalid “${fieldName}”` : `${record} is invalid`;
}

function parseJson(text: string): unknown {
  // trim() also removes a byte-order mark.
  const json = text.trim();
  if (json === '') throw new RestoreError('This file is empty.');
  try {
    return JSON.parse(json);
  } catch {
    throw new RestoreError(
      json.startsWith('{')
        ? 'This file is damaged or cut short: it is not valid JSON.'
        : 'This is not a Stopline backup: it is not a JSON file in UTF-8.',
    );
  }
}

function hasDuplicateIds(records: { id: string }[]): boolean {
  return new Set(records.map((record) => record.id)).size < records.length;
}

export function checkBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) throw new RestoreError('This file is over the limit of 50 MB.');
}

/** Throws a `RestoreError` unless every record in `text` is valid. */
export function parseBackup(text: string): UserData {
  const json = parseJson(text);
  if (!v.is(headerSchema, json)) throw new RestoreError('This is not a Stopline backup.');
  if (json.formatVersion > FORMAT_VERSION) {
    throw new RestoreError(
      'This backup is from a newer version of Stopline. Update the app first.',
    );
  }
  const sections = [json.calculations, json.plans, json.unreadableRecords].filter(Array.isArray);
  if (sections.reduce((count, section) => count + section.length, 0) > MAX_BACKUP_RECORDS) {
    throw new RestoreError('This backup is over the limit of 50,000 records.');
  }

  const parsed = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!parsed.success) {
    throw new RestoreError(`This backup is damaged: ${describeIssue(parsed.issues[0])}.`);
  }
  const { settings, calculations, plans, unreadableRecords } = parsed.output;
  if (hasDuplicateIds(calculations) || hasDuplicateIds(plans)) {
    throw new RestoreError('This backup is damaged: two records have the same id.');
  }
  return { settings, calculations, plans, unreadableRecords };
}
