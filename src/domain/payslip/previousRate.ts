import { computeReport } from '../pay/computeReport';
import type { PayInput } from '../pay/payInput';
import type { Decimal } from '../records/fields';
import type { DateRange, LocalDate } from '../time/localDate';
import { getPolicyHistory, listRateChanges } from '../workplaces/policyHistory';
import { getEstimatedGross } from './comparePayslip';

export interface PreviousRateEstimate {
  /** The first date of the rate that replaced `rate`. */
  changeDate: LocalDate;
  rate: Decimal;
  gross: Decimal;
}

/** The gross of `range` without the latest change of rate up to its end. Null if there is none. */
export function estimateAtPreviousRate(
  input: PayInput,
  params: { range: DateRange; workplaceId: string },
): PreviousRateEstimate | null {
  const history = getPolicyHistory(input.payPolicies, params.workplaceId);
  const changes = listRateChanges(history).filter(
    ({ effectiveFrom }) => (effectiveFrom ?? '') <= params.range.toDate,
  );
  const changeDate = changes.at(-1)?.effectiveFrom;
  const rate = changes.at(-2)?.baseRate;
  if (!changeDate || !rate) return null;
  const payPolicies = history.map((policy) =>
    (policy.effectiveFrom ?? '') >= changeDate ? { ...policy, baseRate: rate } : policy,
  );
  const gross = getEstimatedGross(computeReport({ ...input, payPolicies }, params));
  return { changeDate, rate, gross };
}
