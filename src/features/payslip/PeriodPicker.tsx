import { useState } from 'react';
import { setPayPeriod } from '../../commands/setPayPeriod';
import { LIMITS } from '../../domain/records/limits';
import { addDays, type LocalDate } from '../../domain/time/localDate';
import { getPayPeriodRule, type PayPeriodRule } from '../../domain/time/payPeriod';
import { t } from '../../i18n/translate';
import type { PayslipCheck } from '../../queries/getPayslipCheck';
import { useCommand } from '../../state/useCommand';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlays/Sheet';
import { Section } from '../../ui/Section';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { RangeStepper } from '../report/RangeStepper';
import { PayPeriodCard } from '../settings/PayPeriodCard';

interface PeriodPickerProps {
  check: PayslipCheck;
  /** `date` is any day of the period to show. */
  onDateChange: (date: LocalDate) => void;
}

/** Moves between pay periods, and corrects their length and start to those of the payslip. */
export function PeriodPicker({ check: { workplace, report }, onDateChange }: PeriodPickerProps) {
  const styles = useStyles();
  const { fromDate, toDate } = report.range;
  const today = useToday();
  const dates = useFormatter().formatDateRange(report.range, today);
  const rule = getPayPeriodRule(useReferenceData().settings, workplace);
  const { run } = useCommand(setPayPeriod);
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  function changeRule(changes: Partial<PayPeriodRule>) {
    run({ workplaceId: workplace.id, rule: { ...rule, ...changes } });
    onDateChange(changes.payPeriodAnchor ?? fromDate);
  }

  return (
    <>
      <RangeStepper
        dates={dates}
        caption={t('payslip.period.change', { kind: t(`settings.payPeriods.${rule.payPeriod}`) })}
        onPressDates={() => setIsEditing(true)}
        previous={{
          label: t('report.range.previous.payPeriod'),
          isDisabled: fromDate <= LIMITS.minDate,
          onPress: () => onDateChange(addDays(fromDate, -1)),
        }}
        next={{
          label: t('report.range.next.payPeriod'),
          isDisabled: toDate >= today,
          onPress: () => onDateChange(addDays(toDate, 1)),
        }}
        style={styles.card}
      />
      {isEditing && (
        <Sheet title={t('payslip.period.title')} onClose={closeSheet}>
          <Section footnote={t('payslip.period.footnote', { dates })}>
            <PayPeriodCard rule={rule} date={fromDate} onChange={changeRule} />
          </Section>
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.xs, borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));
