// The provider's address is intercepted: no request leaves the browser.
import { createTimeSeries, STEADY_BAR } from '../test/support/timeSeries';
import { expect, test } from './support/fixtures';

const PROVIDER_URL = 'https://api.twelvedata.com/**';
const PRICE_KEY = 'test-key-0123456789';

/** Returns the provider's requests. Each is answered once `replyDelay` resolves. */
async function interceptProvider(page, { barCount = 14, replyDelay = Promise.resolve() } = {}) {
  const requests = [];
  await page.route(PROVIDER_URL, async (route) => {
    requests.push(route.request());
    await replyDelay;
    await route.fulfill({ json: createTimeSeries(Array(barCount).fill(STEADY_BAR)) });
  });
  return requests;
}

test.beforeEach(async ({ app, page }) => {
  await page.goto('/settings');
  await app.editFields({ 'Price provider key': ` ${PRICE_KEY} ` });
  await expect(app.getControl('Remove key')).toBeVisible();
  await app.openCalculator('atr-stop', { Ticker: 'aapl', 'Risk amount': 200 });
});

test('check 10: an offline fetch keeps what was typed, and manual entry calculates', async ({
  app,
  page,
  context,
}) => {
  await page.route(PROVIDER_URL, (route) => route.abort('internetdisconnected'));
  await context.setOffline(true);
  await app.fillFields({ 'Entry price': 50 });
  await app.pressButtons('Fetch price');
  await app.expectText('Offline: enter price manually.');
  await app.fillFields({ ATR: 1 });
  await app.expectResults({ Shares: '100', 'Position cost': '5,000.00' });
});

test('a double tap and Fetch ATR together send one request, with the key', async ({
  app,
  page,
}) => {
  const requests = await interceptProvider(page);
  await app.getControl('Fetch price').dblclick();
  await app.pressButtons('Fetch ATR');
  await app.expectFields({ 'Entry price': 100, ATR: 2 });
  expect(requests.map((request) => request.headers().authorization)).toEqual([
    `apikey ${PRICE_KEY}`,
  ]);
});

test('a later launch uses the cached price, labelled with its time', async ({ app, page }) => {
  const requests = await interceptProvider(page);
  await page.clock.setFixedTime(new Date(2027, 0, 8, 10, 0));
  await app.pressButtons('Fetch price');
  await app.expectFields({ 'Entry price': 100 });

  await page.clock.setFixedTime(new Date(2027, 0, 8, 10, 14));
  await app.openCalculator('covered-call', { Ticker: 'AAPL' });
  await app.pressButtons('Fetch price');
  await expect(app.getField('Stock price')).toHaveAccessibleDescription(
    'AAPL in USD, 7 Jan 2027. Fetched 10:00 from Twelve Data',
  );
  expect(requests).toHaveLength(1);
});

for (const [label, value, expectedEntry] of [
  ['Ticker', 'MSFT', ''],
  ['Entry price', 51, 51],
]) {
  test(`a reply is not applied after ${label} has changed`, async ({ app, page }) => {
    let sendReply;
    await interceptProvider(page, { replyDelay: new Promise((resolve) => (sendReply = resolve)) });
    await app.pressButtons('Fetch price');
    await app.fillFields({ [label]: value });
    sendReply();
    await expect(app.getControl('Fetch price')).toHaveAttribute('aria-busy', 'false');
    await app.expectFields({ 'Entry price': expectedEntry });
  });
}

test('a short history has no ATR', async ({ app, page }) => {
  await interceptProvider(page, { barCount: 5 });
  await app.pressButtons('Fetch ATR');
  await app.expectText('Not enough history');
});

test('the key is stored only as ciphertext under a non-extractable key', async ({ app, page }) => {
  const stored = await page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    const [record] = await getResult(database.transaction('keyval').objectStore('keyval').getAll());
    return {
      isExtractable: record.cryptoKey.extractable,
      text: new TextDecoder().decode(record.ciphertext),
    };
  });
  expect(stored.isExtractable).toBe(false);
  expect(stored.text + JSON.stringify(await app.readStorage())).not.toContain(PRICE_KEY);
});

test('removing the key hides the fetch buttons', async ({ app, page }) => {
  await app.pressButtons('Back');
  await app.selectTab('Settings');
  await app.pressButtons('Remove key');
  await expect(app.getControl('Remove key')).toBeHidden();
  await app.selectTab('Calculators');
  await app.pressRow('ATR Stop');
  await expect(app.getField('ATR')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Fetch/ })).toHaveCount(0);
});
