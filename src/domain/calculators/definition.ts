// The contract between a calculator's file and the one screen that renders them all.
import type { Figure } from '../figure';
import type { Decimal } from '../numbers/decimal';
import type { NumberFormat } from '../numbers/numberFormat';
import type { PlanProposal } from '../plans/planProposal';
import type { PriceLevel } from '../priceLevels';
import type { Visualization } from './visualization';
import type { CalculatorSettings, Fields, Inputs, PartialInputs } from './fields';

export const CALCULATOR_GROUPS = ['Position Sizing', 'Option Trading', 'Efficiency'] as const;

type CalculatorIconName =
  | 'activity'
  | 'banknote'
  | 'chart-pie'
  | 'dices'
  | 'hash'
  | 'layers'
  | 'percent'
  | 'receipt'
  | 'scale'
  | 'shield'
  | 'sigma'
  | 'sprout'
  | 'trending-up'
  | 'umbrella';

export interface CalculatorContext {
  format: NumberFormat;
  settings: CalculatorSettings;
  /** Null unless Max open risk % is set. `openRisk` is in the currency of `format`. */
  riskLimit: { maxOpenRiskPct: number; openRisk: Decimal } | null;
}

export interface Outcome {
  /** The headline comes first. */
  results: Figure[];
  warnings?: string[];
  /** Explanations that are not warnings. */
  notes?: string[];
  levels?: PriceLevel[];
  visualization?: Visualization;
  /** Absent when these inputs do not make a trade. */
  proposal?: PlanProposal;
}

export interface CalculatorDefinition<F extends Fields = Fields, Id extends string = string> {
  /** Appears in links and stored records, so a released id never changes; nor does a field key. */
  id: Id;
  title: string;
  summary: string;
  group: (typeof CALCULATOR_GROUPS)[number];
  icon: CalculatorIconName;
  /** Further words that search matches. */
  keywords: string;
  /** In screen order. */
  fields: F;
  /** The settings that a saved calculation keeps, besides the currency symbol. */
  usedSettings: (keyof CalculatorSettings)[];
  /** The results that are listed, as "—", until the inputs are valid. */
  resultLabels: string[];
  makesPlan: boolean;
  footnote: string;
  help: { formula: string; reading: string; limits: string };
  /** Returns messages for cross-field errors, by field key. Runs on unfinished forms too. */
  check?(inputs: PartialInputs<F>): { [Key in keyof F]?: string | null | false };
  /** Returns null if the optional fields leave nothing to calculate. */
  calculate(inputs: Inputs<F>, context: CalculatorContext): Outcome | null;
}

/** Checks `definition` against its own fields, then erases their types for the shared list. */
export function defineCalculator<F extends Fields, Id extends string>(
  definition: CalculatorDefinition<F, Id>,
): CalculatorDefinition<Fields, Id> {
  return definition as unknown as CalculatorDefinition<Fields, Id>;
}
