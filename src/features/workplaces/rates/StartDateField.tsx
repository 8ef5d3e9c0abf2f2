import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../../domain/time/localDate';
import { t } from '../../../i18n/translate';
import { DateField } from '../../../ui/fields/DateField';
import { FieldRow } from '../../../ui/fields/FieldRow';
import { SPACING } from '../../../ui/theme/metrics';

interface StartDateFieldProps {
  value: LocalDate;
  hint?: string;
  onChange: (date: LocalDate) => void;
}

/** The date from which a change applies, inside a dialog. */
export function StartDateField({ hint, ...field }: StartDateFieldProps) {
  const label = t('workplaces.history.startDate');
  return (
    <View style={styles.withoutRowPadding}>
      <FieldRow label={label} hint={hint}>
        <DateField hasYear label={label} {...field} />
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  withoutRowPadding: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
});
