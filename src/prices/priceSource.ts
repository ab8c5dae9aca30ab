// The app's one outside call, and the ways in which it can fail.
import type { CalendarDate } from '../domain/calendarDate';

export interface Quote {
  price: number;
  /** Null when the symbol has too little history. */
  atr: number | null;
  /** An ISO 4217 code. Null for a currency pair. */
  currency: string | null;
  /** The day of the bar that `price` comes from. */
  barDate: CalendarDate;
  /** Displayed beside every figure from this quote. */
  sourceName: string;
}

export interface PriceSource {
  /** For Settings, which says who receives the requests and where a key comes from. */
  providerName: string;
  keyWebsite: string;
  /** Rejects with a `PriceError`. */
  getQuote(symbol: string): Promise<Quote>;
}

export const PRICE_ERROR_MESSAGES = {
  offline: 'Offline: enter price manually.',
  'rate-limited': 'Price service busy, try later.',
  'key-rejected': 'Price key rejected. Check it in Settings.',
  'not-covered': 'Your price plan does not cover this symbol.',
  'unknown-symbol': 'Symbol not found.',
  'several-symbols': 'Enter one ticker, without commas.',
  failed: 'Price service failed: enter price manually.',
};

/** Has no `cause`, because an HTTP client's error contains the request and so the key. */
export class PriceError extends Error {
  constructor(kind: keyof typeof PRICE_ERROR_MESSAGES) {
    super(PRICE_ERROR_MESSAGES[kind]);
  }
}

/** Returns the message for a `priceKey` that cannot be sent in an HTTP header, or undefined. */
export function checkPriceKey(priceKey: string): string | undefined {
  return /^[!-~]{1,256}$/.test(priceKey)
    ? undefined
    : 'A key has up to 256 letters and digits, without spaces.';
}
