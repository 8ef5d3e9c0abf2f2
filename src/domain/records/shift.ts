import { z } from 'zod';
import { getDurationMin } from '../time/instant';
import {
  dateField,
  flagField,
  idField,
  instantField,
  noteField,
  reminderField,
  timezoneField,
  withDefault,
  withNullDefault,
  type Entity,
} from './fields';
import { LIMITS } from './limits';

export const shiftSchema = z
  .object({
    date: dateField,
    startAt: instantField,
    endAt: instantField,
    timezone: timezoneField,
    unpaidBreakMin: withDefault(z.int().min(0).max(LIMITS.shiftMin), 0),
    isSkipped: flagField,
    workplaceId: idField,
    calendarId: withNullDefault(idField),
    templateId: withNullDefault(idField),
    rotationId: withNullDefault(idField),
    editedAfterGenerate: flagField,
    reminderMin: reminderField,
    note: noteField,
  })
  .refine((data) => data.endAt > data.startAt && getDurationMin(data) <= LIMITS.shiftMin, {
    path: ['endAt'],
    error: `must be after startAt, by at most ${LIMITS.shiftMin} minutes`,
  });
export type Shift = Entity<typeof shiftSchema>;
