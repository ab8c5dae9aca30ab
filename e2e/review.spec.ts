import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { BASE_TRADE, buildPlan, createCloseCommand, MARK_OPEN } from '../test/support/plans';
import { expect, test } from './support/fixtures';

const SETTINGS = { ...DEFAULT_SETTINGS, accountSize: 25000, defaultRiskPct: 1 };

function closeTrades(
  exitPrices,
  { idPrefix = 'long', trade = BASE_TRADE, currencySymbol = '' } = {},
) {
  return exitPrices.map((price, index) =>
    buildPlan(trade, [MARK_OPEN, createCloseCommand(price)], {
      id: `${idPrefix}-${index}`,
      currencySymbol,
    }),
  );
}

// Two wins of 3R and three losses of 1R.
const LONG_TRADES = closeTrades([56, 48, 48, 56, 48]);
const LOSING_SHORT = closeTrades([55], {
  idPrefix: 'short',
  trade: { ...BASE_TRADE, ticker: 'ABC', direction: 'short', stop: 52 },
});

test('closed trades lead through a filtered Review and Kelly to a new plan', async ({ app }) => {
  await app.openWithRecords('/plans', {
    settings: SETTINGS,
    plans: [...LONG_TRADES, ...LOSING_SHORT],
  });
  await app.pressButtons('Review', 'Direction');
  await app.selectOption('Long');
  await app.expectResults({ 'Net P/L': '+600.00', 'Win rate': '40.00%', 'Average R': '+0.60R' });

  await app.pressRow('Size from this record');
  await app.expectText('From 5 closed trades, in R');
  await app.fillFields({ 'Entry price': 50, 'Stop price': 48 });
  await app.expectResults({ 'Full Kelly': '20.0%', 'Cautious Kelly': 'No edge', Shares: '625' });

  await app.pressButtons('Make trade plan');
  await app.expectResults({ 'Planned risk': '1,250.00' });
});

test('Use my record fills Expectancy in money', async ({ app }) => {
  await app.openWithRecords('/calculators/expectancy', { plans: LONG_TRADES });
  await app.pressButtons('Use my record');
  await app.expectFields({ 'Win rate': 40, 'Average win': 600, 'Average loss': 200 });
});

test('the simulation draws from the record until a figure is retyped', async ({ app, page }) => {
  await app.openWithRecords('/calculators/kelly', { settings: SETTINGS, plans: LONG_TRADES });
  await app.pressButtons('Use my record', 'The next 100 trades');
  await expect(
    page.getByRole('row', { name: 'Risk a trade 20.00% 10.00% 5.00% 1.00%' }),
  ).toBeVisible();
  await app.expectText('5,000 paths drawn from your 5 R-multiples');
  await app.fillFields({ 'Win rate': 45 });
  await app.expectText('5,000 paths drawn from the win rate and averages above');
});

test('a discipline row opens its trades', async ({ app }) => {
  await app.openWithRecords('/review', { plans: [...LONG_TRADES, ...LOSING_SHORT] });
  await app.pressRow('1 stop overrun');
  await app.getPlanCards().click();
  await app.expectText('Exited 3.00 beyond the stop');
});

test('each currency is reviewed separately', async ({ app }) => {
  const plans = [...LONG_TRADES, ...closeTrades([51], { idPrefix: 'euro', currencySymbol: '€' })];
  await app.openWithRecords('/review', { settings: { ...SETTINGS, currencySymbol: '$' }, plans });
  await app.expectResults({ 'Net P/L': '+$600.00' });
  await app.pressRow('Currency');
  await app.selectOption('€');
  await app.expectResults({ 'Net P/L': '+€100.00' });
});

test('Review without trades points to the plans', async ({ app, page }) => {
  await page.goto('/review');
  await app.pressButtons('Go to trade plans');
  await expect(page).toHaveURL('/plans');
});

for (const [name, exitPrices, winRate] of [
  ['one scratch', [50], '—'],
  ['only wins', [52, 54], '100.00%'],
  ['only losses', [48, 47], '0.00%'],
]) {
  test(`Review of ${name} has defined figures and charts`, async ({ app, page }) => {
    await app.openWithRecords('/review', { plans: closeTrades(exitPrices) });
    await app.expectResults({ 'Win rate': winRate });
    await expect(page.getByRole('img', { name: /^Histogram/ })).toContainText('2R');
    expect(await page.getByRole('main').innerHTML()).not.toMatch(/NaN|Infinity/);
  });
}
