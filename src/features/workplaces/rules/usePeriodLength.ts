import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { scalePeriodRules, type PeriodRules } from '../../../domain/workplaces/scalePeriodRules';
import { useWorkplaceEditor } from '../useWorkplaceEditor';

/** Changes the length of the overtime period, and its thresholds in proportion. */
export function usePeriodLength() {
  const { workplace, rules, updateWorkplace, updateRules } = useWorkplaceEditor();
  const { weeklyOTThresholdMin, otTiers } = rules;
  const current = { dayCount: workplace.otPeriodDays, rules: { weeklyOTThresholdMin, otTiers } };
  // Each step scales the thresholds that the user last set, so that no rounding accumulates.
  const [previousBase, setPreviousBase] = useState<{ dayCount: number; rules: PeriodRules }>(
    current,
  );
  const isBaseValid = isEqual(
    scalePeriodRules(previousBase.rules, previousBase.dayCount, current.dayCount),
    current.rules,
  );
  const base = isBaseValid ? previousBase : current;

  return {
    isScaled: base.dayCount !== current.dayCount,
    setDayCount: (dayCount: number) => {
      setPreviousBase(base);
      updateWorkplace({ otPeriodDays: dayCount });
      updateRules(scalePeriodRules(base.rules, base.dayCount, dayCount));
    },
  };
}
