import { calculateExposures } from '../../../src/domain/plans/exposure';
import {
  BASE_TRADE,
  buildPlan,
  COVERED_CALL,
  createExitCommand,
  LONG_CALL,
  MARK_OPEN,
} from '../../support/plans';

/** Converts the decimals to strings. */
function getExposures(plans, currentSymbol = '') {
  return JSON.parse(JSON.stringify(calculateExposures(plans, currentSymbol)));
}

test('a stop in profit does not offset the risk of another trade', () => {
  const plans = [
    buildPlan(BASE_TRADE, [MARK_OPEN]),
    buildPlan(BASE_TRADE, [MARK_OPEN, { type: 'setStop', stop: 51 }]),
  ];
  expect(getExposures(plans)).toMatchObject([{ risk: '200', capital: '10000' }]);
});

test('a long call risks its remaining cost', () => {
  const plan = buildPlan({ ...LONG_CALL, contracts: 3 }, [MARK_OPEN, createExitCommand(100, 5)]);
  expect(getExposures([plan])).toMatchObject([{ risk: '600' }]);
});

test('plans with no stop and covered calls are listed with their capital, outside the risk', () => {
  const plans = [buildPlan({ ...BASE_TRADE, stop: null }), buildPlan(COVERED_CALL)];
  expect(getExposures(plans)).toMatchObject([
    {
      risk: '0',
      capital: '9800',
      withoutStop: { planCount: 1, capital: '5000' },
      coveredCalls: { planCount: 1, capital: '4800' },
    },
  ]);
});

test('currencies are totalled separately, and a plan without one takes the current one', () => {
  const plans = ['$', '€', ''].map((currencySymbol) =>
    buildPlan(BASE_TRADE, [], { currencySymbol }),
  );
  expect(getExposures(plans, '$')).toMatchObject([
    { currencySymbol: '$', risk: '400' },
    { currencySymbol: '€', risk: '200' },
  ]);
});
