import { changeStartTime, isBreakTooLong, isOvernight } from '../../domain/roster/templateShift';
import { MINUTES_PER_DAY } from '../../domain/time/units';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { DurationField } from '../../ui/fields/DurationField';
import { FieldRow } from '../../ui/fields/FieldRow';
import { TimeField } from '../../ui/fields/TimeField';
import { WorkplaceRow } from '../../ui/fields/WorkplaceRow';
import { ListCard } from '../../ui/ListCard';
import type { TemplateDraft } from './useTemplateForm';

interface TemplateTimesCardProps {
  draft: TemplateDraft;
  onChange: (changes: Partial<TemplateDraft>) => void;
}

export function TemplateTimesCard({ draft, onChange }: TemplateTimesCardProps) {
  const { workplaces } = useReferenceData();
  const hasBreakError = isBreakTooLong(draft);
  return (
    <ListCard>
      <FieldRow label={t('templates.startTime')}>
        <TimeField
          label={t('templates.startTime')}
          value={draft.startTime}
          onChange={(startTime) => onChange(changeStartTime(draft, startTime))}
        />
      </FieldRow>
      <FieldRow label={t('templates.endTime')}>
        <TimeField
          label={t('templates.endTime')}
          value={draft.endTime}
          isNextDay={isOvernight(draft)}
          onChange={(endTime) => onChange({ endTime })}
        />
      </FieldRow>
      <FieldRow
        label={t('templates.unpaidBreak')}
        error={hasBreakError ? t('templates.breakTooLong') : undefined}
      >
        <DurationField
          label={t('templates.unpaidBreak')}
          hint={t('templates.breakHint')}
          defaultUnit="minutes"
          maximumMin={MINUTES_PER_DAY}
          valueMin={draft.unpaidBreakMin}
          hasError={hasBreakError}
          onChange={(unpaidBreakMin) => onChange({ unpaidBreakMin })}
        />
      </FieldRow>
      <WorkplaceRow
        workplaces={workplaces}
        value={draft.workplaceId}
        onChange={(workplaceId) => onChange({ workplaceId })}
      />
    </ListCard>
  );
}
