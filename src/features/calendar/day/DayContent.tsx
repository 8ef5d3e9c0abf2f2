import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  listContinuedEntries,
  listOpenShiftsOfDay,
  type CalendarEntry,
} from '../../../domain/calendar/calendarDay';
import { findById } from '../../../domain/referenceData';
import { t } from '../../../i18n/translate';
import { useNow } from '../../../state/useNow';
import { IconTile } from '../../../ui/IconTile';
import { TwoPane } from '../../../ui/layout/TwoPane';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { MissedShiftButtons } from '../../missedPunches/MissedShiftButtons';
import { useMissedShifts } from '../../missedPunches/useMissedShifts';
import { DayActions, type DayActionsProps } from './DayActions';
import { EntryRow, HolidayRow, LeaveRow } from './DayRows';
import { DayTemplates } from './DayTemplates';

interface DayContentProps extends Omit<DayActionsProps, 'now'> {
  /** Puts the controls beside the day's records, instead of under them. */
  isWide?: boolean;
  /** Ends the column that holds the day's records. */
  footer?: ReactNode;
}

/** The body of the Day sheet on a phone, and of the day pane on a tablet. */
export function DayContent({ isWide, footer, ...props }: DayContentProps) {
  const { day, filter, onNavigate } = props;
  const now = useNow();
  const missed = useMissedShifts(listOpenShiftsOfDay(day));
  const entries = [...listContinuedEntries(day), ...day.entries];
  const sections = (['planned', 'worked'] as const)
    .map((kind) => ({ kind, members: entries.filter((entry) => entry.kind === kind) }))
    .filter(({ members }) => members.length > 0);

  function renderEntry(entry: CalendarEntry) {
    const missedShift = findById(missed.shifts, entry.id);
    return (
      <View key={entry.id}>
        <EntryRow entry={entry} date={day.date} now={now} onNavigate={onNavigate} />
        {missedShift && <MissedShiftButtons shift={missedShift} missed={missed} />}
      </View>
    );
  }

  const records = (
    <>
      {day.holidays.length > 0 && (
        <ListCard>
          {day.holidays.map((holiday) => (
            <HolidayRow key={`${holiday.workplace.id}/${holiday.premium.id}`} holiday={holiday} />
          ))}
        </ListCard>
      )}
      {entries.length + day.leaves.length === 0 && (
        <ListCard>
          <ListRow
            title={t('calendar.day.emptyTitle')}
            subtitle={t('calendar.day.emptyMessage')}
            leading={<IconTile icon="sofa-single-outline" color="textSecondary" />}
          />
        </ListCard>
      )}
      {day.leaves.length > 0 && (
        <Section title={t('calendar.leave')}>
          <ListCard>
            {day.leaves.map((leave) => (
              <LeaveRow key={leave.id} leave={leave} onNavigate={onNavigate} />
            ))}
          </ListCard>
        </Section>
      )}
      {sections.map(({ kind, members }) => (
        <Section key={kind} title={t(`calendar.${kind}`)}>
          <ListCard>{members.map(renderEntry)}</ListCard>
        </Section>
      ))}
    </>
  );
  const controls = (
    <>
      <DayTemplates day={day} filter={filter} />
      <DayActions {...props} now={now} />
    </>
  );
  if (isWide) {
    const primary = (
      <>
        {records}
        {footer}
      </>
    );
    return <TwoPane primary={primary} secondary={controls} />;
  }
  return (
    <>
      {records}
      {controls}
      {footer}
    </>
  );
}
