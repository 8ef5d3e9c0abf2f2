import { LIMITS } from '../../../domain/records/limits';
import { getFixedLengthPeriod } from '../../../domain/time/fixedLengthPeriod';
import { getWeekRange } from '../../../domain/time/localDate';
import { getPayPeriodRange, getPayPeriodRule } from '../../../domain/time/payPeriod';
import { DAYS_PER_WEEK } from '../../../domain/time/units';
import { alignPayPeriod } from '../../../domain/workplaces/alignPayPeriod';
import { t } from '../../../i18n/translate';
import { useReferenceData } from '../../../state/useSharedData';
import { DateField } from '../../../ui/fields/DateField';
import { FieldRow } from '../../../ui/fields/FieldRow';
import { Stepper } from '../../../ui/fields/Stepper';
import { SwitchRow } from '../../../ui/fields/Switch';
import { ListCard } from '../../../ui/ListCard';
import { ActionRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { useFormatter } from '../../../ui/useFormatter';
import { useWorkplaceEditor } from '../useWorkplaceEditor';

export function OvertimePeriodSection() {
  const { workplace, today, updateWorkplace } = useWorkplaceEditor();
  const { settings } = useReferenceData();
  const { formatDateRange } = useFormatter();
  const { otPeriodDays, otPeriodAnchor } = workplace;
  const weekStartDate = getWeekRange(today, settings.weekStart).fromDate;
  const currentPeriod = getFixedLengthPeriod(today, otPeriodAnchor ?? weekStartDate, otPeriodDays);
  const alignedPayPeriod = alignPayPeriod(workplace, settings);
  const currentPayPeriod = getPayPeriodRange(today, getPayPeriodRule(settings, workplace));

  return (
    <Section
      title={t('workplaces.period.title')}
      footnote={t(`workplaces.period.${alignedPayPeriod ? 'currentUnaligned' : 'current'}`, {
        range: formatDateRange(currentPeriod, today),
        payRange: formatDateRange(currentPayPeriod, today),
      })}
    >
      <ListCard>
        <SwitchRow
          label={t('workplaces.period.isOwn')}
          subtitle={t('workplaces.period.isOwnHint')}
          isOn={otPeriodAnchor !== null}
          onChange={(isOn) =>
            updateWorkplace({
              otPeriodDays: DAYS_PER_WEEK,
              otPeriodAnchor: isOn ? weekStartDate : null,
            })
          }
        />
        {otPeriodAnchor && (
          <FieldRow label={t('workplaces.period.dayCount')}>
            <Stepper
              label={t('workplaces.period.dayCount')}
              value={otPeriodDays}
              minimum={DAYS_PER_WEEK}
              maximum={LIMITS.overtimePeriodDays}
              onChange={(dayCount) => updateWorkplace({ otPeriodDays: dayCount })}
            />
          </FieldRow>
        )}
        {otPeriodAnchor && (
          <FieldRow label={t('workplaces.period.anchor')} hint={t('workplaces.period.anchorHint')}>
            <DateField
              label={t('workplaces.period.anchor')}
              value={otPeriodAnchor}
              onChange={(date) => updateWorkplace({ otPeriodAnchor: date })}
            />
          </FieldRow>
        )}
        {alignedPayPeriod && (
          <ActionRow
            icon="calendar-sync-outline"
            label={t('workplaces.period.alignPayPeriod')}
            onPress={() => updateWorkplace(alignedPayPeriod)}
          />
        )}
      </ListCard>
    </Section>
  );
}
