import { listFutureWorkplaceShifts } from '../database/rosterShifts';
import type { AppContext } from '../services/services';

/** How many shifts `removeWorkplaceShifts` would delete. */
export function getFutureShiftCount(
  { database, time }: AppContext,
  workplaceId: string,
): Promise<number> {
  return database.read(
    async (reader) => (await listFutureWorkplaceShifts(reader, time.getNow(), workplaceId)).length,
  );
}
