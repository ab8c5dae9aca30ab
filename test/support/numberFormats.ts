import { getSeparators, type Locale } from '../../src/domain/numbers/numberFormat';

export const US_DEVICE_LOCALE = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
};

export function createNumberFormat(locale: Locale = 'en-US', currencySymbol = '') {
  return { ...getSeparators(locale, US_DEVICE_LOCALE), currencySymbol };
}
