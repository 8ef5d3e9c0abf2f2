import type { Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { listContinuedEntries, type CalendarDay } from '../../../domain/calendar/calendarDay';
import type { CalendarFilter } from '../../../domain/calendar/calendarFilter';
import type { Instant } from '../../../domain/time/instant';
import { t } from '../../../i18n/translate';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { IconTile } from '../../../ui/IconTile';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SPACING } from '../../../ui/theme/metrics';
import { EntryRow, LeaveRow } from './DayRows';
import { DayTemplates } from './DayTemplates';

interface DayContentProps {
  day: CalendarDay;
  filter: CalendarFilter;
  now: Instant;
  onNavigate: (href: Href) => void;
}

/** The body of the Day sheet on a phone, and of the day pane on a tablet. */
export function DayContent({ day, filter, now, onNavigate }: DayContentProps) {
  const entries = [...listContinuedEntries(day), ...day.entries];
  const sections = (['planned', 'worked'] as const)
    .map((kind) => ({ kind, members: entries.filter((entry) => entry.kind === kind) }))
    .filter(({ members }) => members.length > 0);

  /** A new record starts on this day, and inside the filter so that it shows afterwards. */
  function openEditor(pathname: string) {
    const { workplaceId, calendarId } = filter;
    const params = {
      date: day.date,
      ...(workplaceId && { workplaceId }),
      ...(calendarId && { calendarId }),
    };
    onNavigate({ pathname, params });
  }

  return (
    <>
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
          <ListCard>
            {members.map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                date={day.date}
                now={now}
                onNavigate={onNavigate}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <DayTemplates day={day} filter={filter} />
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            variant="tonal"
            icon="calendar-plus"
            label={t('calendar.day.addShift')}
            onPress={() => openEditor('/shift/new')}
          />
          <Button
            variant="tonal"
            icon="clock-plus-outline"
            label={t('calendar.day.addHours')}
            onPress={() => openEditor('/session/new')}
          />
        </ButtonRow>
        <Button
          variant="text"
          size="small"
          icon="beach"
          label={t('calendar.day.addLeave')}
          onPress={() => openEditor('/leave/new')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.xs, paddingTop: SPACING.xs } });
