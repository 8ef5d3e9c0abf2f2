import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/translate';
import { Card } from '../Card';
import { Section } from '../Section';
import { SPACING } from '../theme/metrics';
import { FormTextField } from './FormTextField';

interface NoteCardProps {
  /** From `useDraftForm`. */
  control: Control<{ draft: object; note: string }>;
  placeholder: string;
}

export function NoteCard({ control, placeholder }: NoteCardProps) {
  return (
    <Section title={t('common.note')}>
      <Card style={styles.card}>
        <FormTextField
          multiline
          isLabelHidden
          control={control}
          name="note"
          label={t('common.note')}
          placeholder={placeholder}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.sm } });
