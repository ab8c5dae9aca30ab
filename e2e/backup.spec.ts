import { createSampleRecords } from '../dev/sampleRecords';
import { serializeBackup } from '../src/persistence/backup/backupFile';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

function createRecords(planCount) {
  const records = createSampleRecords(new Date(), planCount);
  return { ...records, plans: records.plans.slice(-planCount) };
}

test('a backup moves 5,000 plans to a fresh profile', async ({ app, browser }) => {
  await app.openWithRecords('/settings', createRecords(5000));
  const backup = await app.downloadFile('Back up');

  const otherProfile = new AppDriver(await browser.newPage());
  await otherProfile.page.goto('/settings');
  await otherProfile.pickBackup(backup);
  await expect(otherProfile.page.getByRole('row', { name: 'Trade plans 5,000 0 0' })).toBeVisible();
  await otherProfile.pressButtons('Confirm');
  await otherProfile.expectText('Backup restored');

  const sortById = (plans) => plans.sort((left, right) => left.id.localeCompare(right.id));
  await otherProfile.page.goto('/plans');
  await expect(otherProfile.getControl('Closed 4,995', 'tab')).toBeVisible();
  expect(sortById(await otherProfile.readStoredPlans())).toEqual(
    sortById(await app.readStoredPlans()),
  );
  await otherProfile.page.close();
});

test('a backup that the browser cannot hold is refused before any write', async ({ app, page }) => {
  await page.goto('/settings');
  await app.pickBackup(serializeBackup(createRecords(9000), new Date()));
  await app.expectText('has no room for this backup');
  expect(await app.readStorage()).toEqual({});
});

test('a foreign file is refused with its cause', async ({ app, page }) => {
  await page.goto('/settings');
  await app.pickBackup('{"trades": []}');
  await app.expectText('This is not a Stopline backup.');
});

test('Clear all data offers a backup, whose time is then shown', async ({ app, page }) => {
  await page.clock.setFixedTime(new Date(2027, 0, 8, 9, 5));
  await app.openWithRecords('/settings');
  await app.pressButtons('Clear all data');
  expect(JSON.parse(await app.downloadFile('Back up first')).plans).toHaveLength(65);
  await app.pressButtons('Cancel');
  await app.expectText('Last backup: 8 Jan 2027, 09:05.');
});

test('Export CSV downloads a header and a row for each plan', async ({ app }) => {
  await app.openWithRecords('/settings');
  expect((await app.downloadFile('Export CSV')).split('\r\n')).toHaveLength(66);
});
