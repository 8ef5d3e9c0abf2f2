import { findEntity, saveEntities } from '../database/entities';
import { updatePolicyHistory } from '../database/payPolicies';
import type { Workplace } from '../domain/records/workplace';
import type { LocalDate } from '../domain/time/localDate';
import { applyFromDate, applyToAllWork, type RuleChange } from '../domain/workplaces/policyHistory';
import { scalePeriodRules } from '../domain/workplaces/scalePeriodRules';
import type { AppContext } from '../services/services';

interface SaveWorkplaceInput {
  workplace: Workplace;
  /** Both sides count over `workplace.otPeriodDays`. */
  ruleChange: RuleChange;
  /** Null applies `ruleChange` to all work. */
  fromDate: LocalDate | null;
}

/** Creates or updates a workplace and its pay policies. Only `setWorkplaceArchived` archives. */
export function saveWorkplace(
  { database }: AppContext,
  { workplace, ruleChange, fromDate }: SaveWorkplaceInput,
): Promise<void> {
  return database.write(async (writer) => {
    const stored = await findEntity(writer, 'Workplace', workplace.id);
    await saveEntities(writer, 'Workplace', [
      { ...workplace, archived: stored?.archived ?? false },
    ]);
    await updatePolicyHistory(writer, workplace.id, (storedHistory) => {
      // `otPeriodDays` has no effective date, so the thresholds of every policy follow it.
      const history = storedHistory.map((policy) => ({
        ...policy,
        ...scalePeriodRules(policy, (stored ?? workplace).otPeriodDays, workplace.otPeriodDays),
      }));
      return fromDate
        ? applyFromDate(history, ruleChange, fromDate)
        : applyToAllWork(history, ruleChange);
    });
  });
}
