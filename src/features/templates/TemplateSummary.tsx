import { useWatch } from 'react-hook-form';
import { getTemplateLengthMin } from '../../domain/roster/templateShift';
import { formatDurationInWords, formatHours } from '../../i18n/durations';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { formatTemplateTimes } from '../../i18n/templateText';
import { t } from '../../i18n/translate';
import type { DraftControl } from '../../state/useDraftForm';
import { useReferenceData } from '../../state/useSharedData';
import { SummaryCard } from '../../ui/SummaryCard';
import { useFormatter } from '../../ui/useFormatter';
import { TemplateBadge } from './TemplateBadge';
import type { TemplateDraft } from './useTemplateForm';

export function TemplateSummary({
  control,
  draft,
}: {
  control: DraftControl;
  draft: TemplateDraft;
}) {
  const name = useWatch({ control, name: 'text' });
  const formatter = useFormatter();
  const referenceData = useReferenceData();
  const { unpaidBreakMin, workplaceId } = draft;
  return (
    <SummaryCard
      badge={<TemplateBadge template={draft} />}
      title={name.trim() || t('templates.editorTitle')}
      subtitle={
        workplaceId === null
          ? t('common.defaultWorkplaceName')
          : getShiftIdentity({ workplaceId, templateId: null }, referenceData).workplaceName
      }
      figure={formatTemplateTimes(draft, formatter)}
      caption={t(unpaidBreakMin > 0 ? 'templates.scheduledWithBreak' : 'templates.scheduled', {
        hours: formatHours(Math.max(0, getTemplateLengthMin(draft) - unpaidBreakMin)),
        duration: formatDurationInWords(unpaidBreakMin),
      })}
    />
  );
}
