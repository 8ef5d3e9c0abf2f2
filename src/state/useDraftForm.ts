import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { noteInput } from '../domain/input/inputSchemas';
import { useDiscardGuard } from '../ui/layout/useDiscardGuard';

/** The form of an editor whose only typed text is a note. Pickers set every field of `draft`. */
export function useDraftForm<Draft extends object>(initialDraft: Draft, initialNote: string) {
  const { control, formState, handleSubmit, getValues, setValue } = useForm<{
    draft: object;
    note: string;
  }>({
    defaultValues: { draft: initialDraft, note: initialNote },
    resolver: zodResolver(z.object({ draft: z.custom<object>(), note: noteInput })),
  });
  return {
    control,
    isDirty: formState.isDirty,
    draft: useWatch({ control, name: 'draft' }) as Draft,
    leaveScreen: useDiscardGuard(formState.isDirty),
    updateDraft: (changes: Partial<Draft>) => {
      setValue('draft', { ...getValues('draft'), ...changes }, { shouldDirty: true });
    },
    /** Calls `onValid` with the trimmed note, or focuses the note and shows its error. */
    submitForm: (onValid: (note: string) => void) => {
      void handleSubmit(({ note }) => onValid(note))();
    },
  };
}
