import { z } from 'zod';
import { MINUTES_PER_DAY } from '../time/units';
import { amountField, dateField, idField, withNullDefault, type Entity } from './fields';

const MAX_PAYSLIP_MIN = 366 * MINUTES_PER_DAY;
const minutesField = withNullDefault(z.int().min(0).max(MAX_PAYSLIP_MIN));

export const payslipSchema = z
  .object({
    workplaceId: idField,
    fromDate: dateField,
    toDate: dateField,
    grossAmount: amountField,
    paidMin: minutesField,
    overtimeMin: minutesField,
  })
  .refine((data) => data.fromDate <= data.toDate, {
    path: ['toDate'],
    error: 'must not precede fromDate',
  });
export type Payslip = Entity<typeof payslipSchema>;
