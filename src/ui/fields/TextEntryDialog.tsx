import { useState } from 'react';
import type { z } from 'zod';
import { t } from '../../i18n/translate';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../overlays/Dialog';
import { TextField, type TextFieldProps } from './TextField';

interface TextEntryDialogProps<Value> extends Pick<
  TextFieldProps,
  'hint' | 'suffix' | 'keyboardType' | 'placeholder'
> {
  title: string;
  message?: string;
  initialText: string;
  /** From domain/input/inputSchemas. */
  schema: z.ZodType<Value, string>;
  onSubmit: (value: Value) => void;
  onClose: () => void;
}

function TextEntry<Value>({
  title,
  initialText,
  schema,
  onSubmit,
  onClose,
  ...field
}: Omit<TextEntryDialogProps<Value>, 'message'>) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  function submitText() {
    const result = schema.safeParse(text);
    if (!result.success) {
      setError(result.error.issues[0]?.message);
      return;
    }
    onClose();
    onSubmit(result.data);
  }

  return (
    <>
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus
        isLarge
        isLabelHidden
        label={title}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <ButtonRow>
        <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.done')} onPress={submitText} />
      </ButtonRow>
    </>
  );
}

/** Asks for one typed value, such as a rate or a duration, and submits only a valid one. */
export function TextEntryDialog<Value>({ message, ...entry }: TextEntryDialogProps<Value>) {
  return (
    <Dialog title={entry.title} message={message} onClose={entry.onClose}>
      <TextEntry {...entry} />
    </Dialog>
  );
}
