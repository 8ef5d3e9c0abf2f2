import type { CalendarEntry } from '../../../domain/calendar/calendarDay';
import type { CalendarFilter } from '../../../domain/calendar/calendarFilter';
import { addDays, type LocalDate } from '../../../domain/time/localDate';
import { DAYS_PER_WEEK } from '../../../domain/time/units';
import { getShiftIdentity } from '../../../i18n/shiftIdentity';
import { t } from '../../../i18n/translate';
import { useReferenceData } from '../../../state/useSharedData';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { QueryView } from '../../../ui/QueryView';
import { Section } from '../../../ui/Section';
import { ShiftBadge } from '../../../ui/ShiftBadge';
import { useFormatter } from '../../../ui/useFormatter';
import { useCalendarRange } from '../useCalendarRange';

interface FollowingDaysProps {
  date: LocalDate;
  filter: CalendarFilter;
  onSelectDate: (date: LocalDate) => void;
}

/** The shifts and sessions of the seven days after `date`, under the day in a tablet's pane. */
export function FollowingDays({ date, filter, onSelectDate }: FollowingDaysProps) {
  const { formatDate, formatTimeRange } = useFormatter();
  const referenceData = useReferenceData();
  const range = { fromDate: addDays(date, 1), toDate: addDays(date, DAYS_PER_WEEK) };
  const query = useCalendarRange({ range, gridRange: range }, filter);

  function renderEntry(entry: CalendarEntry) {
    const identity = getShiftIdentity(entry, referenceData);
    return (
      <ListRow
        key={entry.id}
        title={formatDate(entry.date)}
        subtitle={`${identity.name} · ${formatTimeRange(entry)}`}
        leading={<ShiftBadge identity={identity} kind={entry.kind} size={36} />}
        hasChevron={false}
        onPress={() => onSelectDate(entry.date)}
      />
    );
  }

  return (
    <QueryView query={query}>
      {({ days }) => {
        const entries = days
          .flatMap((day) => day.entries)
          .filter((entry) =>
            entry.kind === 'worked' ? !entry.isClockedIn : entry.status === 'open',
          );
        if (entries.length === 0) return null;
        return (
          <Section title={t('calendar.day.following')}>
            <ListCard>{entries.map(renderEntry)}</ListCard>
          </Section>
        );
      }}
    </QueryView>
  );
}
