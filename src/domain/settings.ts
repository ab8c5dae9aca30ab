// The user's settings. The price provider key is not one of them: it stays in the secret store.
import * as v from 'valibot';

import { LOCALES } from './numbers/numberFormat';
import {
  NON_NEGATIVE_MONEY,
  PERCENTAGE,
  POSITIVE_COUNT,
  POSITIVE_MONEY,
} from './numbers/numberRules';
import {
  checkTextLength,
  createNumberSchema,
  createTextSchema,
  timestampSchema,
} from './recordSchemas';

export const SETTING_RULES = {
  accountSize: POSITIVE_MONEY,
  defaultRiskPct: PERCENTAGE,
  maxOpenRiskPct: PERCENTAGE,
  commission: NON_NEGATIVE_MONEY,
  contractMultiplier: POSITIVE_COUNT,
};

export const DEFAULT_CONTRACT_MULTIPLIER = 100;

/** A setting that the user has not chosen is null or empty, so that a restore can fill it. */
export const settingsSchema = v.object({
  accountSize: v.nullable(createNumberSchema(SETTING_RULES.accountSize)),
  defaultRiskPct: v.nullable(createNumberSchema(SETTING_RULES.defaultRiskPct)),
  maxOpenRiskPct: v.nullable(createNumberSchema(SETTING_RULES.maxOpenRiskPct)),
  /** Per order. */
  commission: v.nullable(createNumberSchema(SETTING_RULES.commission)),
  contractMultiplier: v.nullable(createNumberSchema(SETTING_RULES.contractMultiplier)),
  currencySymbol: createTextSchema('currencySymbol'),
  locale: v.nullable(v.picklist(LOCALES)),
  theme: v.nullable(v.picklist(['system', 'dark', 'light'])),
  updatedAt: timestampSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  accountSize: null,
  defaultRiskPct: null,
  maxOpenRiskPct: null,
  commission: null,
  contractMultiplier: null,
  currencySymbol: '',
  locale: null,
  theme: null,
  updatedAt: '1970-01-01T00:00:00.000Z',
};

/** Returns the message for a `symbol` that would change how an amount reads, or undefined. */
export function checkCurrencySymbol(symbol: string): string | undefined {
  if (/[\d+\-−%]|^[.,]/.test(symbol)) return 'Use a symbol or letters, such as $ or CHF.';
  return checkTextLength(symbol, 'currencySymbol');
}

/** The newer settings win, `current` on a tie, except that a blank never replaces a value. */
export function mergeSettings(current: Settings, incoming: Settings): Settings {
  const [older, newer] =
    incoming.updatedAt > current.updatedAt ? [current, incoming] : [incoming, current];
  const filledEntries = Object.entries(newer).filter(([, value]) => value !== null && value !== '');
  return { ...older, ...Object.fromEntries(filledEntries) };
}
