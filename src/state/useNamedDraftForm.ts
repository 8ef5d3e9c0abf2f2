import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { nameInput } from '../domain/input/inputSchemas';
import { useDiscardGuard } from '../ui/layout/useDiscardGuard';

interface FormValues<Draft = object> {
  name: string;
  draft: Draft;
}

export type NameControl = Control<FormValues>;

/** The form of an editor whose only typed text is a name. Pickers set every field of `draft`. */
export function useNamedDraftForm<Draft extends object>(
  createInitialValues: () => FormValues<Draft>,
  nameSchema: z.ZodType<string, string> = nameInput,
) {
  const [defaultValues] = useState<FormValues>(createInitialValues);
  const { control, formState, getValues, handleSubmit } = useForm<FormValues>({
    defaultValues,
    resolver: zodResolver(z.object({ name: nameSchema, draft: z.custom<object>() })),
  });
  const { field } = useController({ control, name: 'draft' });
  return {
    control,
    draft: field.value as Draft,
    isSubmitted: formState.isSubmitted,
    leaveScreen: useDiscardGuard(formState.isDirty),
    updateDraft: (changes: Partial<Draft>) => field.onChange({ ...getValues('draft'), ...changes }),
    /** Calls `onValid` with the trimmed name, or focuses the name and shows its error. */
    submitForm: (onValid: (name: string) => void) => {
      void handleSubmit(({ name }) => onValid(name))();
    },
  };
}
