import { calendarGroupSchema } from './calendarGroup';
import type { Entity } from './fields';
import { leaveSchema } from './leave';
import { payPolicySchema } from './payPolicy';
import { payslipSchema } from './payslip';
import { rotationSchema } from './rotation';
import { sessionSchema } from './session';
import { settingsSchema } from './settings';
import { shiftSchema } from './shift';
import { templateSchema } from './template';
import { workplaceSchema } from './workplace';

/** Each schema decodes a record's `data` to an entity, and encodes an entity back. */
export const RECORD_SCHEMAS = {
  Settings: settingsSchema,
  Workplace: workplaceSchema,
  PayPolicy: payPolicySchema,
  CalendarGroup: calendarGroupSchema,
  Template: templateSchema,
  Rotation: rotationSchema,
  Shift: shiftSchema,
  Session: sessionSchema,
  Leave: leaveSchema,
  Payslip: payslipSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

type EntitiesByType = { [Type in RecordType]: Entity<(typeof RECORD_SCHEMAS)[Type]> };

export type EntityOf<Type extends RecordType> = EntitiesByType[Type];

/** Entities grouped by record type. A command that deletes returns one, for Undo. */
export type EntitySet = { [Type in RecordType]?: EntityOf<Type>[] };
