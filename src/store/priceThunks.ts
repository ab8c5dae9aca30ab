// Fetching a quote through the price cache.
import type { CachedQuote } from '../prices/priceCache';
import { PRICE_ERROR_MESSAGES, PriceError } from '../prices/priceSource';
import type { AppThunk } from './createStore';

export function fetchQuote(
  symbol: string,
): AppThunk<Promise<{ quote: CachedQuote } | { error: string }>> {
  return async (_dispatch, _getState, { priceCache }) => {
    try {
      return { quote: await priceCache.getQuote(symbol) };
    } catch (error) {
      return { error: error instanceof PriceError ? error.message : PRICE_ERROR_MESSAGES.failed };
    }
  };
}
