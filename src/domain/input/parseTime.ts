import { fromMinuteOfDay, type LocalTime } from '../time/localTime';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time/units';
import { normalizeInput } from './normalizeInput';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';

export type DayPeriod = 'am' | 'pm';

const TIME_PATTERN = /^(\d{1,2}?)(?:[:.,h ]?(\d{2}))?\s*(?:([ap])\.?\s?(?:m\.?)?|h)?$/;

/**
 * Reads `9`, `930`, `9:30`, `9.30pm` or `21h30`. `defaultPeriod` is the choice of a 12-hour clock's
 * switch; it applies when `text` names no period and its hour is 1 to 12 without a leading zero.
 */
export function parseTime(text: string, defaultPeriod?: DayPeriod): ParseResult<LocalTime> {
  const [, hourText, minuteText = '0', periodInitial] =
    TIME_PATTERN.exec(normalizeInput(text)) ?? [];
  if (hourText === undefined) return rejectInput('timeInvalid');

  const hour = Number(hourText);
  const minute = Number(minuteText);
  const minuteOfDay = hour * MINUTES_PER_HOUR + minute;
  const contradictsPeriod =
    (periodInitial === 'a' && hour > 12) || (periodInitial === 'p' && hour === 0);
  if (minute >= MINUTES_PER_HOUR || minuteOfDay > MINUTES_PER_DAY || contradictsPeriod) {
    return rejectInput('timeInvalid');
  }

  const initial = periodInitial ?? (hourText.startsWith('0') ? undefined : defaultPeriod?.[0]);
  if (initial === undefined || hour > 12) {
    return acceptValue(fromMinuteOfDay(minuteOfDay % MINUTES_PER_DAY));
  }
  const hourOfDay = (hour % 12) + (initial === 'p' ? 12 : 0);
  return acceptValue(fromMinuteOfDay(hourOfDay * MINUTES_PER_HOUR + minute));
}
