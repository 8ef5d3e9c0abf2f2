import { and, eq } from 'drizzle-orm';
import type { Payslip } from '../domain/records/payslip';
import type { Reader } from './database';
import { payslips } from './schema/entities';

type PayslipPeriod = Pick<Payslip, 'workplaceId' | 'fromDate' | 'toDate'>;

export async function findPayslip(
  reader: Reader,
  { workplaceId, fromDate, toDate }: PayslipPeriod,
): Promise<Payslip | null> {
  const [payslip] = await reader.orm
    .select()
    .from(payslips)
    .where(
      and(
        eq(payslips.fromDate, fromDate),
        eq(payslips.toDate, toDate),
        eq(payslips.workplaceId, workplaceId),
      ),
    )
    .limit(1);
  return payslip ?? null;
}
