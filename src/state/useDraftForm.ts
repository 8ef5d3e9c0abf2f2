import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useDiscardGuard } from '../ui/layout/useDiscardGuard';

interface FormValues<Draft = object> {
  draft: Draft;
  text: string;
}

export type DraftControl = Control<FormValues>;

/**
 * The form of an editor with one typed field, `text`, which is a name or a note. Pickers set every
 * field of `draft`.
 */
export function useDraftForm<Draft extends object>(
  textSchema: z.ZodType<string, string>,
  createInitialValues: () => FormValues<Draft>,
) {
  const [defaultValues] = useState<FormValues>(createInitialValues);
  const { control, formState, getValues, handleSubmit } = useForm<FormValues>({
    defaultValues,
    resolver: zodResolver(z.object({ draft: z.custom<object>(), text: textSchema })),
  });
  const { field } = useController({ control, name: 'draft' });
  return {
    control,
    draft: field.value as Draft,
    isDirty: formState.isDirty,
    isSubmitted: formState.isSubmitted,
    leaveScreen: useDiscardGuard(formState.isDirty),
    updateDraft: (changes: Partial<Draft>) => field.onChange({ ...getValues('draft'), ...changes }),
    /** Calls `onValid` with the trimmed text, or focuses its field and shows the error. */
    submitForm: (onValid: (text: string) => void) => {
      void handleSubmit(({ text }) => onValid(text))();
    },
  };
}
