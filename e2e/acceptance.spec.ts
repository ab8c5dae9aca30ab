// The acceptance checks of the specification. Check 10 is in prices.spec.ts.
import { CALCULATOR_CHECKS, COMPOUNDING_INPUTS } from '../test/support/calculatorChecks';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test('check 1: Saved is empty on a fresh install', async ({ app, page }) => {
  await page.goto('/');
  await app.selectTab('Saved');
  await app.expectText('No saved calculations yet.');
  await expect(page.getByTestId('saved-calculation')).toHaveCount(0);
});

for (const { number, title, inputs, expected } of CALCULATOR_CHECKS) {
  test(`check ${number}: ${title}`, async ({ app, page }) => {
    await page.goto('/');
    await app.pressRow(title);
    await app.fillFields(inputs);
    await app.expectResults(expected);
  });
}

test('check 8: a long with its stop above the entry has an error and no result', async ({
  app,
}) => {
  await app.openCalculator('fixed-dollar-risk', {
    'Risk amount': 200,
    'Entry price': 50,
    'Stop price': 52,
  });
  await expect(app.getField('Stop price')).toHaveAccessibleDescription(
    'Stop must be below entry for a long.',
  );
  await app.expectResults({ Shares: '—', 'Position cost': '—' });
});

test('check 9: a sizer result becomes a closed trade', async ({ app }) => {
  await app.makePlan();
  await app.pressButtons('Mark open');
  await app.confirmDialog('Close trade', { 'Exit price': 54, Fees: 2 });
  await app.expectResults({ 'Realised P/L': '+398.00', 'R-multiple': '+1.99R' });

  await app.pressButtons('Back', 'Back');
  await app.selectTab('Trade plans');
  await app.selectTab('Closed');
  await expect(app.getPlanCards()).toHaveText([/XYZ.*\+398\.00.*\+1\.99R/]);
});

test('check 11: a saved calculation survives a relaunch', async ({ app, page, context }) => {
  await app.openCalculator('compounding', COMPOUNDING_INPUTS);
  await app.saveCalculation('Ten years');
  await page.close();

  const relaunched = new AppDriver(await context.newPage());
  await relaunched.page.goto('/saved');
  await relaunched.pressRow('Ten years');
  await relaunched.expectFields(COMPOUNDING_INPUTS);
  await relaunched.expectResults({ 'Final balance': '17,509.45' });
});

test('check 12: a deleted plan disappears from every tab', async ({ app, page }) => {
  await app.makePlan();
  await app.pressButtons('Delete', 'Delete');
  await expect(page).toHaveURL('/calculators/fixed-dollar-risk');
  await page.goto('/plans');
  for (const status of ['Planned', 'Open', 'Closed']) {
    await app.selectTab(status);
    await app.expectText(`No ${status.toLowerCase()} trades`);
  }
});
