import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { saveTemplate, type SaveTemplateInput } from '../../commands/saveTemplate';
import { nameInput } from '../../domain/input/inputSchemas';
import type { Template } from '../../domain/records/template';
import { pickUnusedColour } from '../../domain/roster/pickUnusedColour';
import { DEFAULT_SHIFT_ICON } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useAppContext } from '../../state/useAppContext';
import { useCommand } from '../../state/useCommand';
import { useNewRecordParams } from '../../state/useNewRecordParams';
import { useReferenceData } from '../../state/useSharedData';
import { useDiscardGuard } from '../../ui/layout/useDiscardGuard';
import { useToast } from '../../ui/overlays/ToastProvider';

/** The editor's values, apart from the name. */
export type TemplateDraft = Omit<SaveTemplateInput['template'], 'name'>;

const formSchema = z.object({ name: nameInput, draft: z.custom<TemplateDraft>() });

export function useTemplateForm(stored: Template | undefined) {
  const { createId } = useAppContext();
  const { templates } = useReferenceData();
  const { workplaceId } = useNewRecordParams();
  const showToast = useToast();
  const [defaultValues] = useState((): z.input<typeof formSchema> => ({
    name: stored?.name ?? '',
    draft: stored ?? {
      id: createId(),
      startTime: '09:00',
      endTime: '17:00',
      unpaidBreakMin: 0,
      workplaceId,
      colour: pickUnusedColour(templates),
      icon: DEFAULT_SHIFT_ICON,
      archived: false,
    },
  }));
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: zodResolver(formSchema),
  });
  const { value: draft, onChange: setDraft } = useController({ control, name: 'draft' }).field;
  const leave = useDiscardGuard(formState.isDirty);
  /** Set while the user is asked whether this many future shifts follow the edit. */
  const [futureShiftCount, setFutureShiftCount] = useState<number | null>(null);

  const save = useCommand(saveTemplate, {
    onSuccess(result) {
      if (result.status === 'saved') leave();
      else if (result.status === 'needsChoice') setFutureShiftCount(result.shiftCount);
      else showToast({ isError: true, message: t('templates.breakTooLong') });
    },
  });

  function submit(futureShifts?: SaveTemplateInput['futureShifts']) {
    setFutureShiftCount(null);
    void handleSubmit(({ name }) => save.run({ template: { ...draft, name }, futureShifts }))();
  }

  return {
    control,
    name: useWatch({ control, name: 'name' }),
    draft,
    changeDraft: (changes: Partial<TemplateDraft>) => setDraft({ ...draft, ...changes }),
    futureShiftCount,
    cancelSubmit: () => setFutureShiftCount(null),
    submit,
    leave,
  };
}
