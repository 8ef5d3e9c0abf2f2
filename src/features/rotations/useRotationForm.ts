import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { generateRotation } from '../../commands/generateRotation';
import { allowBlank, nameInput } from '../../domain/input/inputSchemas';
import type { Rotation } from '../../domain/records/rotation';
import { validateCycle } from '../../domain/roster/rotationCycle';
import type { PatternName } from '../../domain/roster/rotationPatterns';
import { t } from '../../i18n/translate';
import { getGenerationPlan } from '../../queries/getGenerationPlan';
import { useAppContext } from '../../state/useAppContext';
import { useAppQuery } from '../../state/useAppQuery';
import { useCommand } from '../../state/useCommand';
import { useReferenceData } from '../../state/useSharedData';
import { useDiscardGuard } from '../../ui/layout/useDiscardGuard';
import { useToast } from '../../ui/overlays/ToastProvider';
import {
  createDraft,
  getPatternChanges,
  toGenerationRequest,
  type RotationDraft,
} from './rotationDraft';

const formSchema = z.object({ name: allowBlank(nameInput), draft: z.custom<RotationDraft>() });

function describeSkippedDays(count: number, isGenerated: boolean): string | undefined {
  if (count === 0) return undefined;
  const note = t('rotations.preview.skipped', { count });
  return isGenerated ? `${note} ${t('rotations.preview.refill')}` : note;
}

export function useRotationForm(stored?: Rotation, initialPattern?: PatternName) {
  const context = useAppContext();
  const referenceData = useReferenceData();
  const showToast = useToast();
  const [defaultValues] = useState(() => {
    const initialDraft = createDraft(context, referenceData, stored);
    const patternChanges =
      initialPattern && getPatternChanges(initialDraft, initialPattern, referenceData.templates);
    return { name: stored?.name ?? '', draft: { ...initialDraft, ...patternChanges } };
  });
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: zodResolver(formSchema),
  });
  const { value: draft, onChange: setDraft } = useController({ control, name: 'draft' }).field;
  const leave = useDiscardGuard(formState.isDirty);

  const isGenerated = Boolean(stored?.lastGeneratedDate);
  const defaultName = t(
    draft.patternName ? `rotations.patterns.${draft.patternName}` : 'rotations.defaultName',
  );
  const request = toGenerationRequest(draft);
  const { data: plan } = useAppQuery(['generationPlan', request], (queryContext) =>
    getGenerationPlan(queryContext, request),
  );

  const generate = useCommand(generateRotation, {
    onSuccess(result) {
      if (!result.isValid) {
        showToast({ isError: true, message: t(`rotations.errors.${result.code}`) });
        return;
      }
      const count = result.savedCount + result.deletedCount;
      const countMessage = t(isGenerated ? 'rotations.updated' : 'rotations.generated', { count });
      context.haptics.play('success');
      showToast({ message: count === 0 ? t('rotations.saved') : countMessage });
      leave(stored ? undefined : () => router.dismissTo('/calendar'));
    },
  });
  const submit = handleSubmit(({ name }) =>
    generate.run({ ...request, name: name ?? defaultName }),
  );

  const count = plan ? plan.shiftsToSave.length + plan.shiftIdsToDelete.length : 0;
  const countLabel = t(isGenerated ? 'rotations.update' : 'rotations.generate', { count });
  return {
    control,
    draft,
    changeDraft: (changes: Partial<RotationDraft>) => setDraft({ ...draft, ...changes }),
    defaultName,
    isGenerated,
    isGenerating: generate.isPending,
    isSubmitted: formState.isSubmitted,
    errorCode: validateCycle(draft),
    skippedNote: plan && describeSkippedDays(plan.skippedCount, isGenerated),
    submitLabel: count === 0 && isGenerated ? t('common.save') : countLabel,
    submit: () => void submit(),
    leave,
  };
}

export type RotationForm = ReturnType<typeof useRotationForm>;
