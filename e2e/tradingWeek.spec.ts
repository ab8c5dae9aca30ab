import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 360, height: 640 }, hasTouch: true });

// Ticker, entry and stop. Each risks 250, which is 1% of the account.
const CANDIDATES = [
  ['AAA', 50, 48],
  ['BBB', 20, 19],
  ['CCC', 100, 95],
  ['DDD', 10, 9.5],
  ['EEE', 80, 77.5],
];

test('a new user gets through a trading week', async ({ app, page }) => {
  await test.step('set up', async () => {
    await page.goto('/');
    await app.selectTab('Settings');
    await app.fillFields({ 'Account size': '25,000', 'Default risk %': 1, 'Currency symbol': '$' });
    await app.selectTab('Calculators');
  });

  await test.step('size five candidates', async () => {
    await app.pressRow('Portfolio Percentage');
    for (const [ticker, entry, stop] of CANDIDATES) {
      await app.fillFields({ Ticker: ticker, 'Entry price': entry, 'Stop price': stop });
      await app.pressButtons('Make trade plan', 'Back');
    }
    await app.pressButtons('Back');
    await app.selectTab('Trade plans');
    await app.expectResults({ 'Planned risk': '$1,250.00', 'Capital needed': '$29,250.00' });
  });

  await test.step('open three', async () => {
    for (const ticker of ['EEE', 'DDD', 'CCC']) {
      await app.selectTab('Planned');
      await app.pressRow(ticker);
      await app.pressButtons('Mark open', 'Back');
    }
    await app.expectResults({ 'Open risk': '$750.00' });
  });

  await test.step('move a stop to the entry', async () => {
    await app.pressRow('DDD');
    await app.fillFields({ 'Stop price': 10 });
    await app.pressButtons('Back');
    await app.expectResults({ 'Open risk': '$500.00' });
  });

  await test.step('scale out', async () => {
    await app.pressRow('CCC');
    await app.confirmDialog('Partial exit', { 'Exit price': 105, Shares: 25 });
    await app.confirmDialog('Close trade', { 'Exit price': 115 });
    await app.expectResults({ 'Realised P/L': '+$500.00', 'R-multiple': '+2.00R' });
    await app.pressButtons('Back');
  });

  await test.step('roll a covered call', async () => {
    await app.selectTab('Calculators');
    await app.pressRow('Covered Call');
    await app.fillFields({ Ticker: 'FFF', 'Stock price': 50, 'Strike price': 55, Premium: 2 });
    await app.pressButtons('Make trade plan', 'Mark open');
    await app.confirmDialog('Roll call', {
      'Buyback price': 5.3,
      'New strike': 60,
      'New premium': 3.1,
    });
    await app.expectResults({ 'Break-even': '$50.20' });
    await app.pressButtons('Back', 'Back');
  });

  await test.step('review', async () => {
    await app.selectTab('Trade plans');
    await app.pressButtons('Review');
    await app.expectResults({ 'Net P/L': '+$500.00' });
  });

  await test.step('back up', async () => {
    await app.selectTab('Settings');
    expect(JSON.parse(await app.downloadFile('Back up')).plans).toHaveLength(6);
  });
});
