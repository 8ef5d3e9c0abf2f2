import { LIMITS } from '../../../domain/records/limits';
import { getFixedLengthPeriod } from '../../../domain/time/fixedLengthPeriod';
import { getWeekRange } from '../../../domain/time/localDate';
import { DAYS_PER_WEEK } from '../../../domain/time/units';
import { t } from '../../../i18n/translate';
import { useReferenceData } from '../../../state/useSharedData';
import { DateField } from '../../../ui/fields/DateField';
import { FieldRow } from '../../../ui/fields/FieldRow';
import { Stepper } from '../../../ui/fields/Stepper';
import { SwitchRow } from '../../../ui/fields/Switch';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { useFormatter } from '../../../ui/useFormatter';
import { useWorkplaceEditor } from '../useWorkplaceEditor';

export function OvertimePeriodSection() {
  const { workplace, today, updateWorkplace } = useWorkplaceEditor();
  const { weekStart } = useReferenceData().settings;
  const { formatDateRange } = useFormatter();
  const { otPeriodDays, otPeriodAnchor } = workplace;
  const weekStartDate = getWeekRange(today, weekStart).fromDate;
  const currentPeriod = getFixedLengthPeriod(today, otPeriodAnchor ?? weekStartDate, otPeriodDays);

  return (
    <Section
      title={t('workplaces.period.title')}
      footnote={t('workplaces.period.current', { range: formatDateRange(currentPeriod, today) })}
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
      </ListCard>
    </Section>
  );
}
