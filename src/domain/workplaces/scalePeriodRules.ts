import type { PayRules } from './payRules';

export type PeriodRules = Pick<PayRules, 'weeklyOTThresholdMin' | 'otTiers'>;

/** The thresholds of an overtime period of `fromDays`, in proportion for one of `toDays`. */
export function scalePeriodRules(
  { weeklyOTThresholdMin, otTiers }: PeriodRules,
  fromDays: number,
  toDays: number,
): PeriodRules {
  const scaleThreshold = (thresholdMin: number) => Math.round((thresholdMin * toDays) / fromDays);
  return {
    weeklyOTThresholdMin:
      weeklyOTThresholdMin === null ? null : scaleThreshold(weeklyOTThresholdMin),
    otTiers: otTiers.map((tier) =>
      tier.scope === 'period' ? { ...tier, thresholdMin: scaleThreshold(tier.thresholdMin) } : tier,
    ),
  };
}
