import type { PayPolicy } from '../records/payPolicy';
import type { Premium } from '../records/premium';
import type { Workplace } from '../records/workplace';
import { isDateInRange, type DateRange, type LocalDate } from '../time/localDate';
import { getPolicyHistory, getPolicyOnDate } from '../workplaces/policyHistory';

/** A date that a workplace's premium of kind `dates` lists. */
export interface Holiday {
  date: LocalDate;
  workplace: Workplace;
  premium: Premium;
}

/** The holidays in `range`, each from the policy that is in force on its date. */
export function listHolidays(
  workplaces: readonly Workplace[],
  payPolicies: readonly PayPolicy[],
  range: DateRange,
): Holiday[] {
  return workplaces.flatMap((workplace) => {
    const history = getPolicyHistory(payPolicies, workplace.id);
    return history.flatMap((policy) =>
      policy.premiums
        .filter(({ kind }) => kind === 'dates')
        .flatMap((premium) => (premium.dates ?? []).map((date) => ({ date, workplace, premium })))
        .filter(
          ({ date }) => isDateInRange(date, range) && getPolicyOnDate(history, date) === policy,
        ),
    );
  });
}
