// Converts between a calculator's form and the `inputs` of a saved calculation.
import * as v from 'valibot';

import { Decimal } from '../numbers/decimal';
import type { Separators } from '../numbers/numberFormat';
import type { SavedCalculation } from '../savedCalculation';
import {
  DEFAULT_CONTRACT_MULTIPLIER,
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '../settings';
import type { CalculatorDefinition } from './definition';
import { evaluateCalculator, type Evaluation } from './evaluate';
import type { CalculatorSettings, DraftValue, DraftValues, Field } from './fields';

type SavedInputs = SavedCalculation['inputs'];

const SETTING_PREFIX = 'setting-';

export function getCalculatorSettings(settings: Settings): CalculatorSettings {
  return {
    accountSize: settings.accountSize,
    defaultRiskPct: settings.defaultRiskPct,
    commission: settings.commission ?? 0,
    contractMultiplier: settings.contractMultiplier ?? DEFAULT_CONTRACT_MULTIPLIER,
    currencySymbol: settings.currencySymbol,
  };
}

function listSettingKeys(definition: CalculatorDefinition): (keyof CalculatorSettings)[] {
  return [...definition.usedSettings, 'currencySymbol'];
}

/** Numbers are stored as numbers, so that they keep their meaning under another number format. */
export function createSavedInputs(
  definition: CalculatorDefinition,
  { fieldStates }: Evaluation,
  settings: CalculatorSettings,
): SavedInputs {
  const inputs: SavedInputs = {};
  for (const { key, value } of fieldStates) {
    if (Decimal.isDecimal(value)) inputs[key] = value.toNumber();
    else if (typeof value !== 'object') inputs[key] = value;
    else if (value) inputs[key] = [value.tradeCount, value.winCount, value.lossCount].join('/');
  }
  for (const key of listSettingKeys(definition)) {
    const value = settings[key];
    if (value !== null) inputs[SETTING_PREFIX + key] = value;
  }
  return inputs;
}

export function readSavedSettings(inputs: SavedInputs): CalculatorSettings {
  const readSetting = <Key extends keyof CalculatorSettings>(key: Key) => {
    const value = inputs[SETTING_PREFIX + key];
    return v.is(settingsSchema.entries[key], value)
      ? (value as Settings[Key])
      : DEFAULT_SETTINGS[key];
  };
  return getCalculatorSettings({
    ...DEFAULT_SETTINGS,
    accountSize: readSetting('accountSize'),
    defaultRiskPct: readSetting('defaultRiskPct'),
    commission: readSetting('commission'),
    contractMultiplier: readSetting('contractMultiplier'),
    currencySymbol: readSetting('currencySymbol'),
  });
}

function readSavedRecord(value: unknown): DraftValue {
  const [tradeCount = 0, winCount = 0, lossCount = 0] = String(value).split('/').map(Number);
  return winCount + lossCount > 0 ? { tradeCount, winCount, lossCount, rMultiples: [] } : null;
}

/** A value that equals its prefill is left untouched, so "Use current settings" updates it too. */
export function readSavedDraft(definition: CalculatorDefinition, inputs: SavedInputs): DraftValues {
  const settings = readSavedSettings(inputs);
  const getNumber = (key: string) => {
    const value = inputs[key];
    return typeof value === 'number' ? new Decimal(value) : null;
  };
  const readValue = (key: string, field: Field): DraftValue => {
    const value = inputs[key] ?? null;
    if (field.kind === 'record') return readSavedRecord(value);
    const isPrefilled =
      field.kind === 'number' && field.getPrefill?.(settings, getNumber) === value;
    return isPrefilled ? undefined : value;
  };
  return Object.fromEntries(
    Object.entries(definition.fields).map(([key, field]) => [key, readValue(key, field)]),
  );
}

export function evaluateSavedInputs(
  definition: CalculatorDefinition,
  inputs: SavedInputs,
  separators: Separators,
): Evaluation {
  const settings = readSavedSettings(inputs);
  const format = { ...separators, currencySymbol: settings.currencySymbol };
  return evaluateCalculator(definition, readSavedDraft(definition, inputs), {
    settings,
    format,
    riskLimit: null,
  });
}

export function formatHeadline({ results: [headline] }: Evaluation): string {
  return headline ? `${headline.label} ${headline.text}` : '';
}

export function haveUsedSettingsChanged(
  definition: CalculatorDefinition,
  saved: CalculatorSettings,
  current: CalculatorSettings,
): boolean {
  return listSettingKeys(definition).some((key) => saved[key] !== current[key]);
}
