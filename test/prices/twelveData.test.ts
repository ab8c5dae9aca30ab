// Runs the real adapter over HTTP against a loopback server.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';

import { createTwelveDataSource } from '../../src/prices/twelveData';
import { createTimeSeries, STEADY_BAR } from '../support/timeSeries';

const API_KEY = 'test-key-0123456789';
const OFFLINE = 'Offline: enter price manually.';
const FAILED = 'Price service failed: enter price manually.';
// 8 January in New York, and already 9 January in UTC.
const NOW = new Date('2027-01-09T01:00:00Z');
const STEADY_BARS = Array(14).fill(STEADY_BAR);
const WILD_BAR = { high: '116', low: '110', close: '115' };
const QUIET_BAR = { high: '100.3', low: '99.7', close: '100' };

let server;
let requests;

async function serveQuote(handleRequest, symbol = 'AAPL') {
  requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    handleRequest(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return createTwelveDataSource({
    baseUrl,
    readApiKey: async () => API_KEY,
    getCurrentTime: () => NOW,
  }).getQuote(symbol);
}

function replyWithJson(body, status = 200) {
  return (response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

const replyWithBars = (bars, options?) => replyWithJson(createTimeSeries(bars, options));

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('the request', () => {
  test.each(['BRK.B', 'AAPL:NASDAQ', 'EUR/USD', 'M&M'])(
    'is one GET for %s, with the key in a header only',
    async (symbol) => {
      await serveQuote(replyWithBars(STEADY_BARS), symbol);
      const url = new URL(requests[0].url, 'http://127.0.0.1');
      expect(requests).toHaveLength(1);
      expect(requests[0].headers.authorization).toBe(`apikey ${API_KEY}`);
      expect(url.pathname).toBe('/time_series');
      expect(Object.fromEntries(url.searchParams)).toEqual({
        symbol,
        interval: '1day',
        outputsize: '250',
      });
    },
  );

  test('is not sent for a symbol with a comma', async () => {
    await expect(serveQuote(replyWithBars(STEADY_BARS), 'AAPL,MSFT')).rejects.toThrow(/one ticker/);
    expect(requests).toEqual([]);
  });
});

describe('the quote', () => {
  test('is the newest close without float noise', async () => {
    const quote = await serveQuote(
      replyWithBars([STEADY_BAR, { high: '349.19000', low: '334.35001', close: '344.79001' }]),
    );
    expect(quote).toMatchObject({ price: 344.79, currency: 'USD', barDate: '2027-01-07' });
  });

  test.each([
    ['GBp', 1, 0.02],
    ['GBX', 1, 0.02],
    ['GBP', 100, 2],
  ])('in %s is given in pounds', async (currency, price, atr) => {
    expect(await serveQuote(replyWithBars(STEADY_BARS, { meta: { currency } }))).toMatchObject({
      price,
      atr,
      currency: 'GBP',
    });
  });

  test('of a currency pair has no currency', async () => {
    const meta = { currency: undefined, exchange_timezone: undefined };
    expect(await serveQuote(replyWithBars(STEADY_BARS, { meta }))).toMatchObject({
      price: 100,
      currency: null,
    });
  });

  test('skips a bar of nulls, and gives the day of the bar it used', async () => {
    const bars = [...STEADY_BARS, { high: null, low: null, close: null }];
    expect(await serveQuote(replyWithBars(bars))).toMatchObject({
      price: 100,
      atr: 2,
      barDate: '2027-01-06',
    });
  });
});

describe('the ATR', () => {
  test('is null with 13 bars', async () => {
    expect((await serveQuote(replyWithBars(STEADY_BARS.slice(1)))).atr).toBeNull();
  });

  // The wild bar gaps up, so its true range is 116 − 100: (13 × 2 + 16) ÷ 14 = 3.
  // The quiet bar's is 0.6: (13 × 2 + 0.6) ÷ 14 = 1.9.
  test.each([
    ['includes a finished quiet day', QUIET_BAR, '2027-01-07', 1.9],
    ['excludes today when that is larger', QUIET_BAR, '2027-01-08', 2],
    ['includes today when that is larger', WILD_BAR, '2027-01-08', 3],
  ])('%s', async (_name, newestBar, newestDate, expected) => {
    expect((await serveQuote(replyWithBars([...STEADY_BARS, newestBar], { newestDate }))).atr).toBe(
      expected,
    );
  });
});

describe.each([
  [429, 'You have run out of API credits', 'Price service busy, try later.'],
  [401, 'apikey parameter is incorrect', 'Price key rejected. Check it in Settings.'],
  [403, 'Forbidden', 'Your price plan does not cover this symbol.'],
  [
    404,
    'This symbol is available starting with the Grow plan',
    'Your price plan does not cover this symbol.',
  ],
  [404, 'Not found', 'Symbol not found.'],
  [400, '**symbol** not found: ZZZZ', 'Symbol not found.'],
  [400, 'Invalid interval', FAILED],
  [500, 'Internal error', FAILED],
])('error %d, "%s"', (code, message, expected) => {
  test.each([code, 200])('sent with HTTP %d gives its message', async (status) => {
    await expect(
      serveQuote(replyWithJson({ code, message, status: 'error' }, status)),
    ).rejects.toThrow(expected);
  });
});

test.each([
  ['HTML', (response) => response.end('<html>Sign in</html>')],
  ['no bars', replyWithBars([])],
  ['a price that is not a number', replyWithBars([{ ...STEADY_BAR, close: 'n/a' }])],
  ['a price of 0', replyWithBars([{ ...STEADY_BAR, close: '0.00001' }])],
])('a 200 with %s fails', async (_name, handleRequest) => {
  await expect(serveQuote(handleRequest)).rejects.toThrow(FAILED);
});

test('a 429 without a JSON body is still a rate limit', async () => {
  await expect(serveQuote((response) => response.writeHead(429).end())).rejects.toThrow(/busy/);
});

test('a dropped connection is offline, and its error does not contain the key', async () => {
  const error = await serveQuote((response) => response.destroy()).catch((rejection) => rejection);
  expect(error.message).toBe(OFFLINE);
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(API_KEY);
});

test('a reply that stalls times out as offline', async () => {
  await expect(serveQuote((response) => response.writeHead(200).write('{"meta":'))).rejects.toThrow(
    OFFLINE,
  );
});
