import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/fields/FormTextField';
import { useLayout } from '../../ui/layout/useLayout';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/theme/metrics';
import type { usePayslipForm } from './usePayslipForm';

const HOUR_FIELDS = [
  { name: 'paidMin', labelKey: 'payslip.form.paidHours' },
  { name: 'overtimeMin', labelKey: 'payslip.form.overtimeHours' },
] as const;

interface PayslipFieldsProps {
  control: ReturnType<typeof usePayslipForm>['form']['control'];
  currency: string;
  hasAutoFocus: boolean;
}

export function PayslipFields({ control, currency, hasAutoFocus }: PayslipFieldsProps) {
  const { isLargeText } = useLayout();
  return (
    <Section title={t('payslip.form.title')} footnote={t('payslip.form.hoursHint')}>
      <Card>
        <FormTextField
          control={control}
          name="grossAmount"
          label={t('payslip.form.gross')}
          suffix={currency}
          keyboardType="decimal-pad"
          autoFocus={hasAutoFocus}
        />
        <View style={[styles.hours, !isLargeText && styles.hoursRow]}>
          {HOUR_FIELDS.map(({ name, labelKey }) => (
            <View key={name} style={!isLargeText && styles.hoursCell}>
              <FormTextField
                control={control}
                name={name}
                label={t(labelKey)}
                placeholder={t('payslip.form.optional')}
                keyboardType="numbers-and-punctuation"
              />
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  hours: { gap: SPACING.md },
  hoursRow: { flexDirection: 'row' },
  hoursCell: { flex: 1 },
});
