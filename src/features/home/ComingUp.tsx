import { router } from 'expo-router';
import type { Shift } from '../../domain/records/shift';
import { t } from '../../i18n/translate';
import { useNow } from '../../state/useNow';
import { ListCard } from '../../ui/ListCard';
import { ActionRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { DatedRow } from '../session/DatedRow';
import { NoShiftsCard } from './NoShiftsCard';

interface ComingUpProps {
  shifts: readonly Shift[];
  /** Otherwise the hero card already shows the first shift. */
  isClockedIn: boolean;
  maxRowCount: number;
}

export function ComingUp({ shifts, isClockedIn, maxRowCount }: ComingUpProps) {
  const now = useNow();
  const upcomingShifts = shifts.filter(({ endAt }) => endAt > now);
  if (upcomingShifts.length === 0) return <NoShiftsCard />;

  const rows = upcomingShifts.slice(isClockedIn ? 0 : 1).slice(0, maxRowCount);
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
          <ActionRow
            label={t('home.empty.addShift')}
            onPress={() => router.navigate('/shift/new')}
          />
        )}
      </ListCard>
    </Section>
  );
}
