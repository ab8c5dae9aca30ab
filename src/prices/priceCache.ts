// Serves a quote from storage for 15 minutes, and shares one request between concurrent callers.
import * as v from 'valibot';

import { timestampSchema } from '../domain/recordSchemas';
import { CACHE_KEY_PREFIX } from '../platform/keyValueStorage';
import type { PlatformServices } from '../platform/platformServices';
import type { PriceSource } from './priceSource';

const PRICE_KEY_PREFIX = `${CACHE_KEY_PREFIX}v1/price/`;
const MAX_AGE_MS = 15 * 60_000;

const cachedQuoteSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    symbol: v.string(),
    price: v.pipe(v.number(), v.gtValue(0)),
    atr: v.nullable(v.number()),
    currency: v.nullable(v.string()),
    barDate: v.string(),
    sourceName: v.string(),
    fetchedAt: timestampSchema,
  }),
);

export type CachedQuote = v.InferOutput<typeof cachedQuoteSchema>;

type CacheServices = Pick<PlatformServices, 'storage' | 'getCurrentTime'> & {
  priceSource: PriceSource;
};

/** Storage errors are ignored: the cache only saves requests, and holds nothing of the user's. */
export function createPriceCache({ priceSource, storage, getCurrentTime }: CacheServices) {
  const requestsBySymbol = new Map<string, Promise<CachedQuote>>();

  function parseFreshQuote(json: string | null | undefined): CachedQuote | null {
    const parsed = v.safeParse(cachedQuoteSchema, json);
    if (!parsed.success) return null;
    // A negative age means that the clock was set back, so the true age is unknown.
    const ageMs = getCurrentTime().getTime() - Date.parse(parsed.output.fetchedAt);
    return ageMs >= 0 && ageMs < MAX_AGE_MS ? parsed.output : null;
  }

  async function readOrFetchQuote(symbol: string): Promise<CachedQuote> {
    const key = PRICE_KEY_PREFIX + symbol;
    const [entry] = await storage.multiGet([key]).catch(() => []);
    const cachedQuote = parseFreshQuote(entry?.[1]);
    if (cachedQuote) return cachedQuote;

    const quote = {
      ...(await priceSource.getQuote(symbol)),
      symbol,
      fetchedAt: getCurrentTime().toISOString(),
    };
    await storage.multiSet([[key, JSON.stringify(quote)]]).catch(() => undefined);
    return quote;
  }

  function getQuote(symbol: string): Promise<CachedQuote> {
    const request =
      requestsBySymbol.get(symbol) ??
      readOrFetchQuote(symbol).finally(() => requestsBySymbol.delete(symbol));
    requestsBySymbol.set(symbol, request);
    return request;
  }

  /** `storageKeys` are all the keys in storage. */
  async function removeExpiredQuotes(storageKeys: readonly string[]): Promise<void> {
    const priceKeys = storageKeys.filter((key) => key.startsWith(PRICE_KEY_PREFIX));
    if (priceKeys.length === 0) return;
    const entries = await storage.multiGet(priceKeys).catch(() => []);
    const expiredKeys = entries.filter(([, json]) => !parseFreshQuote(json)).map(([key]) => key);
    if (expiredKeys.length > 0) await storage.multiRemove(expiredKeys).catch(() => undefined);
  }

  return { getQuote, removeExpiredQuotes };
}

export type PriceCache = ReturnType<typeof createPriceCache>;
