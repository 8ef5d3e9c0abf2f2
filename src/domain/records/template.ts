import { z } from 'zod';
import { MINUTES_PER_DAY } from '../time/units';
import {
  colourField,
  flagField,
  idField,
  nameField,
  timeField,
  withDefault,
  withNullDefault,
  type Entity,
} from './fields';

export const templateSchema = z.object({
  name: nameField,
  startTime: timeField,
  endTime: timeField,
  unpaidBreakMin: withDefault(z.int().min(0).max(MINUTES_PER_DAY), 0),
  workplaceId: idField,
  colour: colourField,
  /** A Material Community icon name. */
  icon: withNullDefault(z.string().max(64)),
  archived: flagField,
});
export type Template = Entity<typeof templateSchema>;
