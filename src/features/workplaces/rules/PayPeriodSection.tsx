import { PAY_PERIOD_KINDS } from '../../../domain/records/settings';
import { getPayPeriodRange, getPayPeriodRule } from '../../../domain/time/payPeriod';
import { t } from '../../../i18n/translate';
import { useReferenceData } from '../../../state/useSharedData';
import { DateField } from '../../../ui/fields/DateField';
import { FieldRow } from '../../../ui/fields/FieldRow';
import { SelectRow } from '../../../ui/fields/SelectRow';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { useFormatter } from '../../../ui/useFormatter';
import { useWorkplaceEditor } from '../useWorkplaceEditor';

export function PayPeriodSection() {
  const { workplace, today, updateWorkplace } = useWorkplaceEditor();
  const { settings } = useReferenceData();
  const { formatDateRange } = useFormatter();
  const rule = getPayPeriodRule(settings, workplace);
  const range = formatDateRange(getPayPeriodRange(today, rule), today);
  const anchorLabel = t('settings.periods.anchor');

  return (
    <Section
      title={t('workplaces.rules.payday')}
      footnote={t('settings.periods.currentPeriod', { range })}
    >
      <ListCard>
        <SelectRow
          label={t('settings.periods.payPeriod')}
          options={[null, ...PAY_PERIOD_KINDS].map((value) => ({
            value,
            label: t(value ? `settings.payPeriods.${value}` : 'workplaces.rules.defaultPayPeriod'),
            description: value ? undefined : t(`settings.payPeriods.${settings.payPeriod}`),
          }))}
          value={workplace.payPeriod}
          onChange={(payPeriod) =>
            updateWorkplace({ payPeriod, payPeriodAnchor: payPeriod && rule.payPeriodAnchor })
          }
        />
        {workplace.payPeriod && (
          <FieldRow label={anchorLabel}>
            <DateField
              hasYear
              label={anchorLabel}
              value={getPayPeriodRange(today, rule).fromDate}
              onChange={(payPeriodAnchor) => updateWorkplace({ payPeriodAnchor })}
            />
          </FieldRow>
        )}
      </ListCard>
    </Section>
  );
}
