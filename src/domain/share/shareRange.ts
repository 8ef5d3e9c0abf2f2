import type { DateRange } from '../time/localDate';
import { countDays } from '../time/reportRange';

export const SHARE_FORMATS = ['picture', 'calendarFile'] as const;
export type ShareFormat = (typeof SHARE_FORMATS)[number];

/** A longer picture is unreadable once a messaging app has scaled it down. */
const MAX_SHARE_DAYS: Record<ShareFormat, number> = { picture: 42, calendarFile: 731 };

export function isShareRangeTooLong(range: DateRange, format: ShareFormat): boolean {
  return countDays(range) > MAX_SHARE_DAYS[format];
}
