// Kelly Criterion: the share of the account to risk, from a win rate and a payoff ratio.
import { formatInput, formatMoney, NO_VALUE } from '../../numbers/formatNumber';
import { POSITIVE_MONEY, type NumberRule } from '../../numbers/numberRules';
import {
  ACCOUNT_SIZE,
  checkTradeLevels,
  DIRECTION,
  ENTRY_PRICE,
  STOP_PRICE,
  TARGET_PRICE,
  TICKER,
} from '../commonFields';
import { defineCalculator, type Outcome } from '../definition';
import { defineNumberField, makeOptional, type ChoiceField, type NumberField } from '../fields';
import {
  applyKellyFraction,
  checkAgainstDefaultRisk,
  createOutcomeModel,
  describeCautiousKelly,
  describeKellyPercent,
  getLossDivisor,
  KELLY_FRACTIONS,
  KELLY_SCALES,
  listRiskStrategies,
} from './kellyEdge';
import { RISK_SIZER_DEFAULTS, sizeByRisk } from './sizePosition';

const EXCLUSIVE_PERCENTAGE: NumberRule = {
  unit: 'percent',
  isInRange: (value) => value.gt(0) && value.lt(100),
  rangeMessage: 'Must be above 0 and below 100.',
};

const AVERAGE_OPTIONS: Pick<NumberField, 'clearsKey' | 'getSuffix'> = {
  clearsKey: 'record',
  getSuffix: (settings, draft) => (draft.record ? 'R' : settings.currencySymbol),
};

const FRACTION: ChoiceField<keyof typeof KELLY_SCALES> = {
  kind: 'choice',
  label: 'Kelly fraction to size with',
  options: KELLY_FRACTIONS,
  defaultValue: 'quarter',
};

export const kelly = defineCalculator({
  ...RISK_SIZER_DEFAULTS,
  id: 'kelly',
  title: 'Kelly Criterion',
  summary: 'Size from your track record',
  icon: 'sigma',
  keywords: 'edge win rate optimal simulation monte carlo drawdown',
  fields: {
    record: { kind: 'record', unit: 'r' },
    winRate: defineNumberField('Win rate', EXCLUSIVE_PERCENTAGE, { clearsKey: 'record' }),
    averageWin: defineNumberField('Average win', POSITIVE_MONEY, AVERAGE_OPTIONS),
    averageLoss: defineNumberField('Average loss', POSITIVE_MONEY, AVERAGE_OPTIONS),
    accountSize: makeOptional(ACCOUNT_SIZE),
    fraction: FRACTION,
    ticker: TICKER,
    direction: DIRECTION,
    entry: makeOptional(ENTRY_PRICE),
    stop: makeOptional(STOP_PRICE),
    target: makeOptional(TARGET_PRICE),
  },
  resultLabels: ['Full Kelly', 'Half Kelly', 'Quarter Kelly'],
  footnote:
    'Each fraction is the share of the account to risk at the stop, not to invest. It assumes that future trades resemble past ones.',
  help: {
    formula: 'f = W − (1 − W) ÷ R\nW = win rate\nR = average win ÷ average loss',
    reading:
      'Full Kelly grows an account fastest in the long run, with drawdowns that few traders can bear. Half keeps about three quarters of that growth; quarter is calmer still.',
    limits:
      'It cannot tell luck from skill. A win rate that is a few points too high gives a size that loses money, so trust it only over many trades.',
  },
  check: checkTradeLevels,
  calculate(inputs, context) {
    const { record, fraction, accountSize, entry, stop } = inputs;
    const { format, settings } = context;
    const fullPercent = applyKellyFraction(inputs, 100);
    const results = KELLY_FRACTIONS.map(({ value, label }) =>
      fullPercent.gt(0) || value === 'full'
        ? describeKellyPercent(`${label} Kelly`, fullPercent.times(KELLY_SCALES[value]), format)
        : { label: `${label} Kelly`, text: NO_VALUE },
    );
    if (fullPercent.lte(0)) return { results, warnings: ['No edge: do not size.'] };
    if (record) results.push(describeCautiousKelly(inputs, record, format));

    const strategies = listRiskStrategies(inputs, settings.defaultRiskPct, format);
    const visualization: Outcome['visualization'] = {
      kind: 'simulation',
      terms: {
        model: createOutcomeModel(inputs),
        strategies,
        accountSize,
        selectedIndex: KELLY_FRACTIONS.findIndex(({ value }) => value === fraction),
      },
    };
    const warnings = checkAgainstDefaultRisk(inputs, KELLY_SCALES[fraction], context);
    if (!accountSize || !entry || !stop) {
      return {
        results,
        visualization,
        warnings,
        notes: ['Add the account size, entry and stop to get a number of shares.'],
      };
    }

    const lossDivisor = getLossDivisor(inputs);
    const riskAmount = applyKellyFraction(
      inputs,
      accountSize.times(KELLY_SCALES[fraction]),
      lossDivisor,
    );
    const riskResult = { label: 'Risk amount', text: formatMoney(riskAmount, format) };
    const sized = sizeByRisk({ ...inputs, entry, stop }, riskAmount, [riskResult], context);
    const divisorText = formatInput(lossDivisor, format);
    const notes = lossDivisor.gt(1)
      ? [
          `Your losses average ${divisorText}R, more than your stops planned, so Shares is divided by ${divisorText}.`,
        ]
      : [];
    return {
      ...sized,
      results: [...results, ...sized.results],
      warnings: [...warnings, ...(sized.warnings ?? [])],
      visualization,
      notes,
    };
  },
});
