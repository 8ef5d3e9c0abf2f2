import type { Control } from 'react-hook-form';
import { t } from '../../i18n/translate';
import { Section } from '../Section';
import { FormTextField } from './FormTextField';

interface NoteCardProps {
  /** From `useDraftForm`. */
  control: Control<{ draft: object; text: string }>;
  placeholder: string;
}

export function NoteCard({ control, placeholder }: NoteCardProps) {
  return (
    <Section title={t('common.note')}>
      <FormTextField
        multiline
        isCard
        isLabelHidden
        control={control}
        name="text"
        label={t('common.note')}
        placeholder={placeholder}
      />
    </Section>
  );
}
