// The PriceSource for Twelve Data. Its request, replies and errors are known only to this file.
import * as v from 'valibot';

import { calculateAtr } from '../domain/averageTrueRange';
import { isCalendarDate } from '../domain/calendarDate';
import { Decimal } from '../domain/numbers/decimal';
import { PriceError, type PriceSource, type Quote } from './priceSource';

interface TwelveDataOptions {
  baseUrl: string;
  readApiKey(): Promise<string | null>;
  getCurrentTime(): Date;
}

const REQUEST_TIMEOUT_MS = 8000;
// Wilder's smoothing needs about 160 bars to settle to 4 decimals.
const BAR_COUNT = 250;
// The provider's further digits are float noise.
const PRICE_DECIMALS = 4;
// The case matters: GBP is pounds.
const PENCE_CURRENCIES = ['GBp', 'GBX', 'GBx'];

const priceSchema = v.nullish(
  v.pipe(
    v.string(),
    v.regex(/^\d{1,12}(\.\d+)?$/),
    v.transform((text) => new Decimal(text).toDecimalPlaces(PRICE_DECIMALS)),
  ),
);

const timeSeriesSchema = v.object({
  meta: v.object({ currency: v.nullish(v.string()), exchange_timezone: v.nullish(v.string()) }),
  values: v.array(
    v.object({
      datetime: v.pipe(
        v.string(),
        v.transform((text) => text.slice(0, 10)),
        v.check(isCalendarDate),
      ),
      high: priceSchema,
      low: priceSchema,
      close: priceSchema,
    }),
  ),
});

const errorSchema = v.object({
  status: v.literal('error'),
  code: v.number(),
  message: v.nullish(v.string(), ''),
});

function classifyError({ code, message }: { code: number; message: string }): PriceError {
  if (code === 429) return new PriceError('rate-limited');
  if (code === 401) return new PriceError('key-rejected');
  if (code === 403 || (code === 404 && /available starting with/i.test(message))) {
    return new PriceError('not-covered');
  }
  const isUnknownSymbol = code === 404 || (code === 400 && /symbol/i.test(message));
  return new PriceError(isUnknownSymbol ? 'unknown-symbol' : 'failed');
}

function getDateInTimeZone(time: Date, timeZone: string): string {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = new Intl.DateTimeFormat('en-US', options).format(time).split('/');
  return `${year}-${month}-${day}`;
}

function parseQuote(body: unknown, now: Date): Quote {
  const { meta, values } = v.parse(timeSeriesSchema, body);
  const newestBar = values.find((bar) => bar.close);
  if (!newestBar?.close?.gt(0)) throw new PriceError('failed');

  const bars = values
    .flatMap(({ datetime, high, low, close }) =>
      high && low && close ? { datetime, high, low, close } : [],
    )
    .reverse();
  const today = getDateInTimeZone(now, meta.exchange_timezone || 'UTC');
  // A low ATR oversizes the position, and both keeping and dropping today's bar can lower it.
  const atrWithToday = calculateAtr(bars);
  const atrWithoutToday = calculateAtr(bars.filter((bar) => bar.datetime < today));
  const atr = atrWithToday && Decimal.max(atrWithToday, atrWithoutToday ?? 0);

  const isInPence = PENCE_CURRENCIES.includes(meta.currency ?? '');
  const divisor = isInPence ? 100 : 1;
  return {
    price: newestBar.close.div(divisor).toNumber(),
    atr: atr && atr.div(divisor).toDecimalPlaces(PRICE_DECIMALS).toNumber(),
    currency: isInPence ? 'GBP' : meta.currency || null,
    barDate: newestBar.datetime,
    sourceName: 'Twelve Data',
  };
}

async function requestTimeSeries(baseUrl: string, apiKey: string, symbol: string) {
  // Unlike the `timeout` option, a signal also ends a reply that keeps arriving slowly.
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), REQUEST_TIMEOUT_MS);
  try {
    const { default: axios } = await import('axios');
    return await axios.get<unknown>(`${baseUrl}/time_series`, {
      params: { symbol, interval: '1day', outputsize: BAR_COUNT },
      headers: { Authorization: `apikey ${apiKey}` },
      signal: request.signal,
      validateStatus: () => true,
    });
  } catch {
    throw new PriceError('offline');
  } finally {
    clearTimeout(timer);
  }
}

export function createTwelveDataSource(options: TwelveDataOptions): PriceSource {
  return {
    providerName: 'Twelve Data',
    keyWebsite: 'twelvedata.com',

    async getQuote(symbol) {
      // A comma makes a batch request, whose reply has another shape.
      if (symbol.includes(',')) throw new PriceError('several-symbols');
      const apiKey = await options.readApiKey();
      if (!apiKey) throw new PriceError('key-rejected');

      const { status, data } = await requestTimeSeries(options.baseUrl, apiKey, symbol);
      const reportedError = v.safeParse(errorSchema, data);
      if (reportedError.success) throw classifyError(reportedError.output);
      if (status !== 200) throw classifyError({ code: status, message: '' });
      try {
        return parseQuote(data, options.getCurrentTime());
      } catch {
        throw new PriceError('failed');
      }
    },
  };
}
