import { BASE_SIZER_INPUTS } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test('Back in the header and in the browser agree', async ({ app, page }) => {
  await page.goto('/');
  await app.pressRow('Fixed Dollar Risk');
  await app.fillFields(BASE_SIZER_INPUTS);
  await app.pressButtons('Make trade plan');
  await expect(page).toHaveURL(/\/plans\/[\w-]+$/);

  await app.pressButtons('Back');
  await expect(page).toHaveURL('/calculators/fixed-dollar-risk');
  await page.goBack();
  await expect(page).toHaveURL('/');
  await app.expectText('Position Sizing');
});

test('the browser’s Back retraces the tabs', async ({ app, page }) => {
  await page.goto('/');
  await app.selectTab('Saved');
  await app.selectTab('Trade plans');
  await app.pressButtons('Review');
  await expect(page).toHaveURL('/review');
  for (const path of ['/plans', '/saved', '/']) {
    await page.goBack();
    await expect(page).toHaveURL(path);
  }
});

for (const [path, parentPath] of [
  ['/calculators/kelly', '/'],
  ['/plans/sample-active-3', '/plans'],
  ['/review', '/plans'],
]) {
  test(`Back from a link to ${path} leads to ${parentPath}`, async ({ app, page }) => {
    await app.openWithRecords(path);
    await app.pressButtons('Back');
    await expect(page).toHaveURL(parentPath);
  });
}

for (const path of [
  '/calculators/unknown',
  '/plans/unknown',
  '/unknown',
  '/calculators/kelly?saved=unknown',
]) {
  test(`${path} says that nothing is there`, async ({ app, page }) => {
    await page.goto(path);
    await app.expectText('Nothing is at this link');
  });
}

test('a dialog does not follow the browser’s Back onto another tab', async ({ app, page }) => {
  await page.goto('/');
  await app.selectTab('Settings');
  await app.pressButtons('Clear all data');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('search from Home finds a calculator by keyword', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButtons('Search');
  await app.fillFields({ 'Search calculators': 'true range' });
  await app.pressRow('ATR Stop');
  await expect(page).toHaveURL('/calculators/atr-stop');
});

test('Ctrl+K opens search from inside a field, and arrows choose a match', async ({
  app,
  page,
}) => {
  await app.openCalculator('expectancy', { 'Win rate': 40 });
  await page.keyboard.press('Control+k');
  await expect(app.getField('Search calculators')).toBeFocused();
  await page.keyboard.type('call');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/calculators/long-call');
});

test('a short is sized and planned by keyboard alone', async ({ app, page }) => {
  await app.openCalculator('fixed-dollar-risk');
  await expect(app.getControl('Reset')).toBeVisible();
  // Back, Help, Ticker, Long, Short; three fields; then past two optional fields, Reset and Save.
  const keys =
    'Tab Tab Tab X Tab Tab Space Tab 2 0 0 Enter 5 0 Enter 5 2 Tab Tab Tab Tab Tab Enter';
  for (const key of keys.split(' ')) await page.keyboard.press(key);
  await app.expectResults({ 'Planned risk': '200.00' });
  await expect(app.getControl('Short', 'radio')).toBeChecked();
});

test('a dialog keeps focus inside it, and Escape returns focus to its button', async ({
  app,
  page,
}) => {
  await app.openCalculator('kelly');
  await app.getControl('Help').press('Enter');
  await app.expectText('What it cannot tell you');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(app.getControl('Help')).toBeFocused();
});

test('resizing to the wide layout keeps the input and shows the top bar', async ({ app, page }) => {
  await app.openCalculator('fixed-dollar-risk', BASE_SIZER_INPUTS);
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByRole('banner').getByRole('tab')).toHaveCount(4);
  await app.expectFields(BASE_SIZER_INPUTS);
  await app.selectTab('Settings');
  await expect(page).toHaveURL('/settings');
});
