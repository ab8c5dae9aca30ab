// Compounding: the future value of a balance with regular contributions.
import { getSignTone } from '../../figure';
import { ZERO } from '../../numbers/decimal';
import { formatMoney } from '../../numbers/formatNumber';
import { NON_NEGATIVE_MONEY, PERCENTAGE, type NumberRule } from '../../numbers/numberRules';
import { defineCalculator } from '../definition';
import { defineNumberField, makeOptional, type ChoiceField } from '../fields';
import { calculateFinalBalance, calculateTotalContributed, countPeriods } from './compoundGrowth';

const PERIODS = {
  yearly: { periodsPerYear: 1, periodName: 'Year' },
  quarterly: { periodsPerYear: 4, periodName: 'Quarter' },
  monthly: { periodsPerYear: 12, periodName: 'Month' },
  weekly: { periodsPerYear: 52, periodName: 'Week' },
  daily: { periodsPerYear: 365, periodName: 'Day' },
};

const FREQUENCY: ChoiceField<keyof typeof PERIODS> = {
  kind: 'choice',
  label: 'Period',
  options: [
    { value: 'yearly', label: 'Yearly' },
    { value: 'quarterly', label: 'Quarterly' },
    { value: 'monthly', label: 'Monthly' },
    { value: 'weekly', label: 'Weekly' },
    { value: 'daily', label: 'Daily' },
  ],
  defaultValue: 'monthly',
};

const YEAR_COUNT: NumberRule = {
  unit: 'factor',
  isInRange: (value) => value.gt(0) && value.lte(100),
  rangeMessage: 'Must be above 0 and at most 100.',
};

export const compounding = defineCalculator({
  id: 'compounding',
  title: 'Compounding',
  summary: 'How money grows over time',
  group: 'Efficiency',
  icon: 'sprout',
  keywords: 'compound interest growth future value savings',
  fields: {
    startingBalance: defineNumberField('Starting balance', NON_NEGATIVE_MONEY),
    annualReturn: defineNumberField('Annual return', PERCENTAGE),
    years: defineNumberField('Years', YEAR_COUNT),
    contribution: makeOptional(
      defineNumberField('Contribution', NON_NEGATIVE_MONEY, { hint: 'At the end of each period' }),
    ),
    frequency: FREQUENCY,
  },
  usedSettings: [],
  resultLabels: ['Final balance', 'Total contributed', 'Growth'],
  makesPlan: false,
  footnote: 'Total contributed includes the starting balance. Growth is before tax and inflation.',
  help: {
    formula:
      'FV = P × g + contribution × (g − 1) ÷ (r ÷ n)\ng = (1 + r ÷ n)^(n × years)\nP = starting balance, r = annual return, n = periods a year',
    reading:
      'Each period earns its share of the annual return, and then the contribution is added. Growth is the part of the final balance that you did not pay in.',
    limits:
      'Real returns are uneven, and uneven returns compound to less than their average suggests.',
  },
  calculate({ frequency, contribution, ...inputs }, { format }) {
    const terms = { ...inputs, ...PERIODS[frequency], contribution: contribution ?? ZERO };
    const finalBalance = calculateFinalBalance(terms);
    const totalContributed = calculateTotalContributed(terms, countPeriods(terms));
    const growth = finalBalance.minus(totalContributed);
    return {
      results: [
        { label: 'Final balance', text: formatMoney(finalBalance, format) },
        { label: 'Total contributed', text: formatMoney(totalContributed, format) },
        { label: 'Growth', text: formatMoney(growth, format), tone: getSignTone(growth) },
      ],
      visualization: { kind: 'growth', terms },
    };
  },
});
