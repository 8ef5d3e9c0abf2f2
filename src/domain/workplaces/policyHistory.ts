import { derivePayPolicyId } from '../records/derivedIds';
import type { Decimal } from '../records/fields';
import { PAY_POLICY_DEFAULTS, type PayPolicy } from '../records/payPolicy';
import type { LocalDate } from '../time/localDate';
import { listChangedRules, mergeRules, toPayRules, type PayRules } from './payRules';

// A history is the policies of one workplace, oldest first. Its first has no `effectiveFrom`.

export interface RuleChange {
  before: PayRules;
  after: PayRules;
}

/** Supplies the first policy when a sync has not delivered it yet. */
export function getPolicyHistory(policies: readonly PayPolicy[], workplaceId: string): PayPolicy[] {
  const getKey = ({ effectiveFrom, id }: PayPolicy) => `${effectiveFrom ?? ''}/${id}`;
  const history = policies
    .filter((policy) => policy.workplaceId === workplaceId)
    .sort((a, b) => (getKey(a) < getKey(b) ? -1 : 1));
  if (history[0]?.effectiveFrom === null) return history;
  const id = derivePayPolicyId(workplaceId, null);
  return [{ ...PAY_POLICY_DEFAULTS, id, workplaceId }, ...history];
}

/** A null `date` precedes every date. */
export function getPolicyOnDate(history: readonly PayPolicy[], date: LocalDate | null): PayPolicy {
  const policy = history.findLast(({ effectiveFrom }) => (effectiveFrom ?? '') <= (date ?? ''));
  if (!policy) throw new RangeError('history must start with a policy without effectiveFrom');
  return policy;
}

/** The first policy, and each later one whose rate differs from that of the policy before it. */
export function listRateChanges(history: readonly PayPolicy[]): PayPolicy[] {
  return history.filter(({ baseRate }, index) => baseRate !== history[index - 1]?.baseRate);
}

function removeRedundantPolicies(history: PayPolicy[]): PayPolicy[] {
  return history.filter((policy, index) => {
    const previous = history[index - 1];
    return !previous || listChangedRules(previous, policy).length > 0;
  });
}

/** Sets the rules that `change` changes in every policy. Each policy keeps its other rules. */
export function applyToAllWork(history: readonly PayPolicy[], { before, after }: RuleChange) {
  return removeRedundantPolicies(
    history.map((policy) => ({ ...policy, ...mergeRules(before, after, toPayRules(policy)) })),
  );
}

/** Each changed rule holds from `fromDate` until a later policy sets a value of its own for it. */
export function applyFromDate(
  history: readonly PayPolicy[],
  { before, after }: RuleChange,
  fromDate: LocalDate | null,
): PayPolicy[] {
  const policyOnDate = getPolicyOnDate(history, fromDate);
  const index = history.indexOf(policyOnDate);
  const startsOnDate = policyOnDate.effectiveFrom === fromDate;
  const id = startsOnDate ? policyOnDate.id : derivePayPolicyId(policyOnDate.workplaceId, fromDate);

  let previousRules = toPayRules(policyOnDate);
  let changedRules = mergeRules(before, after, previousRules);
  const changedHistory = [
    ...history.slice(0, startsOnDate ? index : index + 1),
    { ...policyOnDate, ...changedRules, id, effectiveFrom: fromDate },
  ];
  for (const policy of history.slice(index + 1)) {
    changedRules = mergeRules(previousRules, toPayRules(policy), changedRules);
    previousRules = toPayRules(policy);
    changedHistory.push({ ...policy, ...changedRules });
  }
  return removeRedundantPolicies(changedHistory);
}

/** Reverts what `policy` changed, also in the later policies that inherited it. */
export function revertPolicy(history: readonly PayPolicy[], policy: PayPolicy): PayPolicy[] {
  const after = toPayRules(history[history.indexOf(policy) - 1]);
  return applyFromDate(history, { before: toPayRules(policy), after }, policy.effectiveFrom);
}

export interface DatedRate {
  baseRate: Decimal | null;
  /** Null for the first policy. */
  effectiveFrom: LocalDate | null;
}

/** Sets a rate from a date. A `correctedPolicy` moves to that date with all that it changed. */
export function applyDatedRate(
  history: readonly PayPolicy[],
  { baseRate, effectiveFrom }: DatedRate,
  correctedPolicy?: PayPolicy,
): PayPolicy[] {
  if (!correctedPolicy || correctedPolicy.effectiveFrom === effectiveFrom) {
    const before = toPayRules(getPolicyOnDate(history, effectiveFrom));
    return applyFromDate(history, { before, after: { ...before, baseRate } }, effectiveFrom);
  }
  const change = {
    before: toPayRules(history[history.indexOf(correctedPolicy) - 1]),
    after: { ...toPayRules(correctedPolicy), baseRate },
  };
  return applyFromDate(revertPolicy(history, correctedPolicy), change, effectiveFrom);
}
