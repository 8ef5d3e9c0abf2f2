import { useState } from 'react';
import { Keyboard } from 'react-native';
import { deletePayslip } from '../../commands/deletePayslip';
import { savePayslip } from '../../commands/savePayslip';
import { comparePayslip } from '../../domain/payslip/comparePayslip';
import type { LocalDate } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import type { PayslipCheck } from '../../queries/getPayslipCheck';
import { useCommand } from '../../state/useCommand';
import { useUndoToast } from '../../state/useUndoToast';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { goBack } from '../../ui/layout/goBack';
import { StackScreen } from '../../ui/layout/StackScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useDiscardGuard } from '../../ui/layout/useDiscardGuard';
import { ListCard } from '../../ui/ListCard';
import { ActionRow } from '../../ui/ListRow';
import { useToast } from '../../ui/overlays/ToastProvider';
import { CausesSection } from './CausesSection';
import { ComparisonCard } from './ComparisonCard';
import { EstimateSection } from './EstimateSection';
import { PayslipFields } from './PayslipFields';
import { PeriodPicker } from './PeriodPicker';
import { usePayslipForm } from './usePayslipForm';

interface PayslipEditorProps {
  check: PayslipCheck;
  onDateChange: (date: LocalDate) => void;
}

export function PayslipEditor({ check, onDateChange }: PayslipEditorProps) {
  const { workplace, report, payslip } = check;
  const { form, typedFigures } = usePayslipForm(payslip);
  const { isDirty } = form.formState;
  const [isEditing, setIsEditing] = useState(false);
  // The comparison shows the saved figures, so their fields give way to the causes.
  const hasFields = !payslip || isEditing || isDirty;
  const leave = useDiscardGuard(isDirty);
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const comparison = typedFigures && comparePayslip(typedFigures, report, workplace.currency);

  const save = useCommand(savePayslip, {
    onSuccess() {
      form.reset(form.getValues(), { keepDirtyValues: false });
      Keyboard.dismiss();
      setIsEditing(false);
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

  return (
    <StackScreen
      isWide
      title={t('payslip.title')}
      action={
        payslip && (
          <IconButton
            icon="trash-can-outline"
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
            <PeriodPicker check={check} onDateChange={onDateChange} />
            <ComparisonCard check={check} figures={typedFigures} comparison={comparison} />
            {hasFields ? (
              <PayslipFields
                control={form.control}
                currency={workplace.currency}
                hasAutoFocus={isEditing}
              />
            ) : (
              <ListCard>
                <ActionRow
                  icon="pencil-outline"
                  label={t('payslip.edit')}
                  onPress={() => setIsEditing(true)}
                />
              </ListCard>
            )}
          </>
        }
        secondary={
          <>
            {comparison && <CausesSection check={check} comparison={comparison} />}
            <EstimateSection report={report} />
          </>
        }
      />
    </StackScreen>
  );
}
