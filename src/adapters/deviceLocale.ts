import { getCalendars, getLocales } from 'expo-localization';
import type { LocaleProvider } from '../services/localeProvider';

export const deviceLocale: LocaleProvider = {
  getLocale() {
    const [{ languageTag, currencyCode }] = getLocales();
    const [{ uses24hourClock }] = getCalendars();
    return {
      languageTag,
      currency: currencyCode ?? 'USD',
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
