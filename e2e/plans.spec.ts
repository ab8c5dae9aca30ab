import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { BASE_TRADE, buildPlan } from '../test/support/plans';
import { expect, test } from './support/fixtures';

test.describe('editing a plan', () => {
  test.beforeEach(({ app }) => app.makePlan());

  test('retyping a stop of 48 as 49 never stores 4', async ({ app, page }) => {
    await app.fillFields({ 'Stop price': 4 });
    expect(await app.readStoredPlans()).toMatchObject([{ stop: 48 }]);
    await page.keyboard.type('9');
    await page.keyboard.press('Tab');
    await expect.poll(() => app.readStoredPlans()).toMatchObject([{ stop: 49 }]);
  });

  test('the browser’s Back stores a finished edit', async ({ app, page }) => {
    await app.fillFields({ Notes: 'Wait for volume' });
    await page.goBack();
    await expect.poll(() => app.readStoredPlans()).toMatchObject([{ notes: 'Wait for volume' }]);
  });

  test('an entry below the stop is stored once the stop follows it', async ({ app }) => {
    await app.editFields({ 'Entry price': 40, 'Stop price': 39 });
    await expect.poll(() => app.readStoredPlans()).toMatchObject([{ entry: 40, stop: 39 }]);
  });

  test('Mark open waits for an invalid field', async ({ app }) => {
    await app.fillFields({ 'Stop price': 52 });
    await app.pressButtons('Mark open');
    await app.expectText('Correct the marked field first');
    expect(await app.readStoredPlans()).toMatchObject([{ status: 'planned', stop: 48 }]);
  });

  test('a fill past the initial stop asks for a new stop', async ({ app }) => {
    await app.pressButtons('Mark open');
    await app.editFields({ 'Entry price': 47 });
    await app.fillFields({ 'New stop': 46 });
    await app.pressButtons('Confirm');
    await app.expectResults({ 'Planned risk': '100.00' });
  });

  test('correcting the initial stop changes the planned risk', async ({ app }) => {
    await app.pressButtons('Mark open');
    await app.confirmDialog('Correct initial stop', { 'Initial stop': 47 });
    await app.expectResults({ 'Planned risk': '300.00' });
  });

  test('a partial exit can be undone', async ({ app }) => {
    await app.pressButtons('Mark open');
    await app.confirmDialog('Partial exit', { 'Exit price': 53, Shares: 50 });
    await app.expectResults({ 'Open risk': '100.00' });
    await app.pressRow('Undo');
    await app.expectResults({ 'Open risk': '200.00' });
  });

  test('a closed plan has no field but Notes', async ({ app, page }) => {
    await app.pressButtons('Mark open');
    await app.confirmDialog('Close trade', { 'Exit price': 54 });
    await expect(page.getByRole('textbox')).toHaveAccessibleName('Notes');
  });

  test('a closed plan can be duplicated as a new one', async ({ app }) => {
    await app.pressButtons('Mark open');
    await app.confirmDialog('Close trade', { 'Exit price': 54 });
    await app.pressButtons('Duplicate as new plan');
    await expect(app.getControl('Mark open')).toBeVisible();
    expect((await app.readStoredPlans()).map(({ status }) => status).sort()).toEqual([
      'closed',
      'planned',
    ]);
  });
});

test('typed fees replace the prefilled commissions', async ({ app, page }) => {
  await page.goto('/settings');
  await app.editFields({ 'Commission per trade': 1.5 });
  await app.makePlan();
  await app.pressButtons('Mark open', 'Close trade');
  await app.expectFields({ Fees: 3 });
  await app.fillFields({ 'Exit price': 54, Fees: 2 });
  await app.expectResults({ 'P/L': '+398.00', R: '+1.99R' });
});

test('Setup suggests earlier tags', async ({ app }) => {
  await app.openWithRecords('/plans/sample-active-4');
  await app.fillFields({ Setup: 'br' });
  await app.pressButtons('Breakout');
  await app.expectFields({ Setup: 'Breakout' });
});

test('search narrows the list', async ({ app }) => {
  await app.openWithRecords('/plans');
  await app.selectTab('Open');
  await app.fillFields({ 'Search plans': 'abc' });
  await expect(app.getPlanCards()).toHaveText([/ABC/]);
});

test('five plans that each risk 1% can need 250% of the account', async ({ app }) => {
  const trade = { ...BASE_TRADE, stop: 49, shares: 100 };
  const plans = [1, 2, 3, 4, 5].map((number) => buildPlan(trade, [], { id: `plan-${number}` }));
  await app.openWithRecords('/plans', {
    plans,
    settings: { ...DEFAULT_SETTINGS, accountSize: 10000 },
  });
  await app.expectText('5.00% of account');
  await app.expectText('Capital 250.00%');
});

// The sample's open risk is 595, and its limit is 6% of 25,000.
test('a sizer says how many shares fit under Max open risk %', async ({ app }) => {
  await app.openWithRecords('/');
  await app.expectText('2.38% of account at risk');
  await app.pressRow('Fixed Dollar Risk');
  await app.fillFields({ 'Risk amount': 1000, 'Entry price': 50, 'Stop price': 48 });
  await app.expectText('452 shares still fit');
});

for (const [timezoneId, today] of [
  ['Pacific/Kiritimati', '2027-01-09'],
  ['Pacific/Pago_Pago', '2027-01-07'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the exit date defaults to the local day, and a chosen day is kept', async ({
      app,
      page,
    }) => {
      await page.clock.setFixedTime('2027-01-08T10:30:00Z');
      await app.makePlan();
      await app.pressButtons('Mark open', 'Close trade');
      await app.expectFields({ 'Exit date': today });
      await app.fillFields({ 'Exit price': 54, 'Exit date': '2027-01-01' });
      await app.expectText('the open date moves back to 1 Jan 2027');
      await app.pressButtons('Confirm');
      await app.expectResults({ 'Exit date': '1 Jan 2027', 'Open date': '1 Jan 2027' });
    });
  });
}
