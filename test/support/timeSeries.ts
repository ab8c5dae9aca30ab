import { addDays } from '../../src/domain/calendarDate';

/** A bar with a true range of 2. */
export const STEADY_BAR = { high: '101.00000', low: '99.00000', close: '100.00000' };

/** Builds the provider's reply from `bars`, oldest first, with the last one on `newestDate`. */
export function createTimeSeries(bars, { newestDate = '2027-01-07', meta = {} } = {}) {
  return {
    meta: { symbol: 'AAPL', currency: 'USD', exchange_timezone: 'America/New_York', ...meta },
    values: [...bars]
      .reverse()
      .map((bar, age) => ({ datetime: addDays(newestDate, -age), open: bar.close, ...bar })),
    status: 'ok',
  };
}
