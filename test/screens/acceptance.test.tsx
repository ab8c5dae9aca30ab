// The twelve acceptance checks of the specification.
import { screen } from '@testing-library/react-native';

import { createMemorySecretStore } from '../standIns/memorySecretStore';
import { createStandInPriceSource } from '../standIns/standInPriceSource';
import { CALCULATOR_CHECKS, COMPOUNDING_INPUTS } from '../support/calculatorChecks';
import {
  expectResults,
  fillFields,
  launchApp,
  launchWithNewPlan,
  pressControl,
} from '../support/renderApp';

test('check 1: Saved is empty on a fresh install', async () => {
  await launchApp();
  await pressControl('Saved', 'tab');
  expect(await screen.findByText('No saved calculations yet.')).toBeOnTheScreen();
  expect(screen.queryByTestId('saved-calculation')).toBeNull();
});

test.each(CALCULATOR_CHECKS)('check $number: $title', async ({ title, inputs, expected }) => {
  await launchApp();
  await pressControl(title);
  fillFields(inputs);
  expectResults(expected);
});

test('check 8: a long with its stop above the entry has an error and no result', async () => {
  await launchApp('calculators/fixed-dollar-risk');
  fillFields({ 'Risk amount': 200, 'Entry price': 50, 'Stop price': 52 });
  expect(await screen.findByText('Stop must be below entry for a long.')).toBeOnTheScreen();
  expectResults({ Shares: '—', 'Position cost': '—' });
});

test('check 9: a sizer result becomes a closed trade', async () => {
  await launchWithNewPlan();
  await pressControl('Mark open');
  await pressControl('Close trade');
  fillFields({ 'Exit price': 54, Fees: 2 });
  await pressControl('Confirm');
  expectResults({ 'Realised P/L': '+398.00', 'R-multiple': '+1.99R' });

  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Trade plans', 'tab');
  await pressControl('Closed', 'tab');
  expect(await screen.findByTestId('plan-card')).toHaveTextContent(/XYZ.*\+398\.00.*\+1\.99R/);
});

test('check 10: an offline fetch leaves manual entry working', async () => {
  const services = {
    secretStore: createMemorySecretStore('test-key'),
    priceSource: createStandInPriceSource('offline'),
  };
  await launchApp('calculators/fixed-dollar-risk', services);
  fillFields({ Ticker: 'AAPL', 'Risk amount': 200 });
  await pressControl('Fetch price');
  expect(await screen.findByText('Offline: enter price manually.')).toBeOnTheScreen();
  fillFields({ 'Entry price': 50, 'Stop price': 48 });
  expectResults({ Shares: '100' });
});

test('check 11: a saved calculation survives a relaunch', async () => {
  const services = await launchApp('calculators/compounding');
  fillFields(COMPOUNDING_INPUTS);
  await pressControl('Save');
  fillFields({ Name: 'Ten years' });
  await pressControl('Save');
  screen.unmount();

  await launchApp('saved', services);
  await pressControl('Ten years');
  for (const [label, text] of Object.entries(COMPOUNDING_INPUTS)) {
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  }
  expectResults({ 'Final balance': '17,509.45' });
});

test('check 12: a deleted plan disappears from every tab', async () => {
  await launchWithNewPlan();
  await pressControl('Delete');
  await pressControl('Delete');
  await pressControl('Back');
  await pressControl('Trade plans', 'tab');
  for (const status of ['Planned', 'Open', 'Closed']) {
    await pressControl(status, 'tab');
    expect(screen.getByText(`No ${status.toLowerCase()} trades`)).toBeOnTheScreen();
  }
});
