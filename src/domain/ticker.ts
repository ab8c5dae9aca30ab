// Tickers compare and display in upper case, however they were typed.
import { normalizeText } from './numbers/normalizeText';

/** Also removes the `$` of a cashtag, as in `$aapl`. */
export function normalizeTicker(text: string): string {
  return normalizeText(text).replace(/^\$/, '').toUpperCase();
}
