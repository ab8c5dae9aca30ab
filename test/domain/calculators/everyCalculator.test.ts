// Properties that hold for every calculator in the list.
import fc from 'fast-check';
import * as v from 'valibot';

import { CALCULATORS } from '../../../src/domain/calculators/calculatorList';
import { evaluateCalculator } from '../../../src/domain/calculators/evaluate';
import { createSavedInputs } from '../../../src/domain/calculators/savedInputs';
import { Decimal } from '../../../src/domain/numbers/decimal';
import { tradePlanSchema } from '../../../src/domain/plans/tradePlan';
import { savedCalculationSchema } from '../../../src/domain/savedCalculation';
import fixture from '../../fixtures/backup-format-1.json';
import { createContext, reopenCalculation, runCalculator } from '../../support/calculators';
import { createNumberFormat } from '../../support/numberFormats';
import { buildPlan } from '../../support/plans';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

const NUMBERS = [0, 1e-8, 0.5, 1, 2, 48, 50, 56.125, 99.99999999, 100, 25000, 1e12];
const CONTEXT = createContext({
  settings: { accountSize: 25000, defaultRiskPct: 1, commission: 5, contractMultiplier: 10 },
});

function createFieldArbitrary(field) {
  if (field.kind === 'choice') return fc.constantFrom(...field.options.map(({ value }) => value));
  if (field.kind !== 'number') return fc.constant(undefined);
  return fc.constantFrom(
    undefined,
    null,
    ...NUMBERS.filter((value) => field.rule.isInRange(new Decimal(value))),
  );
}

function sampleValidEvaluations(calculator) {
  const fieldArbitraries = Object.entries(calculator.fields).map(([key, field]) => [
    key,
    createFieldArbitrary(field),
  ]);
  const evaluations = fc
    .record(Object.fromEntries(fieldArbitraries))
    .map((draft) => evaluateCalculator(calculator, draft, CONTEXT))
    .filter(({ outcome }) => outcome !== null);
  return fc.sample(evaluations, { ...PROPERTY_OPTIONS, numRuns: 100 });
}

describe.each(CALCULATORS)('$title', (calculator) => {
  const evaluations = sampleValidEvaluations(calculator);

  test('never shows NaN, Infinity or a negative zero', () => {
    const texts = evaluations.flatMap(({ results }) => results.map(({ text }) => text));
    expect(texts.filter((text) => /NaN|Infinity|−0\.0+(?!\d)/.test(text))).toEqual([]);
  });

  test('saves inputs that the record schema accepts', () => {
    const savedInputs = evaluations.map((evaluation) =>
      createSavedInputs(calculator, evaluation, CONTEXT.settings),
    );
    expect(
      savedInputs.filter(
        (inputs) =>
          !v.is(savedCalculationSchema, {
            ...fixture.calculations[0],
            calculator: calculator.id,
            inputs,
          }),
      ),
    ).toEqual([]);
  });

  test('gives the same answer from the saved inputs alone', () => {
    for (const evaluation of evaluations) {
      const inputs = JSON.parse(
        JSON.stringify(createSavedInputs(calculator, evaluation, CONTEXT.settings)),
      );
      expect(reopenCalculation({ calculator: calculator.id, inputs })).toEqual(evaluation);
    }
  });

  test('proposes only plans that the record schema accepts', () => {
    const plans = evaluations.flatMap(({ outcome }) =>
      outcome.proposal ? buildPlan(outcome.proposal) : [],
    );
    expect(plans.length > 0).toBe(calculator.makesPlan);
    expect(plans.filter((plan) => !v.is(tradePlanSchema, plan))).toEqual([]);
  });
});

test('a typed value keeps its meaning when the number format changes', () => {
  const entry = { text: '1,250', format: createNumberFormat('en-US') };
  const { results } = runCalculator('fixed-shares', { shares: 2, entry }, { locale: 'de-DE' });
  expect(results['Position cost']).toBe('2.500,00');
});
