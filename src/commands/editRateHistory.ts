import { updatePolicyHistory } from '../database/payPolicies';
import type { PayPolicy } from '../domain/records/payPolicy';
import { findById } from '../domain/referenceData';
import { applyDatedRate, revertPolicy, type DatedRate } from '../domain/workplaces/policyHistory';
import type { AppContext } from '../services/services';

export type RateHistoryEdit =
  /** With a `policyId` it corrects that policy, and without one it adds a rate. */
  | { action: 'setRate'; rate: DatedRate; policyId?: string }
  | { action: 'remove'; policyId: string }
  | { action: 'restore'; history: PayPolicy[] };

function applyEdit(history: PayPolicy[], edit: RateHistoryEdit): PayPolicy[] {
  if (edit.action === 'restore') return edit.history;
  const policy = findById(history, edit.policyId);
  if (edit.action === 'setRate') return applyDatedRate(history, edit.rate, policy);
  return policy ? revertPolicy(history, policy) : history;
}

/** Returns the history from before `edit`, which a `restore` edit takes for Undo. */
export function editRateHistory(
  { database }: AppContext,
  { workplaceId, edit }: { workplaceId: string; edit: RateHistoryEdit },
): Promise<PayPolicy[]> {
  return database.write((writer) =>
    updatePolicyHistory(writer, workplaceId, (history) => applyEdit(history, edit)),
  );
}
