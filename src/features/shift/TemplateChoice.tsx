import type { Template } from '../../domain/records/template';
import { listActiveTemplates } from '../../domain/roster/listActiveTemplates';
import type { ShiftDraft } from '../../domain/shifts/shiftDraft';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Section } from '../../ui/Section';
import { TemplateChips } from './TemplateChips';

interface TemplateChoiceProps {
  templateId: string | null;
  onChange: (changes: Partial<ShiftDraft>) => void;
}

/** Choosing a template copies its times, break and workplace. Unchecking it keeps them. */
export function TemplateChoice({ templateId, onChange }: TemplateChoiceProps) {
  const referenceData = useReferenceData();
  const activeTemplates = listActiveTemplates(referenceData);
  const templates = referenceData.templates.filter(
    (template) => activeTemplates.includes(template) || template.id === templateId,
  );
  if (templates.length === 0) return null;

  function toggleTemplate({ id, startTime, endTime, unpaidBreakMin, workplaceId }: Template) {
    if (id === templateId) onChange({ templateId: null });
    else onChange({ templateId: id, startTime, endTime, unpaidBreakMin, workplaceId });
  }

  return (
    <Section title={t('shift.template')}>
      <TemplateChips templates={templates} selectedIds={[templateId]} onToggle={toggleTemplate} />
    </Section>
  );
}
