import { deleteEntities } from '../database/entities';
import type { EntitySet } from '../domain/records/recordTypes';
import type { AppContext } from '../services/services';

export function deletePayslip({ database }: AppContext, id: string): Promise<EntitySet> {
  return database.write(async (writer) => ({
    Payslip: await deleteEntities(writer, 'Payslip', [id]),
  }));
}
