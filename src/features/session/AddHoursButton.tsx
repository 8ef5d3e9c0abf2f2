import { router } from 'expo-router';
import type { DateRange } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import { useToday } from '../../state/useNow';
import { Button } from '../../ui/Button';

interface AddHoursButtonProps {
  range: DateRange;
  /** Null is the default workplace. */
  workplaceId: string | null;
}

/** Opens a new session on the latest date of `range` that is not in the future. */
export function AddHoursButton({ range, workplaceId }: AddHoursButtonProps) {
  const today = useToday();
  const date = range.toDate < today ? range.toDate : today;
  const params = workplaceId === null ? { date } : { date, workplaceId };
  return (
    <Button
      variant="tonal"
      icon="plus"
      label={t('session.addHours')}
      onPress={() => router.navigate({ pathname: '/session/new', params })}
    />
  );
}
