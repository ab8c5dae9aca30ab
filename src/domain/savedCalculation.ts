// A named copy of a calculator's inputs.
import * as v from 'valibot';

import { CALCULATORS, findCalculator } from './calculators/calculatorList';
import { createTextSchema, idSchema, timestampSchema } from './recordSchemas';

const MAX_INPUT_COUNT = 64;
const shortTextSchema = v.pipe(v.string(), v.maxLength(400));

const calculationShapeSchema = v.object({
  id: idSchema,
  name: createTextSchema('name'),
  calculator: v.picklist(CALCULATORS.map((calculator) => calculator.id)),
  /** Field values by field key, and the settings that the formula used, by setting name. */
  inputs: v.pipe(
    v.record(idSchema, v.union([v.pipe(v.number(), v.finite()), shortTextSchema])),
    v.maxEntries(MAX_INPUT_COUNT),
  ),
  headline: shortTextSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type SavedCalculation = v.InferOutput<typeof calculationShapeSchema>;

/** An unknown choice, such as a misspelt direction, would otherwise reopen as the default. */
function doInputsFitFields({ calculator, inputs }: SavedCalculation): boolean {
  return Object.entries(findCalculator(calculator)?.fields ?? {}).every(([key, field]) => {
    const input = inputs[key];
    if (input === undefined) return true;
    if (field.kind === 'choice') return field.options.some(({ value }) => value === input);
    return (
      typeof input === (field.kind === 'number' || field.kind === 'row-count' ? 'number' : 'string')
    );
  });
}

export const savedCalculationSchema = v.pipe(calculationShapeSchema, v.check(doInputsFitFields));
