// Schemas and limits that all stored records share.
import * as v from 'valibot';

import { Decimal } from './numbers/decimal';
import type { NumberRule } from './numbers/numberRules';
import { MAX_INPUT_VALUE } from './numbers/parseNumber';

/** In UTF-16 code units. */
export const MAX_TEXT_LENGTHS = {
  currencySymbol: 5,
  id: 64,
  name: 120,
  notes: 10_000,
  setup: 60,
  ticker: 32,
} as const;

export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]+$/), v.maxLength(MAX_TEXT_LENGTHS.id));

/** The output of `Date.toISOString`, so timestamps sort as strings. */
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

export function createTextSchema(kind: keyof typeof MAX_TEXT_LENGTHS) {
  return v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTHS[kind]));
}

export function createNumberSchema(rule: NumberRule) {
  return v.pipe(
    v.number(),
    v.maxValue(MAX_INPUT_VALUE),
    v.check((value) => rule.isInRange(new Decimal(value)), rule.rangeMessage),
  );
}

/** Returns the message for `text` that exceeds its limit, or undefined. */
export function checkTextLength(text: string, kind: keyof typeof MAX_TEXT_LENGTHS) {
  const maxLength = MAX_TEXT_LENGTHS[kind];
  return text.length > maxLength ? `Use at most ${maxLength} characters.` : undefined;
}

/** Always later than `previous`, even if the clock was set back, so a merge keeps the last edit. */
export function getNextTimestamp(previous: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}
