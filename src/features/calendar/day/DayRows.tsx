import { StyleSheet, View } from 'react-native';
import type {
  CalendarEntry,
  PlannedEntry,
  WorkedEntry,
} from '../../../domain/calendar/calendarDay';
import type { Leave } from '../../../domain/records/leave';
import type { Instant } from '../../../domain/time/instant';
import type { LocalDate } from '../../../domain/time/localDate';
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
import { formatWorkedStatus } from '../useDayLabel';

const NOTE_LINE_COUNT = 3;

interface Status {
  text: string;
  color: ColorName;
}

function listPlannedStatuses({ status, endAt }: PlannedEntry, now: Instant): Status[] {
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

export function EntryRow({ entry, date, now, onNavigate }: EntryRowProps) {
  const { formatDate, formatTime, formatTimeRange } = useFormatter();
  const identity = getShiftIdentity(entry, useReferenceData());
  const isRunning = entry.kind === 'worked' && entry.isClockedIn;
  const isContinued = entry.date < date;
  const startTime = formatTime(entry.startAt);
  const endedTitle = isContinued
    ? t('calendar.day.until', { time: formatTime(entry.endAt) })
    : formatTimeRange(entry);
  const title = isRunning ? t('calendar.day.since', { time: startTime }) : endedTitle;
  const note = entry.kind === 'planned' ? entry.shift.note : '';
  const lines = [
    isContinued
      ? t('calendar.day.startedOn', { date: formatDate(entry.date), time: startTime })
      : '',
    identity.description,
    note,
  ].filter(Boolean);
  const statuses =
    entry.kind === 'planned' ? listPlannedStatuses(entry, now) : listWorkedStatuses(entry);
  const editorPath = `/${entry.kind === 'planned' ? 'shift' : 'session'}/${encodeURIComponent(entry.id)}`;

  return (
    <ListRow
      title={title}
      leading={<ShiftBadge identity={identity} kind={entry.kind} />}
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

const styles = StyleSheet.create({
  statuses: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
