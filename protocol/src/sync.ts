import { z } from 'zod';
import { envelopeSchema } from './envelope';

const cursorField = z.string().min(1).max(128);

export const pushRequestSchema = z.object({
  cursor: cursorField,
  records: z.array(envelopeSchema),
  /** If true, the push is refused with `cursorBehind` unless the device has pulled every change. */
  requiresCurrentCursor: z.boolean().optional(),
});
export type PushRequest = z.output<typeof pushRequestSchema>;
export type PushOptions = Pick<PushRequest, 'requiresCurrentCursor'>;

export const pushResponseSchema = z.object({
  /** Follows the pushed records if the request's cursor was current, and is otherwise unchanged. */
  cursor: cursorField,
  /** The stored version of each pushed record that was not strictly newer. */
  records: z.array(envelopeSchema),
});
export type PushResponse = z.output<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({ since: cursorField.optional() });

export const pullResponseSchema = z.object({
  records: z.array(envelopeSchema),
  cursor: cursorField,
  hasMore: z.boolean(),
  /** The number of records that a full pull returns, tombstones included. */
  accountRecordCount: z.int(),
});
export type PullResponse = z.output<typeof pullResponseSchema>;
