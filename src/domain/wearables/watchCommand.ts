import { z } from 'zod';
import { instantField, withNullDefault } from '../records/fields';

export const CLOCK_ACTIONS = ['clockIn', 'startBreak', 'endBreak', 'clockOut'] as const;
export type ClockAction = (typeof CLOCK_ACTIONS)[number];

export const watchCommandSchema = z.object({
  version: z.literal(1),
  id: z.uuid(),
  action: z.enum(CLOCK_ACTIONS),
  tappedAt: instantField.out,
  /** The watch's preceding command, if the phone had not acknowledged it at the time of the tap. */
  previousId: withNullDefault(z.uuid()),
});
export type WatchCommand = z.output<typeof watchCommandSchema>;

/**
 * `waiting` for the command that `previousId` names, `applied` to a session, `rejected` by the
 * clock rules, `dismissed` by the user, or `erased` with all data, which leaves only its id.
 * Home lists the waiting and the rejected ones.
 */
export type WatchCommandStatus = 'waiting' | 'applied' | 'rejected' | 'dismissed' | 'erased';
