import { deleteEntities } from '../database/entities';
import { updatePolicyHistory } from '../database/payPolicies';
import { isWorkplaceInUse } from '../database/workplaceUsage';
import type { EntitySet } from '../domain/records/recordTypes';
import type { AppContext } from '../services/services';

/** Refuses with `inUse` when any record refers to the workplace. */
export function deleteWorkplace(
  { database }: AppContext,
  id: string,
): Promise<EntitySet | 'inUse'> {
  return database.write(async (writer) => {
    if (await isWorkplaceInUse(writer, id)) return 'inUse';
    return {
      Workplace: await deleteEntities(writer, 'Workplace', [id]),
      PayPolicy: await updatePolicyHistory(writer, id, () => []),
    };
  });
}
