import { expect, test } from './support/fixtures';

const getRows = (page) => page.getByTestId('saved-calculation');

test.beforeEach(async ({ app, page }) => {
  await page.goto('/settings');
  await app.editFields({ 'Commission per trade': 5 });
  await app.openCalculator('fixed-shares', { Ticker: 'xyz', Shares: 100, 'Entry price': 50 });
  await app.pressButtons('Save', 'Save', 'Back');
  await app.selectTab('Saved');
});

test('a row shows the suggested name, the calculator and the headline', async ({ page }) => {
  await expect(getRows(page)).toHaveText([
    /^XYZ Fixed SharesFixed Shares.*Position cost 5,005.00$/,
  ]);
});

test('a row’s headline follows the number format', async ({ app, page }) => {
  await app.selectTab('Settings');
  await app.selectOption('123.456,78');
  await app.selectTab('Saved');
  await expect(getRows(page)).toHaveText([/Position cost 5\.005,00$/]);
});

test('a calculation keeps its settings until the current ones are chosen', async ({ app }) => {
  await app.selectTab('Settings');
  await app.editFields({ 'Commission per trade': 9 });
  await app.selectTab('Saved');
  await app.pressRow('XYZ');
  await app.expectResults({ 'Position cost': '5,005.00' });
  await app.pressButtons('Use current settings');
  await app.expectResults({ 'Position cost': '5,009.00' });
});

test('Update replaces the calculation', async ({ app, page }) => {
  await app.pressRow('XYZ');
  await app.fillFields({ Shares: 200 });
  await app.pressButtons('Save', 'Update', 'Back');
  await expect(getRows(page)).toHaveText([/10,005.00/]);
});

test('Save a copy adds a calculation above the original', async ({ app, page }) => {
  await app.pressRow('XYZ');
  await app.fillFields({ Shares: 200 });
  await app.pressButtons('Save', 'Save a copy');
  await page.goto('/saved');
  await expect(getRows(page)).toHaveText([/copy.*10,005.00/, /cost 5,005.00/]);
});

test('a new name is shown as text', async ({ app, page }) => {
  await app.pressRow('Rename');
  await app.fillFields({ Name: '<b>Idea</b>' });
  await app.pressButtons('Rename');
  await expect(getRows(page)).toContainText(['<b>Idea</b>']);
});

test('a swipe deletes after a confirm', async ({ app, page }) => {
  const { x, y, height } = await getRows(page).boundingBox();
  await page.mouse.move(x + 220, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await app.pressButtons('Delete');
  await app.expectText('No saved calculations yet.');
});

test('a row still opens after a cancelled delete by keyboard', async ({ app }) => {
  await app.getControl('Delete XYZ Fixed Shares').press('Enter');
  await app.pressButtons('Cancel');
  await app.pressRow('XYZ');
  await app.expectFields({ Shares: 100 });
});
