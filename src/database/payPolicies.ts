import isEqual from 'fast-deep-equal';
import type { PayPolicy } from '../domain/records/payPolicy';
import { findById } from '../domain/referenceData';
import { getPolicyHistory } from '../domain/workplaces/policyHistory';
import type { Writer } from './database';
import { deleteEntities, listEntities, saveEntities } from './entities';

/**
 * Replaces the policies of a workplace with the result of `changeHistory`, and returns the history
 * from before. Only the policies that differ are written, so that sync uploads no others.
 */
export async function updatePolicyHistory(
  writer: Writer,
  workplaceId: string,
  changeHistory: (history: PayPolicy[]) => PayPolicy[],
): Promise<PayPolicy[]> {
  const storedPolicies = await listEntities(writer, 'PayPolicy');
  const previousHistory = getPolicyHistory(storedPolicies, workplaceId);
  const history = changeHistory(previousHistory);
  const removedIds = previousHistory.map(({ id }) => id).filter((id) => !findById(history, id));
  await deleteEntities(writer, 'PayPolicy', removedIds);
  const changedPolicies = history.filter(
    (policy) => !isEqual(policy, findById(storedPolicies, policy.id)),
  );
  await saveEntities(writer, 'PayPolicy', changedPolicies);
  return previousHistory;
}
