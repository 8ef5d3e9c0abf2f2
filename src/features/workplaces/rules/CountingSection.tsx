import { LIMITS } from '../../../domain/records/limits';
import { ROUNDING_INTERVALS_MIN } from '../../../domain/records/payPolicy';
import { getWeekRange } from '../../../domain/time/localDate';
import { DAYS_PER_WEEK } from '../../../domain/time/units';
import { t } from '../../../i18n/translate';
import { useReferenceData } from '../../../state/useSharedData';
import { DateField } from '../../../ui/fields/DateField';
import { FieldRow } from '../../../ui/fields/FieldRow';
import { SelectRow } from '../../../ui/fields/SelectRow';
import { Stepper } from '../../../ui/fields/Stepper';
import { SwitchRow } from '../../../ui/fields/Switch';
import { TimeField } from '../../../ui/fields/TimeField';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { useWorkplaceEditor } from '../useWorkplaceEditor';

export function CountingSection() {
  const { workplace, rules, today, updateWorkplace, updateRules } = useWorkplaceEditor();
  const { weekStart } = useReferenceData().settings;
  const { workdayStartTime, otPeriodDays, otPeriodAnchor } = workplace;

  function setOwnPeriod(isOn: boolean) {
    updateWorkplace({
      otPeriodDays: DAYS_PER_WEEK,
      otPeriodAnchor: isOn ? getWeekRange(today, weekStart).fromDate : null,
    });
  }

  return (
    <Section
      title={t('workplaces.rules.counting')}
      footnote={rules.roundingIntervalMin ? t('workplaces.rules.roundingFootnote') : undefined}
    >
      <ListCard>
        <SwitchRow
          label={t('workplaces.rules.period')}
          subtitle={t('workplaces.rules.periodHint')}
          isOn={otPeriodAnchor !== null}
          onChange={setOwnPeriod}
        />
        {otPeriodAnchor && (
          <FieldRow label={t('workplaces.rules.periodDays')}>
            <Stepper
              label={t('workplaces.rules.periodDays')}
              value={otPeriodDays}
              minimum={DAYS_PER_WEEK}
              maximum={LIMITS.overtimePeriodDays}
              onChange={(value) => updateWorkplace({ otPeriodDays: value })}
            />
          </FieldRow>
        )}
        {otPeriodAnchor && (
          <FieldRow
            label={t('workplaces.rules.periodAnchor')}
            hint={t('workplaces.rules.periodAnchorHint')}
          >
            <DateField
              label={t('workplaces.rules.periodAnchor')}
              value={otPeriodAnchor}
              onChange={(value) => updateWorkplace({ otPeriodAnchor: value })}
            />
          </FieldRow>
        )}
        <SwitchRow
          label={t('workplaces.rules.workday')}
          subtitle={t('workplaces.rules.workdayHint')}
          isOn={workdayStartTime !== null}
          onChange={(isOn) => updateWorkplace({ workdayStartTime: isOn ? '00:00' : null })}
        />
        {workdayStartTime && (
          <FieldRow label={t('workplaces.rules.workdayStart')}>
            <TimeField
              label={t('workplaces.rules.workdayStart')}
              value={workdayStartTime}
              onChange={(value) => updateWorkplace({ workdayStartTime: value })}
            />
          </FieldRow>
        )}
        <SelectRow
          label={t('workplaces.rules.rounding')}
          options={[null, ...ROUNDING_INTERVALS_MIN].map((count) => ({
            value: count,
            label: count ? t('workplaces.rules.roundingOption', { count }) : t('workplaces.off'),
          }))}
          value={rules.roundingIntervalMin}
          onChange={(roundingIntervalMin) => updateRules({ roundingIntervalMin })}
        />
      </ListCard>
    </Section>
  );
}
