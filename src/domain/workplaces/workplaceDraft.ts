import type { Workplace } from '../records/workplace';
import type { PayRules } from './payRules';

/** A workplace as it is being edited, with the rules that are in force today. */
export interface WorkplaceDraft {
  workplace: Workplace;
  rules: PayRules;
}

/** The fields that have no effective date, and so reprice every session when they change. */
const UNDATED_FIELDS = ['currency', 'workdayStartTime', 'otPeriodDays', 'otPeriodAnchor'] as const;

export function listUndatedChanges(before: Workplace, after: Workplace) {
  return UNDATED_FIELDS.filter((name) => before[name] !== after[name]);
}

/** How many of the rules under "More rules" differ from their defaults. */
export function countAdditionalRules({ workplace, rules }: WorkplaceDraft): number {
  const settings = [
    rules.otCalculationMethod !== 'add',
    rules.roundingIntervalMin !== null,
    workplace.workdayStartTime !== null,
    workplace.otPeriodAnchor !== null,
    workplace.payPeriod !== null,
  ];
  return rules.otTiers.length + settings.filter(Boolean).length;
}
