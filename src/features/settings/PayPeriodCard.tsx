import type { ReactNode } from 'react';
import { PAY_PERIOD_KINDS } from '../../domain/records/settings';
import type { LocalDate } from '../../domain/time/localDate';
import { getPayPeriodRange, type PayPeriodRule } from '../../domain/time/payPeriod';
import { t } from '../../i18n/translate';
import { DateField } from '../../ui/fields/DateField';
import { FieldRow } from '../../ui/fields/FieldRow';
import { SelectRow } from '../../ui/fields/SelectRow';
import { ListCard } from '../../ui/ListCard';

interface PayPeriodCardProps {
  rule: PayPeriodRule;
  /** The start that is shown is that of the period which contains `date`. */
  date: LocalDate;
  onChange: (changes: Partial<PayPeriodRule>) => void;
  /** A row above the others. */
  children?: ReactNode;
}

export function PayPeriodCard({ rule, date, onChange, children }: PayPeriodCardProps) {
  return (
    <ListCard>
      {children}
      <SelectRow
        label={t('settings.periods.payPeriod')}
        options={PAY_PERIOD_KINDS.map((value) => ({
          value,
          label: t(`settings.payPeriods.${value}`),
        }))}
        value={rule.payPeriod}
        onChange={(payPeriod) => onChange({ payPeriod })}
      />
      <FieldRow label={t('settings.periods.anchor')}>
        <DateField
          hasYear
          label={t('settings.periods.anchor')}
          value={getPayPeriodRange(date, rule).fromDate}
          onChange={(payPeriodAnchor) => onChange({ payPeriodAnchor })}
        />
      </FieldRow>
    </ListCard>
  );
}
