import type { Reader } from '../../database/database';
import { listUpcomingShifts } from '../../database/shifts';
import type { Shift } from '../../domain/records/shift';
import type { Instant } from '../../domain/time/instant';
import { addDays } from '../../domain/time/localDate';
import { toInstant, toLocalDate } from '../../domain/time/zonedTime';
import { createDeepLink } from '../../domain/wearables/deepLink';
import type { ShiftCard, Snapshot } from '../../domain/wearables/snapshot';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { createEmptyCard, createExpiredCard } from './messageCards';
import { toThemedColour, type SnapshotInput } from './snapshotInput';

/** Each shift adds up to four entries, and a Wear OS data item holds at most 100 KB. */
const MAX_SHIFT_COUNT = 14;

function createShiftCard(
  shift: Shift,
  shownAt: Instant,
  { formatter, referenceData }: SnapshotInput,
): ShiftCard {
  const { name, workplaceName, icon, colour } = getShiftIdentity(shift, referenceData);
  const [date, today] = [
    toLocalDate(shift.startAt, formatter.timezone),
    toLocalDate(shownAt, formatter.timezone),
  ];
  return {
    kind: 'shift',
    title: t('wearables.widgets.nextShift.title'),
    url: createDeepLink(`/calendar?date=${shift.date}`),
    startAt: shift.startAt,
    name,
    workplaceName,
    icon,
    colour: toThemedColour(colour),
    dayText:
      shownAt < shift.startAt
        ? formatter.formatRelativeDate(date, today)
        : t('wearables.widgets.nextShift.inProgress'),
    startText: formatter.formatTime(shift.startAt),
    endText: t('wearables.widgets.nextShift.until', { time: formatter.formatTime(shift.endAt) }),
    timeRangeText: formatter.formatTimeRange(shift),
  };
}

/** The instants at which the `dayText` of `shift` becomes Tomorrow, Today and Now. */
function listDayTextChanges({ startAt }: Shift, timezone: string): Instant[] {
  const date = toLocalDate(startAt, timezone);
  const midnights = [addDays(date, -1), date].map((day) => toInstant(day, '00:00', timezone));
  return [...new Set([...midnights, startAt])];
}

/** Each shift is shown from the end of the previous one until its own. */
export async function readNextShiftTimeline(
  reader: Reader,
  input: SnapshotInput,
): Promise<Snapshot['nextShift']> {
  const shifts = await listUpcomingShifts(reader, input.now, MAX_SHIFT_COUNT + 1);
  const entries: Snapshot['nextShift'][number][] = [];
  let fromAt = input.now;
  for (const shift of shifts.slice(0, MAX_SHIFT_COUNT)) {
    if (shift.endAt <= fromAt) continue;
    const changes = listDayTextChanges(shift, input.formatter.timezone).filter(
      (instant) => instant > fromAt,
    );
    for (const shownAt of [fromAt, ...changes]) {
      entries.push({ fromAt: shownAt, card: createShiftCard(shift, shownAt, input) });
    }
    fromAt = shift.endAt;
  }
  const createLastCard = shifts.length > MAX_SHIFT_COUNT ? createExpiredCard : createEmptyCard;
  return [...entries, { fromAt, card: createLastCard('nextShift') }];
}
