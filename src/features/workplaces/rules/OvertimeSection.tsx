import type { ReactNode } from 'react';
import { allowBlank } from '../../../domain/input/inputSchemas';
import { DAYS_PER_WEEK } from '../../../domain/time/units';
import { formatHours } from '../../../i18n/durations';
import { t } from '../../../i18n/translate';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { useFormatter } from '../../../ui/useFormatter';
import { createHoursInput, createMultiplierInput } from '../payInputs';
import { formatMultipliedRate } from '../payTexts';
import { useWorkplaceEditor } from '../useWorkplaceEditor';
import { TextEntryRow } from './TextEntryRow';

interface ThresholdRowProps {
  /** The number of days over which the threshold counts. */
  dayCount: number;
  thresholdMin: number | null;
  onChange: (thresholdMin: number | null) => void;
}

function ThresholdRow({ dayCount, thresholdMin, onChange }: ThresholdRowProps) {
  const periodKey = dayCount === DAYS_PER_WEEK ? 'weekly' : 'period';
  const key = dayCount === 1 ? 'daily' : periodKey;
  const hours = thresholdMin === null ? '' : formatHours(thresholdMin);
  return (
    <TextEntryRow
      label={t(`workplaces.overtime.${key}`, { days: dayCount })}
      valueText={hours ? t('workplaces.overtime.after', { hours }) : t('workplaces.off')}
      title={t(`workplaces.overtime.${key}Title`)}
      message={t(`workplaces.overtime.${key}Message`, { days: dayCount })}
      hint={t('workplaces.overtime.thresholdHint')}
      suffix={t('workplaces.hours')}
      keyboardType="numbers-and-punctuation"
      initialText={hours}
      schema={allowBlank(createHoursInput(dayCount))}
      onSubmit={onChange}
    />
  );
}

/** `children` is the last row. */
export function OvertimeSection({ children }: { children: ReactNode }) {
  const { workplace, rules, updateRules } = useWorkplaceEditor();
  const formatter = useFormatter();
  const { otMultiplier, baseRate } = rules;
  return (
    <Section title={t('workplaces.overtime.title')}>
      <ListCard>
        <ThresholdRow
          dayCount={1}
          thresholdMin={rules.dailyOTThresholdMin}
          onChange={(dailyOTThresholdMin) => updateRules({ dailyOTThresholdMin })}
        />
        <ThresholdRow
          dayCount={workplace.otPeriodDays}
          thresholdMin={rules.weeklyOTThresholdMin}
          onChange={(weeklyOTThresholdMin) => updateRules({ weeklyOTThresholdMin })}
        />
        <TextEntryRow
          label={t('workplaces.overtime.paidAt')}
          valueText={formatMultipliedRate(otMultiplier, baseRate, workplace.currency, formatter)}
          title={t('workplaces.overtime.multiplierTitle')}
          hint={t('workplaces.overtime.multiplierHint')}
          suffix={t('workplaces.overtime.multiplierSuffix')}
          keyboardType="decimal-pad"
          initialText={formatter.formatDecimal(otMultiplier)}
          schema={createMultiplierInput(formatter.decimalSign)}
          onSubmit={(value) => updateRules({ otMultiplier: value })}
        />
        {children}
      </ListCard>
    </Section>
  );
}
