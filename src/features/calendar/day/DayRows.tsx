import { StyleSheet, View } from 'react-native';
import type {
  CalendarEntry,
  PlannedEntry,
  WorkedEntry,
} from '../../../domain/calendar/calendarDay';
import type { Holiday } from '../../../domain/calendar/listHolidays';
import type { Leave } from '../../../domain/records/leave';
import { SHIFT_COLOURS } from '../../../domain/shiftColours';
import type { Instant } from '../../../domain/time/instant';
import type { LocalDate } from '../../../domain/time/localDate';
import { toLocalDate } from '../../../domain/time/zonedTime';
import { formatHours } from '../../../i18n/durations';
import { formatLeavePay, getLeaveIdentity } from '../../../i18n/leaveIdentity';
import { getShiftIdentity } from '../../../i18n/shiftIdentity';
import { t } from '../../../i18n/translate';
import { useReferenceData } from '../../../state/useSharedData';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { ShiftBadge } from '../../../ui/ShiftBadge';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme/colors';
import { SPACING } from '../../../ui/theme/metrics';
import { useFormatter } from '../../../ui/useFormatter';
import { formatPremiumPay } from '../../workplaces/premiums/premiumTexts';
import { HOLIDAY_ICON } from '../DayMarks';
import { formatWorkedStatus } from '../useDayLabel';

const NOTE_LINE_COUNT = 3;

interface Status {
  text: string;
  color: ColorName;
}

function listPlannedStatuses({ status, startAt, endAt }: PlannedEntry, now: Instant): Status[] {
  if (status === 'skipped' && now < startAt) {
    return [{ text: t('calendar.statuses.cancelled'), color: 'text' }];
  }
  if (status === 'skipped' || status === 'onLeave') {
    return [{ text: t(`calendar.statuses.${status}`), color: 'text' }];
  }
  const isMissed = status === 'open' && endAt <= now;
  return isMissed ? [{ text: t('calendar.statuses.missed'), color: 'statusBreak' }] : [];
}

const STATE_COLORS = {
  running: 'statusRunning',
  onBreak: 'statusBreak',
  review: 'statusBreak',
  saved: 'text',
} as const;

function listWorkedStatuses(entry: WorkedEntry): Status[] {
  const overtimeMin = entry.minutes?.overtimeMin ?? 0;
  const status: Status = { text: formatWorkedStatus(entry), color: STATE_COLORS[entry.state] };
  if (overtimeMin === 0) return [status];
  const overtimeText = t('calendar.overtimeHours', { hours: formatHours(overtimeMin) });
  return [status, { text: overtimeText, color: 'statusOvertime' }];
}

interface EntryRowProps {
  entry: CalendarEntry;
  /** The listed day, which follows `entry.date` for a shift that continues into it. */
  date: LocalDate;
  now: Instant;
  onNavigate: (path: string) => void;
}

/** A session listed under its shift's date can start on another, which `startLine` then names. */
function useEntryTimes(entry: CalendarEntry, date: LocalDate) {
  const { formatDate, formatTime, formatTimeRange, timezone } = useFormatter();
  const startDate = toLocalDate(entry.startAt, timezone);
  const time = formatTime(entry.startAt);
  const startLine =
    startDate === date ? '' : t('calendar.day.startedOn', { date: formatDate(startDate), time });
  if (entry.kind === 'worked' && entry.isClockedIn) {
    return { title: t('calendar.day.since', { time }), startLine };
  }
  const title =
    startDate < date && entry.date < date
      ? t('calendar.day.until', { time: formatTime(entry.endAt) })
      : formatTimeRange(entry);
  return { title, startLine };
}

export function EntryRow({ entry, date, now, onNavigate }: EntryRowProps) {
  const identity = getShiftIdentity(entry, useReferenceData());
  const { title, startLine } = useEntryTimes(entry, date);
  const isRunning = entry.kind === 'worked' && entry.isClockedIn;
  const isInactive = entry.kind === 'planned' && ['skipped', 'onLeave'].includes(entry.status);
  const colour = isInactive ? SHIFT_COLOURS.gray.light : identity.colour;
  const note = entry.kind === 'planned' ? entry.shift.note : '';
  const lines = [startLine, identity.description, note].filter(Boolean);
  const statuses =
    entry.kind === 'planned' ? listPlannedStatuses(entry, now) : listWorkedStatuses(entry);
  const editorPath = `/${entry.kind === 'planned' ? 'shift' : 'session'}/${encodeURIComponent(entry.id)}`;

  return (
    <ListRow
      title={title}
      titleColor={isInactive ? 'textSecondary' : 'text'}
      leading={<ShiftBadge identity={{ ...identity, colour }} kind={entry.kind} />}
      accessibilityLabel={[
        t(`calendar.${entry.kind}`),
        title,
        ...lines,
        ...statuses.map(({ text }) => text),
      ].join(', ')}
      subtitle={
        <>
          {lines.map((line, index) => (
            <Text
              key={index}
              variant="caption"
              color="textSecondary"
              numberOfLines={line === note ? NOTE_LINE_COUNT : undefined}
            >
              {line}
            </Text>
          ))}
          {statuses.length > 0 && (
            <View style={styles.statuses}>
              {statuses.map(({ text, color }) => (
                <Text key={text} variant="caption" weight="medium" color={color}>
                  {text}
                </Text>
              ))}
            </View>
          )}
        </>
      }
      // A session that is on the clock is controlled from Home.
      onPress={() => onNavigate(isRunning ? '/' : editorPath)}
    />
  );
}

export function LeaveRow({
  leave,
  onNavigate,
}: {
  leave: Leave;
  onNavigate: (path: string) => void;
}) {
  const { name, icon, colour } = getLeaveIdentity(leave.kind);
  const { workplaceName } = getShiftIdentity(
    { workplaceId: leave.workplaceId, templateId: null },
    useReferenceData(),
  );
  return (
    <ListRow
      title={name}
      subtitle={`${formatLeavePay(leave.paidMin)} · ${workplaceName}`}
      leading={<IconTile icon={icon} storedColour={colour} />}
      onPress={() => onNavigate(`/leave/${encodeURIComponent(leave.id)}`)}
    />
  );
}

export function HolidayRow({ holiday: { premium, workplace } }: { holiday: Holiday }) {
  const pay = formatPremiumPay(premium, workplace.currency, useFormatter());
  return (
    <ListRow
      title={premium.name}
      subtitle={`${pay} · ${workplace.name}`}
      leading={<IconTile icon={HOLIDAY_ICON} />}
    />
  );
}

const styles = StyleSheet.create({
  statuses: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
