import { router } from 'expo-router';
import { useState } from 'react';
import { generateRotation } from '../../commands/generateRotation';
import { allowBlank, nameInput } from '../../domain/input/inputSchemas';
import type { Rotation } from '../../domain/records/rotation';
import { findNextWorkDate, validateCycle } from '../../domain/roster/rotationCycle';
import type { PatternName } from '../../domain/roster/rotationPatterns';
import { getMonthRange, type LocalDate } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import { getGenerationPlan } from '../../queries/getGenerationPlan';
import { useAppContext } from '../../state/useAppContext';
import { useAppQuery } from '../../state/useAppQuery';
import { useCommand } from '../../state/useCommand';
import { useDraftForm } from '../../state/useDraftForm';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { useToast } from '../../ui/overlays/ToastProvider';
import { createDraft, getPatternChanges, toGenerationRequest } from './rotationDraft';

const optionalNameInput = allowBlank(nameInput).transform((name) => name ?? '');

function describeSkippedDays(count: number, isGenerated: boolean): string | undefined {
  if (count === 0) return undefined;
  const note = t('rotations.preview.skipped', { count });
  return isGenerated ? `${note} ${t('rotations.preview.refill')}` : note;
}

function getSubmitLabel(count: number, isGenerated: boolean, isGenerating: boolean): string {
  if (isGenerating) return t(isGenerated ? 'rotations.updating' : 'rotations.generating');
  if (!isGenerated) return t('rotations.generate', { count });
  return count === 0 ? t('common.save') : t('rotations.update', { count });
}

/** Opens on `firstShiftDate` when that is in a later month, because today's would look unchanged. */
function openCalendar(firstShiftDate: LocalDate | null, today: LocalDate) {
  const isInLaterMonth = firstShiftDate !== null && firstShiftDate > getMonthRange(today).toDate;
  router.dismissTo({
    pathname: '/calendar',
    params: isInLaterMonth ? { date: firstShiftDate } : {},
  });
}

export function useRotationForm(stored?: Rotation, initialPattern?: PatternName) {
  const context = useAppContext();
  const referenceData = useReferenceData();
  const showToast = useToast();
  const today = useToday();
  const { submitForm, ...form } = useDraftForm(optionalNameInput, () => {
    const initialDraft = createDraft(context, referenceData, stored);
    const patternChanges =
      initialPattern && getPatternChanges(initialDraft, initialPattern, referenceData);
    return { text: stored?.name ?? '', draft: { ...initialDraft, ...patternChanges } };
  });
  const { draft } = form;
  // The plan is empty once it is stored, and the button must not show that while the screen closes.
  const [isClosing, setIsClosing] = useState(false);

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
      setIsClosing(true);
      form.leaveScreen(
        stored ? undefined : () => openCalendar(findNextWorkDate(draft, today), today),
      );
    },
  });

  function submitRotation() {
    submitForm((name) =>
      generate.run({
        ...request,
        name: name || defaultName,
        newTemplateWorkplaceId: draft.starterWorkplaceId,
      }),
    );
  }

  const errorCode = validateCycle(draft);
  const isGenerating = isClosing || (generate.isPending && errorCode === null);
  const changeCount = plan ? plan.shiftsToSave.length + plan.shiftIdsToDelete.length : 0;
  return {
    ...form,
    defaultName,
    isGenerated,
    isGenerating,
    errorCode,
    skippedNote: plan && describeSkippedDays(plan.skippedCount, isGenerated),
    submitLabel: getSubmitLabel(changeCount, isGenerated, isGenerating),
    submitRotation,
  };
}

export type RotationForm = ReturnType<typeof useRotationForm>;
