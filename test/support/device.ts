import { runInThisContext } from 'node:vm';

const DEFAULT_LOCALE = { languageTag: 'en-GB', decimalSeparator: '.', currencyCode: 'GBP' };

let deviceLocale = DEFAULT_LOCALE;

export function getDeviceLocale() {
  return deviceLocale;
}

export function setDeviceLocale(locale) {
  deviceLocale = { ...DEFAULT_LOCALE, ...locale };
}

export function setTimeZone(timeZone) {
  // Jest gives tests a copy of process.env. Only the real one changes the zone of Date and Intl.
  runInThisContext('process').env.TZ = timeZone;
}

export function resetDevice() {
  setDeviceLocale(DEFAULT_LOCALE);
  setTimeZone('UTC');
}
