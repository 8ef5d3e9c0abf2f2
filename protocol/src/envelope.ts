import { z } from 'zod';

/** PostgreSQL text can hold neither U+0000 nor an unpaired surrogate. */
const keyField = z
  .string()
  .min(1)
  .max(64)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, { error: 'must hold no control character or unpaired surrogate' });

export const dateTimeSchema = z.iso.datetime({
  offset: true,
  error: 'must be a date and time such as 2027-01-19T08:00:00Z',
});

/** A record as backups and sync carry it. `type` may be one that only a newer app knows. */
export const envelopeSchema = z.object({
  type: keyField,
  id: keyField,
  updatedAt: dateTimeSchema,
  deleted: z.boolean(),
  data: z.record(z.string(), z.unknown()),
});
export type Envelope = z.output<typeof envelopeSchema>;

/** A record's identity within an account. `keyField` excludes the separator. */
export function getRecordKey({ type, id }: Pick<Envelope, 'type' | 'id'>): string {
  return `${type}\n${id}`;
}
