import { z } from 'zod';
import { MINUTES_PER_DAY } from '../time/units';
import { dateField, idField, noteField, type Entity } from './fields';

export const LEAVE_KINDS = ['vacation', 'sick', 'other'] as const;

export const leaveSchema = z.object({
  date: dateField,
  workplaceId: idField,
  kind: z.enum(LEAVE_KINDS),
  /** 0 is unpaid leave. */
  paidMin: z.int().min(0).max(MINUTES_PER_DAY),
  note: noteField,
});
export type Leave = Entity<typeof leaveSchema>;
