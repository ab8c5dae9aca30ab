import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => page.goto('/settings'));

test('settings last across launches and prefill the sizers', async ({ app }) => {
  await app.editFields({ 'Account size': '25,000', 'Default risk %': 1, 'Currency symbol': '€' });
  await app.openCalculator('fixed-dollar-risk', { 'Entry price': 50, 'Stop price': 48 });
  await app.expectFields({ 'Risk amount': 250, 'Account size': '25,000' });
  await app.expectResults({ 'Position cost': '€6,250.00' });
});

test('a value is stored when the app is left with the field still focused', async ({
  app,
  page,
}) => {
  await app.fillFields({ 'Commission per trade': 5 });
  await page.reload();
  await app.expectFields({ 'Commission per trade': 5 });
});

test('an edit that ends invalid keeps the earlier value', async ({ app }) => {
  await app.editFields({ 'Default risk %': 2 });
  await app.editFields({ 'Default risk %': 150 });
  await app.expectText('Must be between 0 and 100.');
  await app.selectTab('Saved');
  await app.selectTab('Settings');
  await app.expectFields({ 'Default risk %': 2 });
});

test('a stored value keeps its meaning when the number format changes', async ({ app }) => {
  await app.editFields({ 'Account size': '1,250.5' });
  await app.selectOption('123.456,78');
  await app.expectFields({ 'Account size': '1250,5' });
});

test('the theme follows the system until one is chosen', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(9, 11, 16)');
  await app.selectOption('Light');
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(244, 246, 249)');
});

test('cancelling Clear all data keeps everything', async ({ app }) => {
  await app.openWithRecords('/settings');
  const expected = await app.readStorage();
  await app.pressButtons('Clear all data', 'Cancel');
  expect(await app.readStorage()).toEqual(expected);
});

test('confirming Clear all data removes everything', async ({ app }) => {
  await app.openWithRecords('/settings');
  await app.pressButtons('Clear all data', 'Clear all data');
  await app.expectFields({ 'Account size': '', 'Contract multiplier': 100 });
  expect(await app.readStorage()).toEqual({});
});
