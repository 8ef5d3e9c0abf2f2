import { saveEntities } from '../database/entities';
import { findPayslip } from '../database/payslips';
import { deriveId } from '../domain/records/derivedIds';
import type { Payslip } from '../domain/records/payslip';
import type { AppContext } from '../services/services';

/** A period has one payslip. Its id is derived, so that two devices write the same record. */
export function savePayslip({ database }: AppContext, fields: Omit<Payslip, 'id'>): Promise<void> {
  return database.write(async (writer) => {
    const stored = await findPayslip(writer, fields);
    const id =
      stored?.id ?? deriveId('Payslip', fields.workplaceId, fields.fromDate, fields.toDate);
    await saveEntities(writer, 'Payslip', [{ ...fields, id }]);
  });
}
