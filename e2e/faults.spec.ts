import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const PLAN_PATH = '/plans/sample-active-3';

async function openSecondTab(context, path) {
  const tab = new AppDriver(await context.newPage());
  await tab.page.goto(path);
  return tab;
}

test('full storage shows "Not saved", and Retry stores the plan', async ({ app, page }) => {
  await page.goto('/');
  await page.evaluate(() => localStorage.setItem('filler', 'x'.repeat(5 * 1024 * 1024 - 100)));
  await app.makePlan();
  await expect(page.getByRole('alert')).toContainText('Not savedStorage is full.');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.pressButtons('Retry');
  await expect(app.getText('Not saved')).toBeHidden();
  expect(await app.readStoredPlans()).toMatchObject([{ ticker: 'XYZ' }]);
});

test('unreadable records are reported by cause', async ({ app }) => {
  const unreadableRecords = [
    { key: 'stopline/v1/plan/a', value: '{' },
    { key: 'stopline/v2/plan/b', value: '{}' },
  ];
  await app.openWithRecords('/plans', { unreadableRecords });
  await app.expectText('1 damaged, 1 from a newer version');
});

test('two tabs that edit one plan keep both edits', async ({ app, context }) => {
  await app.openWithRecords(PLAN_PATH);
  const secondTab = await openSecondTab(context, PLAN_PATH);
  await secondTab.fillFields({ Notes: 'From the second tab' });
  await app.editFields({ 'Stop price': 49 });
  await secondTab.expectFields({ 'Stop price': 49 });
  await secondTab.getField('Notes').blur();
  await app.expectFields({ Notes: 'From the second tab', 'Stop price': 49 });
});

test('an unfinished edit in one tab does not reopen a trade closed in another', async ({
  app,
  context,
}) => {
  await app.openWithRecords(PLAN_PATH);
  const secondTab = await openSecondTab(context, PLAN_PATH);
  await secondTab.fillFields({ 'Target price': 60 });
  await app.confirmDialog('Close trade', { 'Exit price': 54 });
  await secondTab.expectResults({ 'Realised P/L': '+$400.00' });
  await secondTab.page.reload();
  await secondTab.expectResults({ 'Realised P/L': '+$400.00' });
});

test('a deletion in one tab reaches the other', async ({ app, context }) => {
  await app.openWithRecords(PLAN_PATH);
  const secondTab = await openSecondTab(context, '/plans');
  await expect(secondTab.getControl('Open 4', 'tab')).toBeVisible();
  await app.pressButtons('Delete', 'Delete');
  await expect(secondTab.getControl('Open 3', 'tab')).toBeVisible();
});

test.describe('a lazy chunk that fails to load', () => {
  const CHUNK_URL = /recordScreens-/;

  test.beforeEach(async ({ app, page }) => {
    await page.route(CHUNK_URL, (route) => route.abort());
    await app.openWithRecords('/plans');
  });

  test('still allows a backup', async ({ app }) => {
    expect(JSON.parse(await app.downloadFile('Back up')).plans).toHaveLength(65);
  });

  test('loads on Retry', async ({ app, page }) => {
    await app.expectText('This screen could not be shown');
    await page.unroute(CHUNK_URL);
    await app.pressButtons('Retry');
    await expect(app.getPlanCards()).toHaveCount(1);
  });
});

test('a screen that throws recovers on Retry, with its inputs', async ({ app, page }) => {
  await app.openCalculator('fixed-shares', { Shares: 100 });
  // Formatting a result calls padEnd, so the next render throws.
  const padEnd = await page.evaluateHandle(() => {
    const original = String.prototype.padEnd;
    Object.assign(String.prototype, { padEnd: undefined });
    return original;
  });
  await app.fillFields({ 'Entry price': 50 });
  await app.expectText('This screen could not be shown');

  await padEnd.evaluate((original) => void Object.assign(String.prototype, { padEnd: original }));
  await app.pressButtons('Retry');
  await app.expectResults({ 'Position cost': '5,000.00' });
});
