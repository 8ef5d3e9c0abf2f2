import type { Reader } from '../../database/database';
import { listUnsavedSessions } from '../../database/sessions';
import { computeReport } from '../../domain/pay/computeReport';
import type { Report } from '../../domain/pay/report';
import { getWeekDays, type WeekDay } from '../../domain/session/weekDays';
import { addDays, getWeekRange, type DateRange } from '../../domain/time/localDate';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import { toInstantRange, toLocalDate } from '../../domain/time/zonedTime';
import { createDeepLink } from '../../domain/wearables/deepLink';
import type { DayTile, MessageCard, Snapshot, WeekCard } from '../../domain/wearables/snapshot';
import { formatHours } from '../../i18n/durations';
import { getLeaveIdentity } from '../../i18n/leaveIdentity';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { describeWeekDay } from '../../i18n/weekDayText';
import { readPayInput } from '../getPayInput';
import { createEmptyCard, createExpiredCard } from './messageCards';
import { toThemedColour, type SnapshotInput } from './snapshotInput';

function createDayTile(day: WeekDay, { formatter, referenceData }: SnapshotInput): DayTile {
  const tile = {
    label: formatter.formatDate(day.date, 'weekdayNarrow'),
    description: describeWeekDay(day, formatter.formatDate(day.date, 'weekday'), referenceData),
  };
  if (day.kind === 'off') return tile;
  const { icon, colour } =
    day.kind === 'leave' ? getLeaveIdentity(day.leaveKind) : getShiftIdentity(day, referenceData);
  return {
    ...tile,
    work: { icon, colour: toThemedColour(colour), isWorked: day.kind === 'worked' },
  };
}

/** Until the week has earned something, the third figure is its overtime. */
function createFigures({ totals, pay }: Report, { formatter }: SnapshotInput): WeekCard['figures'] {
  const amounts = pay
    .filter(({ lines }) => lines.length > 0)
    .map(({ gross, currency }) => formatter.formatMoney(gross, currency));
  return [
    { label: t('wearables.widgets.week.paid'), value: formatHours(totals.paidMin) },
    { label: t('common.figures.scheduled'), value: formatHours(totals.scheduledMin) },
    amounts.length > 0
      ? { label: t('common.figures.gross'), value: amounts.join(' + ') }
      : { label: t('common.figures.overtime'), value: formatHours(totals.overtimeMin) },
  ];
}

/** As on Home, the figures count saved sessions, and a day with any session shows as worked. */
async function readWeekCard(
  reader: Reader,
  range: DateRange,
  input: SnapshotInput,
): Promise<WeekCard | MessageCard> {
  const payInput = await readPayInput(reader, { range });
  const sessions = [...payInput.sessions, ...(await listUnsavedSessions(reader))];
  const days = getWeekDays({ ...payInput, sessions }, range, input.formatter.timezone);
  const report = computeReport(payInput, { range });
  if (report.totals.workedMin === 0 && days.every(({ kind }) => kind === 'off'))
    return createEmptyCard('week');
  return {
    kind: 'week',
    title: t('wearables.widgets.week.title'),
    url: createDeepLink('/report'),
    figures: createFigures(report, input),
    days: days.map((day) => createDayTile(day, input)),
  };
}

/** The current week and the next. */
export async function readWeekTimeline(
  reader: Reader,
  input: SnapshotInput,
): Promise<Snapshot['week']> {
  const { timezone } = input.formatter;
  const { weekStart } = input.referenceData.settings;
  const today = toLocalDate(input.now, timezone);
  const nextWeek = getWeekRange(addDays(today, DAYS_PER_WEEK), weekStart);
  const { startAt, endAt } = toInstantRange(nextWeek, timezone);
  return [
    { fromAt: input.now, card: await readWeekCard(reader, getWeekRange(today, weekStart), input) },
    { fromAt: startAt, card: await readWeekCard(reader, nextWeek, input) },
    { fromAt: endAt, card: createExpiredCard('week') },
  ];
}
