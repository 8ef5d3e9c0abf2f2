import type { SessionRow } from '../domain/pay/report';
import {
  doRangesOverlap,
  toEpochMinute,
  type Instant,
  type InstantRange,
} from '../domain/time/instant';
import { toLocalDate } from '../domain/time/zonedTime';
import type { Formatter } from '../i18n/formatter';
import { t } from '../i18n/translate';

// `formatter` is for the session's own time zone throughout.

function isSameMinute(first: Instant, second: Instant): boolean {
  return toEpochMinute(first) === toEpochMinute(second);
}

/** False when rounding, the range or an overlap changed the times that count. */
export function isCountedAsRecorded({ session, startAt, endAt }: SessionRow): boolean {
  return isSameMinute(session.startAt, startAt) && isSameMinute(session.endAt, endAt);
}

/** `07:00`, or `Tue 19 Jan 07:00` when `instant` is not on the date of `row`. */
function formatPunch(instant: Instant, row: InstantRange, formatter: Formatter): string {
  const date = toLocalDate(instant, formatter.timezone);
  const time = formatter.formatTime(instant);
  return date === toLocalDate(row.startAt, formatter.timezone)
    ? time
    : `${formatter.formatDate(date)} ${time}`;
}

function describeOriginalPunches(row: SessionRow, formatter: Formatter): string | null {
  const { clockInAt, clockOutAt, startAt, endAt } = row.session;
  if (isSameMinute(clockInAt ?? startAt, startAt) && isSameMinute(clockOutAt ?? endAt, endAt)) {
    return null;
  }
  const punches = [
    clockInAt && t('timesheet.clockIn', { time: formatPunch(clockInAt, row, formatter) }),
    clockOutAt && t('timesheet.clockOut', { time: formatPunch(clockOutAt, row, formatter) }),
  ];
  return t('timesheet.originalPunches', { punches: punches.filter(Boolean).join(', ') });
}

/** The lines under a session's figures. `facts` lead the first line. */
export function describeSession(row: SessionRow, facts: string[], formatter: Formatter): string[] {
  const { session, currency, isRateMissing } = row;
  const breakTexts = session.breaks
    .map((item) => ({ ...item, endAt: item.endAt ?? session.endAt }))
    .filter((item) => doRangesOverlap(item, row))
    .sort((a, b) => a.startAt - b.startAt)
    .map((item) =>
      t(item.paid ? 'timesheet.paidBreak' : 'timesheet.unpaidBreak', {
        times: formatter.formatTimeRange(item),
      }),
    );
  const recordedTimes = [session.startAt, session.endAt].map((instant) =>
    formatPunch(instant, row, formatter),
  );
  const allFacts = [
    ...facts,
    ...breakTexts,
    session.source === 'manual' && t('timesheet.manual'),
    session.rateOverride &&
      t('timesheet.ownRate', { rate: formatter.formatRate(session.rateOverride, currency) }),
    isRateMissing && t('timesheet.noRate'),
  ];
  const lines = [
    allFacts.filter(Boolean).join(' · '),
    isCountedAsRecorded(row) ? null : t('timesheet.recorded', { times: recordedTimes.join(' – ') }),
    describeOriginalPunches(row, formatter),
    session.note && t('timesheet.note', { note: session.note }),
  ];
  return lines.flatMap((line) => line || []);
}
