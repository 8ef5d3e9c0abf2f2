import { LIMITS } from '../../../domain/records/limits';
import { getFixedLengthPeriod } from '../../../domain/time/fixedLengthPeriod';
import { getWeekRange } from '../../../domain/time/localDate';
import { getPayPeriodRange, getPayPeriodRule } from '../../../domain/time/payPeriod';
import { DAYS_PER_WEEK } from '../../../domain/time/units';
import { alignPayPeriod } from '../../../domain/workplaces/alignPayPeriod';
import { formatHours } from '../../../i18n/durations';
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
import { usePeriodLength } from './usePeriodLength';

export function OvertimePeriodSection() {
  const { workplace, rules, today, updateWorkplace } = useWorkplaceEditor();
  const { isScaled, setDayCount } = usePeriodLength();
  const { settings } = useReferenceData();
  const { formatDateRange } = useFormatter();
  const { otPeriodDays, otPeriodAnchor } = workplace;
  const weekStartDate = getWeekRange(today, settings.weekStart).fromDate;
  const currentPeriod = getFixedLengthPeriod(today, otPeriodAnchor ?? weekStartDate, otPeriodDays);
  const alignedPayPeriod = alignPayPeriod(workplace, settings);
  const currentPayPeriod = getPayPeriodRange(today, getPayPeriodRule(settings, workplace));
  const thresholdText =
    rules.weeklyOTThresholdMin === null
      ? undefined
      : t(`workplaces.period.${isScaled ? 'scaled' : 'threshold'}`, {
          hours: formatHours(rules.weeklyOTThresholdMin),
          days: otPeriodDays,
        });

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
          subtitle={isScaled && !otPeriodAnchor ? thresholdText : t('workplaces.period.isOwnHint')}
          isOn={otPeriodAnchor !== null}
          onChange={(isOn) => {
            setDayCount(DAYS_PER_WEEK);
            updateWorkplace({ otPeriodAnchor: isOn ? weekStartDate : null });
          }}
        />
        {otPeriodAnchor && (
          <FieldRow label={t('workplaces.period.dayCount')} hint={thresholdText}>
            <Stepper
              label={t('workplaces.period.dayCount')}
              value={otPeriodDays}
              minimum={DAYS_PER_WEEK}
              maximum={LIMITS.overtimePeriodDays}
              onChange={setDayCount}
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
