import { useState } from 'react';
import type { PayPolicy } from '../../../domain/records/payPolicy';
import type { LocalDate } from '../../../domain/time/localDate';
import { listRateChanges, type RuleChange } from '../../../domain/workplaces/policyHistory';
import { t } from '../../../i18n/translate';
import { Dialog } from '../../../ui/overlays/Dialog';
import { useFormatter } from '../../../ui/useFormatter';
import { DialogActions } from '../DialogActions';
import { DialogOptions } from '../DialogOptions';
import { formatBaseRate } from '../payTexts';
import { StartDateField } from './StartDateField';

interface ChangeScopeDialogProps {
  ruleChange: RuleChange;
  history: PayPolicy[];
  currency: string;
  today: LocalDate;
  /** A null `fromDate` is all work. */
  onApply: (fromDate: LocalDate | null) => void;
  onClose: () => void;
}

export function ChangeScopeDialog({
  ruleChange: { before, after },
  history,
  currency,
  today,
  onApply,
  onClose,
}: ChangeScopeDialogProps) {
  const formatter = useFormatter();
  const isRateChanged = before.baseRate !== after.baseRate;
  const [isFromDate, setIsFromDate] = useState(isRateChanged && before.baseRate !== null);
  const [fromDate, setFromDate] = useState(today);

  const rateChanges = isRateChanged ? listRateChanges(history) : [];
  const laterRate = rateChanges.find(({ effectiveFrom }) => (effectiveFrom ?? '') > fromDate);
  const laterRateHint = laterRate?.effectiveFrom
    ? t('workplaces.scope.laterRate', {
        date: formatter.formatDate(laterRate.effectiveFrom, 'dayMonthYear'),
        rate: formatBaseRate(laterRate.baseRate, currency, formatter),
      })
    : undefined;
  const allWorkHint = t(
    rateChanges.length > 1
      ? 'workplaces.scope.allWorkReplacesRates'
      : 'workplaces.scope.allWorkHint',
    { rate: formatBaseRate(after.baseRate, currency, formatter) },
  );

  return (
    <Dialog title={t('workplaces.scope.title')} onClose={onClose}>
      <DialogOptions
        label={t('workplaces.scope.title')}
        options={[
          { value: false, label: t('workplaces.scope.allWork'), description: allWorkHint },
          {
            value: true,
            label: t('workplaces.scope.fromDate'),
            description: t('workplaces.scope.fromDateHint'),
          },
        ]}
        value={isFromDate}
        onChange={setIsFromDate}
      />
      {isFromDate && (
        <StartDateField value={fromDate} hint={laterRateHint} onChange={setFromDate} />
      )}
      <DialogActions
        submitLabel={t('workplaces.scope.apply')}
        onCancel={onClose}
        onSubmit={() => {
          onClose();
          onApply(isFromDate ? fromDate : null);
        }}
      />
    </Dialog>
  );
}
