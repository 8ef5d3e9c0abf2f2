import { router } from 'expo-router';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function NoSessionsCard({ range, today }: { range: DateRange; today: LocalDate }) {
  const isFuture = range.fromDate > today;
  const latestDate = range.toDate < today ? range.toDate : today;
  return (
    <EmptyState
      icon="clock-plus-outline"
      title={t('report.empty.title')}
      message={t(isFuture ? 'report.empty.futureMessage' : 'report.empty.message')}
    >
      {!isFuture && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('report.empty.action')}
          onPress={() => router.navigate(`/session/new?date=${latestDate}`)}
        />
      )}
    </EmptyState>
  );
}
