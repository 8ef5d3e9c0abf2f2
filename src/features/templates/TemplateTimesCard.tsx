import { useState } from 'react';
import { createDurationInput } from '../../domain/input/inputSchemas';
import { isBreakTooLong, isOvernight } from '../../domain/roster/templateShift';
import { MINUTES_PER_DAY } from '../../domain/time/units';
import { formatDurationInWords } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { FieldRow } from '../../ui/fields/FieldRow';
import { TextEntryDialog } from '../../ui/fields/TextEntryDialog';
import { TimeField } from '../../ui/fields/TimeField';
import { ValueButton } from '../../ui/fields/ValueButton';
import { WorkplaceRow } from '../../ui/fields/WorkplaceRow';
import { ListCard } from '../../ui/ListCard';
import type { TemplateDraft } from './useTemplateForm';

const breakInput = createDurationInput({ defaultUnit: 'minutes', maximumMin: MINUTES_PER_DAY });

interface TemplateTimesCardProps {
  draft: TemplateDraft;
  onChange: (changes: Partial<TemplateDraft>) => void;
}

export function TemplateTimesCard({ draft, onChange }: TemplateTimesCardProps) {
  const { workplaces } = useReferenceData();
  const [isTypingBreak, setIsTypingBreak] = useState(false);
  const hasBreakError = isBreakTooLong(draft);
  return (
    <>
      <ListCard>
        <FieldRow label={t('templates.startTime')}>
          <TimeField
            label={t('templates.startTime')}
            value={draft.startTime}
            onChange={(startTime) => onChange({ startTime })}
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
          <ValueButton
            label={t('templates.unpaidBreak')}
            text={formatDurationInWords(draft.unpaidBreakMin)}
            hasError={hasBreakError}
            onPress={() => setIsTypingBreak(true)}
          />
        </FieldRow>
        <WorkplaceRow
          workplaces={workplaces}
          value={draft.workplaceId}
          onChange={(workplaceId) => onChange({ workplaceId })}
        />
      </ListCard>
      {isTypingBreak && (
        <TextEntryDialog
          title={t('templates.unpaidBreak')}
          hint={t('templates.breakHint')}
          suffix={t('templates.breakSuffix')}
          keyboardType="numbers-and-punctuation"
          initialText={String(draft.unpaidBreakMin)}
          schema={breakInput}
          onSubmit={(unpaidBreakMin) => onChange({ unpaidBreakMin })}
          onClose={() => setIsTypingBreak(false)}
        />
      )}
    </>
  );
}
