import { ROUNDING_INTERVALS_MIN } from '../../../domain/records/payPolicy';
import { t } from '../../../i18n/translate';
import { FieldRow } from '../../../ui/fields/FieldRow';
import { SelectRow } from '../../../ui/fields/SelectRow';
import { SwitchRow } from '../../../ui/fields/Switch';
import { TimeField } from '../../../ui/fields/TimeField';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { useWorkplaceEditor } from '../useWorkplaceEditor';

export function CountingSection() {
  const { workplace, rules, updateWorkplace, updateRules } = useWorkplaceEditor();
  const { workdayStartTime } = workplace;

  return (
    <Section
      title={t('workplaces.rules.counting')}
      footnote={rules.roundingIntervalMin ? t('workplaces.rules.roundingFootnote') : undefined}
    >
      <ListCard>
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
