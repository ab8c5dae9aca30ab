// A named copy of a calculator's inputs.
import * as v from 'valibot';

import { CALCULATORS } from './calculators/calculatorList';
import { createTextSchema, idSchema, timestampSchema } from './recordSchemas';

const MAX_INPUT_COUNT = 64;
const shortTextSchema = v.pipe(v.string(), v.maxLength(400));

export const savedCalculationSchema = v.object({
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

export type SavedCalculation = v.InferOutput<typeof savedCalculationSchema>;
