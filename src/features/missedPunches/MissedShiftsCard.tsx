import { router } from 'expo-router';
import type { Shift } from '../../domain/records/shift';
import { t } from '../../i18n/translate';
import type { RecordProblemParams } from '../../queries/getRecordProblems';
import { ActionRow } from '../../ui/ListRow';
import { AttentionCard } from '../session/AttentionCard';
import { MissedShiftRow } from './MissedShiftRow';
import { useMissedShifts } from './useMissedShifts';

const MAX_ROW_COUNT = 2;

/** It renders nothing until one of `openShifts` has ended, and saves no shift that it does not show. */
export function MissedShiftsCard({
  openShifts,
  range,
  workplaceId,
}: RecordProblemParams & { openShifts: readonly Shift[] }) {
  const missed = useMissedShifts(openShifts);
  const count = missed.shifts.length;
  if (count === 0) return null;
  const params = { ...range, ...(workplaceId ? { workplaceId } : {}) };
  const isTruncated = count > MAX_ROW_COUNT;
  return (
    <AttentionCard
      icon="clock-alert-outline"
      color="statusBreak"
      title={t('home.missed.title', { count })}
      message={t('home.missed.message', { count })}
    >
      {missed.shifts.slice(0, isTruncated ? 1 : MAX_ROW_COUNT).map((shift) => (
        <MissedShiftRow key={shift.id} shift={shift} missed={missed} />
      ))}
      {isTruncated && (
        <ActionRow
          icon="format-list-bulleted"
          label={t('home.missed.showAll', { count })}
          onPress={() => router.navigate({ pathname: '/missed-shifts', params })}
        />
      )}
      {!isTruncated && count > 1 && (
        <ActionRow
          icon="check-all"
          label={t('home.missed.allWorked', { count })}
          onPress={() => missed.markWorked(missed.shifts)}
        />
      )}
    </AttentionCard>
  );
}
