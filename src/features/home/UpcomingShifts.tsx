import { router } from 'expo-router';
import type { Shift } from '../../domain/records/shift';
import { t } from '../../i18n/translate';
import { useNow } from '../../state/useNow';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ActionRow, ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { DatedRow } from '../session/DatedRow';
import { NoShiftsCard } from './NoShiftsCard';

interface UpcomingShiftsProps {
  shifts: readonly Shift[];
  /** Otherwise the hero card already shows the first shift. */
  isClockedIn: boolean;
  maxRowCount: number;
}

const openNewShift = () => router.navigate('/shift/new');

export function UpcomingShifts({ shifts, isClockedIn, maxRowCount }: UpcomingShiftsProps) {
  const now = useNow();
  const upcomingShifts = shifts.filter(({ endAt }) => endAt > now);
  if (upcomingShifts.length === 0) return <NoShiftsCard />;

  const rows = upcomingShifts.slice(isClockedIn ? 0 : 1).slice(0, maxRowCount);
  if (rows.length === 0) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="calendar-plus" />}
          title={t('home.lastShift.title')}
          subtitle={t('home.lastShift.message')}
          onPress={openNewShift}
        />
      </ListCard>
    );
  }
  return (
    <Section title={t('home.comingUp')}>
      <ListCard>
        {rows.map((shift) => (
          <DatedRow
            key={shift.id}
            item={shift}
            kind="planned"
            onPress={() => router.navigate(`/shift/${shift.id}`)}
          />
        ))}
        {rows.length < maxRowCount && (
          <ActionRow label={t('home.empty.addShift')} onPress={openNewShift} />
        )}
      </ListCard>
    </Section>
  );
}
