// Acceptance checks 2 to 7, which run both under the phone presets and in the browser.

export const CALCULATOR_CHECKS = [
  {
    number: 2,
    title: 'Fixed Dollar Risk',
    inputs: { 'Risk amount': 200, 'Entry price': 50, 'Stop price': 48 },
    expected: { Shares: '100', 'Position cost': '5,000.00' },
  },
  {
    number: 3,
    title: 'Portfolio Percentage',
    inputs: { 'Account size': '25,000', 'Risk %': 2, 'Entry price': 20, 'Stop price': 19 },
    expected: { 'Risk amount': '500.00', Shares: '500' },
  },
  {
    number: 4,
    title: 'Kelly Criterion',
    inputs: { 'Win rate': 40, 'Average win': 300, 'Average loss': 100 },
    expected: { 'Full Kelly': '20.0%', 'Half Kelly': '10.0%' },
  },
  {
    number: 5,
    title: 'Long Call',
    inputs: { 'Strike price': 100, Premium: 3, Contracts: 1, 'Target price': 110 },
    expected: { Cost: '300.00', 'Break-even': '103.00', 'P/L at target': '+700.00' },
  },
  {
    number: 6,
    title: 'Covered Call',
    inputs: { 'Stock price': 50, 'Strike price': 55, Premium: 2, Contracts: 1 },
    expected: { 'Break-even': '48.00', 'Max profit': '700.00' },
  },
  {
    number: 7,
    title: 'Average Down',
    inputs: { 'Lot 1 shares': 100, 'Lot 1 price': 40, 'Lot 2 shares': 100, 'Lot 2 price': 30 },
    expected: { 'New average': '35.00' },
  },
];

export const COMPOUNDING_INPUTS = {
  'Starting balance': '100',
  'Annual return': '7',
  Years: '10',
  Contribution: '100',
};
