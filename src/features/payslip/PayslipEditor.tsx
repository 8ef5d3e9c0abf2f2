import { Keyboard, StyleSheet, View } from 'react-native';
import { deletePayslip } from '../../commands/deletePayslip';
import { savePayslip } from '../../commands/savePayslip';
import { comparePayslip } from '../../domain/payslip/comparePayslip';
import { t } from '../../i18n/translate';
import type { PayslipCheck } from '../../queries/getPayslipCheck';
import { useCommand } from '../../state/useCommand';
import { useUndoToast } from '../../state/useUndoToast';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/fields/FormTextField';
import { IconButton } from '../../ui/IconButton';
import { goBack } from '../../ui/layout/goBack';
import { StackScreen } from '../../ui/layout/StackScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useDiscardGuard } from '../../ui/layout/useDiscardGuard';
import { useLayout } from '../../ui/layout/useLayout';
import { useToast } from '../../ui/overlays/ToastProvider';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/theme/metrics';
import { CausesSection } from './CausesSection';
import { ComparisonCard } from './ComparisonCard';
import { usePayslipForm } from './usePayslipForm';

const HOUR_FIELDS = [
  { name: 'paidMin', labelKey: 'payslip.form.paidHours' },
  { name: 'overtimeMin', labelKey: 'payslip.form.overtimeHours' },
] as const;

export function PayslipEditor({ check }: { check: PayslipCheck }) {
  const { workplace, report, payslip } = check;
  const { form, typedFigures } = usePayslipForm(payslip);
  const { isDirty } = form.formState;
  const { isTablet, isLargeText } = useLayout();
  const leave = useDiscardGuard(isDirty);
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const comparison = typedFigures && comparePayslip(typedFigures, report, workplace.currency);

  const save = useCommand(savePayslip, {
    onSuccess() {
      form.reset(form.getValues());
      Keyboard.dismiss();
      showToast({ message: t('payslip.saved') });
    },
  });
  const deletion = useCommand(deletePayslip, {
    onSuccess(deletedEntities) {
      leave();
      showUndoToast(t('payslip.removed'), deletedEntities);
    },
  });
  const submit = form.handleSubmit((figures) =>
    save.run({ workplaceId: workplace.id, ...report.range, ...figures }),
  );

  const comparisonCard = (
    <ComparisonCard check={check} figures={typedFigures} comparison={comparison} />
  );
  const causes = comparison && <CausesSection check={check} comparison={comparison} />;
  const fields = (
    <Section title={t('payslip.form.title')} footnote={t('payslip.form.hoursHint')}>
      <Card>
        <FormTextField
          control={form.control}
          name="grossAmount"
          label={t('payslip.form.gross')}
          suffix={workplace.currency}
          keyboardType="decimal-pad"
          autoFocus={!payslip}
        />
        <View style={[styles.hours, !isLargeText && styles.hoursRow]}>
          {HOUR_FIELDS.map(({ name, labelKey }) => (
            <View key={name} style={!isLargeText && styles.hoursCell}>
              <FormTextField
                control={form.control}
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

  return (
    <StackScreen
      isWide
      title={t('payslip.title')}
      action={
        payslip && (
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('payslip.remove')}
            onPress={() => deletion.run(payslip.id)}
          />
        )
      }
      footer={
        payslip && !isDirty ? (
          <Button variant="tonal" label={t('common.done')} onPress={goBack} />
        ) : (
          <Button label={t('common.save')} onPress={() => void submit()} />
        )
      }
    >
      <TwoPane
        primary={
          <>
            {comparisonCard}
            {!isTablet && fields}
          </>
        }
        secondary={
          <>
            {isTablet && fields}
            {causes}
          </>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hours: { gap: SPACING.md },
  hoursRow: { flexDirection: 'row' },
  hoursCell: { flex: 1 },
});
