import { z } from 'zod';
import { t } from '../../i18n/translate';
import { TextEntryDialog } from '../../ui/fields/TextEntryDialog';

interface WholeNumberDialogProps {
  title: string;
  value: number | null;
  maximum: number;
  onSubmit: (value: number) => void;
  onClose: () => void;
}

/** Asks for a whole number from 1 to `maximum`. */
export function WholeNumberDialog({ value, maximum, ...dialog }: WholeNumberDialogProps) {
  const error = t('rotations.errors.wholeNumber', { maximum });
  return (
    <TextEntryDialog
      {...dialog}
      keyboardType="number-pad"
      initialText={String(value ?? '')}
      schema={z.string().transform(Number).pipe(z.int(error).min(1, error).max(maximum, error))}
    />
  );
}
