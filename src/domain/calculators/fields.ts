// The kinds of field that a calculator can declare, and the values that they hold.
import type { Decimal } from '../numbers/decimal';
import type { NumberFormat } from '../numbers/numberFormat';
import type { NumberRule } from '../numbers/numberRules';

/** The settings that formulas and prefilled values depend on. */
export interface CalculatorSettings {
  accountSize: number | null;
  defaultRiskPct: number | null;
  commission: number;
  contractMultiplier: number;
  currencySymbol: string;
}

export type QuotePart = 'price' | 'atr';

export interface NumberField<IsOptional extends boolean = boolean> {
  kind: 'number';
  label: string;
  rule: NumberRule;
  isOptional: IsOptional;
  hint?: string;
  /** Replaces the default unit text: the currency symbol or %. */
  getSuffix?: (settings: CalculatorSettings, draft: DraftValues) => string;
  /** The value until the user edits the field. */
  getPrefill?: (
    settings: CalculatorSettings,
    getNumber: (fieldKey: string) => Decimal | null,
  ) => number | null;
  /** The part of a fetched quote that fills this field. */
  quotePart?: QuotePart;
  /** The key of a field that an edit of this field clears. */
  clearsKey?: string;
  /** The title of the collapsible section that contains the field. */
  section?: string;
  /** The field exists only while the calculator's row count is above this index. */
  rowIndex?: number;
}

export interface ChoiceField<Value extends string = string> {
  kind: 'choice';
  label: string;
  options: readonly { value: Value; label: string }[];
  defaultValue: Value;
}

export interface TickerField {
  kind: 'ticker';
}

export type RecordUnit = 'money' | 'r';

/** "Use my record": fills other fields from closed trades, and remembers the sample. */
interface RecordField {
  kind: 'record';
  unit: RecordUnit;
}

export interface RowCountField {
  kind: 'row-count';
  rowName: string;
  min: number;
  max: number;
}

export type Field = NumberField | ChoiceField | TickerField | RecordField | RowCountField;
export type Fields = Record<string, Field>;

/** Keeps the format in which `text` was typed, so that its value survives a change of format. */
interface TypedNumber {
  text: string;
  format: NumberFormat;
}

/** Keeps its source and age, so that they follow the value from one sizer to the next. */
interface FetchedNumber {
  fetchedValue: number;
  sourceLabel: string;
}

export interface TradingRecord {
  tradeCount: number;
  winCount: number;
  lossCount: number;
  /** Empty for a record in money, and for one that was saved and reopened. */
  rMultiples: number[];
  /** Set for a record in money. */
  currencySymbol?: string;
}

/** Null is a blank field; undefined is an untouched field, which shows its prefill. */
export type DraftValue =
  number | string | TypedNumber | FetchedNumber | TradingRecord | null | undefined;
export type DraftValues = Record<string, DraftValue>;

type ValueOf<F extends Field> =
  F extends NumberField<false>
    ? Decimal
    : F extends ChoiceField<infer Value>
      ? Value
      : {
          number: Decimal | null;
          choice: never;
          ticker: string;
          record: TradingRecord | null;
          'row-count': number;
        }[F['kind']];

/** The values of a form in which every required field is valid. */
export type Inputs<F extends Fields> = { [Key in keyof F]: ValueOf<F[Key]> };

/** The values of a form that may be unfinished: a blank or invalid number is null. */
export type PartialInputs<F extends Fields> = {
  [Key in keyof F]: F[Key] extends NumberField ? Decimal | null : ValueOf<F[Key]>;
};

type NumberFieldOptions = Omit<NumberField, 'kind' | 'label' | 'rule' | 'isOptional'>;

export function defineNumberField(
  label: string,
  rule: NumberRule,
  options?: NumberFieldOptions,
): NumberField<false> {
  return { kind: 'number', label, rule, isOptional: false, ...options };
}

export function getDraftRecord(value: DraftValue): TradingRecord | null {
  return typeof value === 'object' && value !== null && 'winCount' in value ? value : null;
}

export function getSourceLabel(value: DraftValue): string | undefined {
  return typeof value === 'object' && value !== null && 'sourceLabel' in value
    ? value.sourceLabel
    : undefined;
}

export function makeOptional(field: NumberField): NumberField<true> {
  return { ...field, isOptional: true };
}
