// The separators and currency symbol with which numbers are parsed and formatted.

export interface Separators {
  decimalSeparator: '.' | ',';
  groupSeparator: string;
  /** `indian` groups by two digits above the thousands: 12,34,567. */
  grouping: 'thousands' | 'indian';
}

export interface NumberFormat extends Separators {
  /** Empty until the user sets one. */
  currencySymbol: string;
}

/** A phone's region settings can override the separators of its language. */
export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

export const NO_BREAK_SPACE = '\u00A0';

/** The values of the Number format setting. */
export const LOCALES = ['system', 'en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'] as const;
export type Locale = (typeof LOCALES)[number];

const SEPARATORS_BY_LOCALE: Record<Exclude<Locale, 'system'>, Separators> = {
  'en-US': { decimalSeparator: '.', groupSeparator: ',', grouping: 'thousands' },
  'de-DE': { decimalSeparator: ',', groupSeparator: '.', grouping: 'thousands' },
  'fr-FR': { decimalSeparator: ',', groupSeparator: NO_BREAK_SPACE, grouping: 'thousands' },
  'de-CH': { decimalSeparator: '.', groupSeparator: '’', grouping: 'thousands' },
  'en-IN': { decimalSeparator: '.', groupSeparator: ',', grouping: 'indian' },
};

function getDeviceSeparators(deviceLocale: DeviceLocale): Separators {
  const pointLocale = deviceLocale.languageTag.endsWith('-IN') ? 'en-IN' : 'en-US';
  const base = SEPARATORS_BY_LOCALE[deviceLocale.decimalSeparator === ',' ? 'de-DE' : pointLocale];
  const groupSeparator = deviceLocale.digitGroupingSeparator ?? '';
  if (/^\s$/.test(groupSeparator)) return { ...base, groupSeparator: NO_BREAK_SPACE };
  if (/^['’]$/.test(groupSeparator)) return { ...base, groupSeparator };
  return base;
}

export function getSeparators(locale: Locale, deviceLocale: DeviceLocale): Separators {
  return locale === 'system' ? getDeviceSeparators(deviceLocale) : SEPARATORS_BY_LOCALE[locale];
}
