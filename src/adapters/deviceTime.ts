import { getCalendars } from 'expo-localization';
import type { TimeProvider } from '../services/timeProvider';

export const deviceTime: TimeProvider = {
  getNow: () => Date.now(),
  // Hermes keeps its start-up zone after the user changes it, so `Intl` cannot be the source.
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
};
