import isEqual from 'fast-deep-equal';
import { PAY_POLICY_DEFAULTS, type PayPolicy } from '../records/payPolicy';
import type { Premium } from '../records/premium';
import { findById } from '../referenceData';

/** What a pay policy says, without its identity and its date. */
export type PayRules = Omit<PayPolicy, 'id' | 'workplaceId' | 'effectiveFrom'>;

const { effectiveFrom, ...DEFAULT_RULES } = PAY_POLICY_DEFAULTS;

export function toPayRules(policy: PayPolicy | undefined): PayRules {
  if (!policy) return DEFAULT_RULES;
  const { id, workplaceId, effectiveFrom, ...rules } = policy;
  return rules;
}

export function listChangedRules(before: PayRules, after: PayRules): (keyof PayRules)[] {
  const names = Object.keys(DEFAULT_RULES) as (keyof PayRules)[];
  return names.filter((name) => !isEqual(before[name], after[name]));
}

function mergeValue<Value>(base: Value, preferred: Value, other: Value): Value {
  return isEqual(base, preferred) ? other : preferred;
}

/** What a premium pays and when it applies merge separately, so that each stays valid. */
function mergePremium(base: Premium, preferred: Premium, other: Premium): Premium {
  const getPay = ({ mode, value }: Premium) => ({ mode, value });
  const pay = mergeValue(getPay(base), getPay(preferred), getPay(other));
  return mergeValue({ ...base, ...pay }, { ...preferred, ...pay }, { ...other, ...pay });
}

/** A premium of `base` that either side lacks is left out. One that either side added is kept. */
function mergePremiums(base: Premium[], preferred: Premium[], other: Premium[]): Premium[] {
  const mergedPremiums = other.flatMap((otherPremium) => {
    const basePremium = findById(base, otherPremium.id);
    const preferredPremium = findById(preferred, otherPremium.id);
    if (!basePremium) return preferredPremium ?? otherPremium;
    return preferredPremium ? mergePremium(basePremium, preferredPremium, otherPremium) : [];
  });
  const addedPremiums = preferred.filter(({ id }) => !findById([...base, ...other], id));
  return [...mergedPremiums, ...addedPremiums];
}

/** A three-way merge: a rule comes from `preferred` if it differs from `base`, else from `other`. */
export function mergeRules(base: PayRules, preferred: PayRules, other: PayRules): PayRules {
  const changedEntries = listChangedRules(base, preferred).map((name) => [name, preferred[name]]);
  return {
    ...other,
    ...(Object.fromEntries(changedEntries) as Partial<PayRules>),
    premiums: mergePremiums(base.premiums, preferred.premiums, other.premiums),
  };
}
