import { z } from 'zod';
import { colourField, nameField, type Entity } from './fields';

export const calendarGroupSchema = z.object({ name: nameField, colour: colourField });
export type CalendarGroup = Entity<typeof calendarGroupSchema>;
