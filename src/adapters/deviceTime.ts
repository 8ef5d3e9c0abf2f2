import { getCalendars } from 'expo-localization';
import type { TimeProvider } from '../services/timeProvider';

const registeredTimezones = new Set<string>();

/**
 * On iOS, Hermes can reject a zone that `NSTimeZone.knownTimeZoneNames` omits, such as
 * `Asia/Kolkata`, until a formatter without a `timeZone` option has resolved it as the default.
 */
function registerSystemTimezone(timezone: string) {
  if (registeredTimezones.has(timezone)) return;
  new Intl.DateTimeFormat('en-US');
  registeredTimezones.add(timezone);
}

export const deviceTime: TimeProvider = {
  getNow: () => Date.now(),

  getTimezone() {
    // Hermes keeps its start-up zone after the user changes it, so `Intl` cannot be the source.
    const timezone = getCalendars()[0].timeZone ?? 'UTC';
    registerSystemTimezone(timezone);
    return timezone;
  },
};
