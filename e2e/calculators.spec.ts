import { CALCULATORS } from '../src/domain/calculators/calculatorList';
import { COMPOUNDING_INPUTS } from '../test/support/calculatorChecks';
import { BASE_SIZER_INPUTS } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test('a blank field has no error until it is left', async ({ app }) => {
  await app.openCalculator('fixed-dollar-risk');
  await app.getField('Entry price').focus();
  await expect(app.getField('Entry price')).toHaveAttribute('aria-invalid', 'false');
  await app.getField('Entry price').blur();
  await expect(app.getField('Entry price')).toHaveAccessibleDescription('Enter a value.');
});

test('Reset blanks the fields and the results', async ({ app }) => {
  await app.openCalculator('fixed-dollar-risk', BASE_SIZER_INPUTS);
  await app.pressButtons('Reset');
  await app.expectFields({ Ticker: '', 'Risk amount': '', 'Entry price': '', 'Stop price': '' });
  await app.expectResults({ Shares: '—' });
});

test('a trade carries from one sizer to the next', async ({ app }) => {
  const trade = { Ticker: 'XYZ', 'Entry price': 50, 'Stop price': 52, 'Target price': 44 };
  await app.openCalculator('fixed-dollar-risk', trade);
  await app.selectOption('Short');
  await app.pressButtons('Back');
  await app.pressRow('Portfolio Percentage');
  await app.expectFields(trade);
  await expect(app.getControl('Short', 'radio')).toBeChecked();
});

test('a calculator keeps its inputs while the app is open', async ({ app }) => {
  await app.openCalculator('expectancy', { 'Win rate': 40 });
  await app.pressButtons('Back');
  await app.pressRow('Expectancy');
  await app.expectFields({ 'Win rate': 40 });
});

test('an account size typed inline is remembered in one tap', async ({ app }) => {
  await app.openCalculator('portfolio-percentage', { 'Account size': '$25 000' });
  await app.pressButtons('Remember account size');
  await app.openCalculator('fixed-fractional');
  await app.expectFields({ 'Account size': '25,000' });
});

test('Average Down takes ten lots and no more', async ({ app }) => {
  await app.openCalculator('average-down');
  await app.pressButtons(...Array(8).fill('Add lot'));
  await expect(app.getField('Lot 10 price')).toBeVisible();
  await expect(app.getControl('Add lot')).toBeDisabled();
});

test('Compounding draws its chart and ends its table at the final balance', async ({
  app,
  page,
}) => {
  await app.openCalculator('compounding', COMPOUNDING_INPUTS);
  await expect(page.getByRole('img', { name: /Month 120: 17,509.45/ })).toContainText('15k');
  await expect(page.getByRole('row', { name: '10 5,409.45 17,509.45' })).toBeVisible();
});

test('results come in with a transition once the app has been idle', async ({ app, page }) => {
  const lastPreload = page.waitForResponse(/visualizations-/);
  await app.openCalculator('fixed-dollar-risk');
  await lastPreload;
  await app.fillFields(BASE_SIZER_INPUTS);
  await expect(page.getByTestId('result-highlight')).toHaveCSS('animation-duration', '0.3s');
});

test.describe('in a German browser', () => {
  test.use({ locale: 'de-DE' });

  test('numbers are read and shown the German way', async ({ app }) => {
    await app.openCalculator('fixed-dollar', { Amount: '25.000', 'Entry price': '12,50' });
    await app.expectResults({ Shares: '2.000', 'Position cost': '25.000,00' });
  });

  test('an ambiguous price offers both readings', async ({ app }) => {
    await app.openCalculator('fixed-dollar', { 'Entry price': '1.250' });
    await app.expectText('Type 1250 or 1,25');
  });
});

// 640 is a small phone, and 380 is what a keyboard leaves of it.
for (const height of [640, 380]) {
  test(`the headline and the focused field are in view at 360×${height}`, async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height });
    for (const { id, resultLabels } of CALCULATORS) {
      await app.openCalculator(id);
      await expect(app.getControl('Reset')).toBeVisible();
      const headline = page.getByTestId('pinned-result').or(app.getResult(resultLabels[0])).last();
      for (const field of await page.getByRole('textbox').all()) {
        await field.fill('5');
        await expect(headline).toBeInViewport({ ratio: 0.99 });
        await expect(field).toBeInViewport({ ratio: 0.99 });
      }
    }
  });
}
