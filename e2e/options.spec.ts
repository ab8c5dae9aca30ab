import { expect, test } from './support/fixtures';

const LONG_CALL = { 'Stock price': 100, 'Strike price': 100, Premium: 3, 'Target price': 110 };
const COVERED_CALL = { 'Stock price': 50, 'Strike price': 55, Premium: 2 };
const MARKET = { 'Days to expiry': 30, 'Interest rate': 4, 'Dividend yield': 1 };

async function openBeforeExpiry(app, calculatorId, inputs, market = MARKET) {
  await app.openCalculator(calculatorId, inputs);
  await app.pressButtons('Before expiry');
  await app.fillFields(market);
}

test('the Long Call chart marks its prices and has a text summary', async ({ app, page }) => {
  await app.openCalculator('long-call', LONG_CALL);
  await expect(page.getByRole('img', { name: /rises without limit/ })).toContainText(
    'Break-even 103Target 110Strike 100Now 100',
  );
});

test('hovering over the chart reads a value', async ({ app, page }) => {
  await app.openCalculator('covered-call', COVERED_CALL);
  await page.getByTestId('chart-surface').hover({ position: { x: 300, y: 50 } });
  await expect(page.getByTestId('chart-reading')).toHaveText(/^At 5[5-9]\.\d\d: \+700\.00$/);
});

test('the Covered Call chart draws the stock alone', async ({ app }) => {
  await app.openCalculator('covered-call', COVERED_CALL);
  await app.expectText('Stock alone');
});

test('a covered call that cannot profit has no break-even on its chart', async ({ app, page }) => {
  await app.openCalculator('covered-call', { ...COVERED_CALL, 'Strike price': 45, Premium: 4 });
  await expect(page.getByRole('img', { name: /No price gives a profit/ })).not.toContainText(
    'Break-even',
  );
});

test('Long Call gives odds, Greeks, a curve for today and a table', async ({ app, page }) => {
  await openBeforeExpiry(app, 'long-call', LONG_CALL);
  await app.expectResults({
    'Implied volatility': '25.20%',
    'Chance of profit': '34.05%',
    Theta: '−5.19',
  });
  await expect(app.getText('Today')).toHaveCount(2);
  await expect(page.getByRole('row', { name: /^110\.00 .* \+700$/ })).toBeVisible();
});

test('Covered Call gives odds, Greeks and annualised returns', async ({ app }) => {
  await openBeforeExpiry(app, 'covered-call', COVERED_CALL);
  await app.expectResults({
    'Chance of profit': '55.27%',
    Delta: '+65.32',
    'Annualised return': '+177.43%',
  });
});

test('a premium that no volatility explains leaves the expiry results', async ({ app }) => {
  await openBeforeExpiry(app, 'long-call', { ...LONG_CALL, 'Stock price': 108 });
  await app.expectText('No volatility explains this premium');
  await app.expectResults({ 'P/L at target': '+700.00' });
});

test('a plan counts down to its expiry, and then asks to be closed or rolled', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(new Date(2027, 0, 8, 12));
  await openBeforeExpiry(app, 'covered-call', COVERED_CALL);
  await app.pressButtons('Make trade plan', 'Mark open');
  await app.expectText('30 days left');

  await page.clock.setFixedTime(new Date(2027, 1, 8, 12));
  await page.reload();
  await app.expectText('This call expired on 7 Feb 2027. Close or roll it.');
});

for (const [calculatorId, inputs, ending, expectedProfit] of [
  ['long-call', LONG_CALL, 'Expired worthless', '−300.00'],
  ['covered-call', COVERED_CALL, 'Assigned at the strike', '+700.00'],
]) {
  test(`a ${calculatorId} plan ends with "${ending}"`, async ({ app }) => {
    await app.makePlan(calculatorId, inputs);
    await app.pressButtons('Mark open', 'Close trade', ending, 'Confirm');
    await app.expectResults({ 'Realised P/L': expectedProfit });
  });
}
