// A PriceSource with fixed quotes, which can be set to fail in the three ways of the real one.
import { toCalendarDate } from '../../src/domain/calendarDate';
import { PriceError, type PriceSource } from '../../src/prices/priceSource';

type Failure = 'offline' | 'unknown-symbol' | 'rate-limited';

const QUOTES = [
  { symbol: 'AAPL', price: 187.32, atr: 3.41 },
  { symbol: 'MSFT', price: 412.5, atr: 6.85 },
  { symbol: 'XYZ', price: 50, atr: 1.25 },
  { symbol: 'NEW', price: 21.4, atr: null },
];

const FAILURES_BY_SYMBOL: Record<string, Failure> = { OFFLINE: 'offline', BUSY: 'rate-limited' };

export function createStandInPriceSource(failure?: Failure): PriceSource {
  return {
    providerName: 'the sample provider',
    keyWebsite: 'the provider',
    async getQuote(symbol) {
      const quote = QUOTES.find((candidate) => candidate.symbol === symbol);
      if (failure || !quote)
        throw new PriceError(failure ?? FAILURES_BY_SYMBOL[symbol] ?? 'unknown-symbol');
      const { price, atr } = quote;
      return {
        price,
        atr,
        currency: 'USD',
        barDate: toCalendarDate(new Date()),
        sourceName: 'SAMPLE DATA, not a real price',
      };
    },
  };
}
