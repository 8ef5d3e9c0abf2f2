import { useState } from 'react';
import { saveTemplate, type SaveTemplateInput } from '../../commands/saveTemplate';
import { nameInput } from '../../domain/input/inputSchemas';
import type { Template } from '../../domain/records/template';
import { pickUnusedColour } from '../../domain/roster/pickUnusedColour';
import { classifyTemplate, STARTER_TEMPLATES } from '../../domain/roster/starterTemplates';
import { t } from '../../i18n/translate';
import { useAppContext } from '../../state/useAppContext';
import { useCommand } from '../../state/useCommand';
import { useDraftForm } from '../../state/useDraftForm';
import { useNewRecordParams } from '../../state/useNewRecordParams';
import { useReferenceData } from '../../state/useSharedData';
import { useToast } from '../../ui/overlays/ToastProvider';

/** The editor's values, apart from the name. */
export type TemplateDraft = Omit<SaveTemplateInput['template'], 'name'>;

export function useTemplateForm(stored: Template | undefined) {
  const { createId } = useAppContext();
  const { templates } = useReferenceData();
  const { workplaceId } = useNewRecordParams();
  const showToast = useToast();
  const { submitForm, ...form } = useDraftForm<TemplateDraft>(nameInput, () => ({
    text: stored?.name ?? '',
    draft: stored ?? {
      id: createId(),
      startTime: '09:00',
      endTime: '17:00',
      unpaidBreakMin: 0,
      workplaceId,
      colour: pickUnusedColour(templates),
      icon: null,
      archived: false,
    },
  }));
  // A new template's icon follows its times until the user picks one.
  const suggestedIcon = stored ? null : STARTER_TEMPLATES[classifyTemplate(form.draft)].icon;
  const draft = { ...form.draft, icon: form.draft.icon ?? suggestedIcon };
  /** Set while the user is asked whether this many future shifts follow the edit. */
  const [futureShiftCount, setFutureShiftCount] = useState<number | null>(null);

  const save = useCommand(saveTemplate, {
    onSuccess(result) {
      if (result.status === 'saved') form.leaveScreen();
      else if (result.status === 'needsChoice') setFutureShiftCount(result.shiftCount);
      else showToast({ isError: true, message: t('templates.breakTooLong') });
    },
  });

  function submitTemplate(futureShifts?: SaveTemplateInput['futureShifts']) {
    setFutureShiftCount(null);
    submitForm((name) => save.run({ template: { ...draft, name }, futureShifts }));
  }

  return {
    ...form,
    draft,
    futureShiftCount,
    cancelSubmission: () => setFutureShiftCount(null),
    submitTemplate,
  };
}
