import { getCycleIndex } from '../../domain/roster/rotationCycle';
import type { LocalDate } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import { DateField } from '../../ui/fields/DateField';
import { FieldRow } from '../../ui/fields/FieldRow';
import { ValueButton } from '../../ui/fields/ValueButton';
import { ListCard } from '../../ui/ListCard';
import { EndRow } from './EndRow';
import type { DraftProps } from './rotationDraft';

interface ScheduleCardProps extends DraftProps {
  today: LocalDate;
  hasEndError: boolean;
  onAskToday: () => void;
}

export function ScheduleCard({
  draft,
  onChange,
  today,
  hasEndError,
  onAskToday,
}: ScheduleCardProps) {
  const todayIndex = getCycleIndex(draft, today);
  return (
    <ListCard>
      <FieldRow label={t('rotations.today.label')}>
        <ValueButton
          label={t('rotations.today.label')}
          text={
            todayIndex === null
              ? t('rotations.today.notRunning')
              : t('rotations.cycle.day', { day: todayIndex + 1 })
          }
          onPress={onAskToday}
        />
      </FieldRow>
      <FieldRow label={t('rotations.starts')}>
        <DateField
          label={t('rotations.starts')}
          value={draft.anchorDate}
          hasYear={!draft.anchorDate.startsWith(today.slice(0, 4))}
          onChange={(anchorDate) => onChange({ anchorDate })}
        />
      </FieldRow>
      <EndRow draft={draft} onChange={onChange} today={today} hasError={hasEndError} />
    </ListCard>
  );
}
