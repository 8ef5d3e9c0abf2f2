import { z } from 'zod';
import { getDurationMin, type Instant } from '../time/instant';
import {
  createItemSchema,
  idField,
  instantField,
  noteField,
  rateField,
  timezoneField,
  withDefault,
  withNullDefault,
  type Entity,
} from './fields';
import { LIMITS } from './limits';

const breakSchema = createItemSchema({
  id: idField,
  startAt: instantField,
  endAt: withNullDefault(instantField),
  paid: z.boolean(),
});
export type Break = z.output<typeof breakSchema>;

/** Range queries depend on this bound: they look back `LIMITS.sessionMin` from a range's start. */
function hasValidDuration(startAt: Instant, endAt: Instant | null): boolean {
  return (
    endAt !== null && endAt > startAt && getDurationMin({ startAt, endAt }) <= LIMITS.sessionMin
  );
}

export const sessionSchema = z
  .object({
    shiftId: withNullDefault(idField),
    workplaceId: idField,
    startAt: instantField,
    endAt: withNullDefault(instantField),
    timezone: timezoneField,
    state: z.enum(['running', 'onBreak', 'review', 'saved']),
    source: z.enum(['clock', 'manual']),
    note: noteField,
    breaks: withDefault(z.array(breakSchema).max(LIMITS.breakCount), []),
    /** The original punches, kept when the user corrects `startAt` and `endAt`. */
    clockInAt: withNullDefault(instantField),
    clockOutAt: withNullDefault(instantField),
    rateOverride: withNullDefault(rateField),
  })
  .refine((data) => data.state !== 'saved' || hasValidDuration(data.startAt, data.endAt), {
    path: ['endAt'],
    error: `must be after startAt, by at most ${LIMITS.sessionMin} minutes, when state is saved`,
  });
export type Session = Entity<typeof sessionSchema>;
