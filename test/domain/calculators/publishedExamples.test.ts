// Worked examples published by others, at the precision that the app displays.
import { runCalculator } from '../../support/calculators';

test.each([
  // https://aifinhub.io/examples/kelly-sizer-examples/
  [
    'kelly',
    { winRate: 55, averageWin: 1, averageLoss: 1 },
    { 'Full Kelly': '10.0%', 'Half Kelly': '5.0%', 'Quarter Kelly': '2.5%' },
  ],
  [
    'kelly',
    { winRate: 60, averageWin: 1, averageLoss: 1 },
    { 'Full Kelly': '20.0%', 'Half Kelly': '10.0%', 'Quarter Kelly': '5.0%' },
  ],
  // https://deltax.trade/academy/lesson/the-kelly-criterion
  ['kelly', { winRate: 40, averageWin: 2, averageLoss: 1 }, { 'Full Kelly': '10.0%' }],
  // http://www.cboe.com/Strategies/EquityOptions/CoveredCalls/Part4.aspx
  [
    'covered-call',
    { stockPrice: 41.75, strike: 45, premium: 1.25 },
    { 'Max profit': '450.00', 'Net cost': '4,050.00', Return: '+11.11%' },
  ],
  // github.com/rgaveiga/optionlab at af85d9c, tests/test_core.py
  [
    'covered-call',
    { stockPrice: 168.99, strike: 185, premium: 4.1 },
    { 'Max profit': '2,011.00', 'Net cost': '16,489.00' },
  ],
  // http://www.cboe.com/strategies/beginner/equity/buying-calls-strategy/part3
  [
    'long-call',
    { strike: 45, premium: 3.25, target: 51 },
    { 'Break-even': '48.25', Cost: '325.00', 'P/L at target': '+275.00', Return: '+84.62%' },
  ],
  // github.com/numpy/numpy-financial at f47e8af, TestFv and the fv docstring
  [
    'compounding',
    { startingBalance: 0, contribution: 2000, annualReturn: 7.5, frequency: 'yearly', years: 20 },
    { 'Final balance': '86,609.36' },
  ],
  [
    'compounding',
    { startingBalance: 0, contribution: 100, annualReturn: 0, frequency: 'yearly', years: 5 },
    { 'Final balance': '500.00' },
  ],
  [
    'compounding',
    { startingBalance: 100, contribution: 100, annualReturn: 7, frequency: 'monthly', years: 10 },
    { 'Final balance': '17,509.45' },
  ],
  // https://www.forecastingstocks.com/education/risk-management/expectancy
  ['expectancy', { winRate: 40, averageWin: 100, averageLoss: 300 }, { Expectancy: '−140.00' }],
  // https://traderworkstation.com/blog/atr-position-sizing-a-simple-stress-lowering-risk-framework (0.5% of 25,000)
  ['atr-stop', { riskAmount: 125, entry: 50, atr: 1.2, atrMultiplier: 1.5 }, { Shares: '69' }],
  // https://www.stockchartsai.app/blog/atr-position-sizing-risk-based-method (1% of 50,000)
  ['atr-stop', { riskAmount: 500, entry: 50, atr: 0.5, atrMultiplier: 2 }, { Shares: '500' }],
  // github.com/jesse-ai/jesse at 099f631, tests/test_utils.py
  [
    'portfolio-percentage',
    { accountSize: 10000, riskPercent: 1, entry: 100, stop: 80 },
    { Shares: '5' },
  ],
  // http://www.cboe.com/Strategies/EquityOptions/CoveredCombinations/part4.aspx (rounded there to 48.38)
  [
    'average-down',
    { lot1Shares: 100, lot1Price: 52, lot2Shares: 100, lot2Price: 44.75 },
    { 'New average': '48.375' },
  ],
])('%s matches the published answer for %j', (calculatorId, inputs, expected) => {
  expect(runCalculator(calculatorId, inputs).results).toMatchObject(expected);
});
