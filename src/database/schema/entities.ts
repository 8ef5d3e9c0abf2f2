import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Leave } from '../../domain/records/leave';
import type { PayPolicy } from '../../domain/records/payPolicy';
import type { Session } from '../../domain/records/session';
import type { PayPeriodKind, Settings } from '../../domain/records/settings';

// A row of these tables is a live entity, field for field; `recordVersions` holds its `updatedAt`
// and tombstone. There are no foreign keys, because synced records arrive in any order.

const createFlagColumn = () => integer({ mode: 'boolean' }).notNull();
const createJsonColumn = <Value>() => text({ mode: 'json' }).$type<Value>().notNull();

export const settings = sqliteTable('settings', {
  id: text().primaryKey(),
  weekStart: integer().$type<Settings['weekStart']>().notNull(),
  payPeriod: text().$type<PayPeriodKind>().notNull(),
  payPeriodAnchor: text().notNull(),
  defaultReminderMin: integer(),
});

export const workplaces = sqliteTable('workplaces', {
  id: text().primaryKey(),
  name: text().notNull(),
  colour: text().notNull(),
  currency: text().notNull(),
  archived: createFlagColumn(),
  workdayStartTime: text(),
  otPeriodDays: integer().notNull(),
  otPeriodAnchor: text(),
  payPeriod: text().$type<PayPeriodKind>(),
  payPeriodAnchor: text(),
});

export const payPolicies = sqliteTable('payPolicies', {
  id: text().primaryKey(),
  workplaceId: text().notNull(),
  effectiveFrom: text(),
  baseRate: text(),
  dailyOTThresholdMin: integer(),
  weeklyOTThresholdMin: integer(),
  otMultiplier: text().notNull(),
  otTiers: createJsonColumn<PayPolicy['otTiers']>(),
  otCalculationMethod: text().$type<PayPolicy['otCalculationMethod']>().notNull(),
  roundingIntervalMin: integer().$type<PayPolicy['roundingIntervalMin']>(),
  premiums: createJsonColumn<PayPolicy['premiums']>(),
});

export const calendarGroups = sqliteTable('calendarGroups', {
  id: text().primaryKey(),
  name: text().notNull(),
  colour: text().notNull(),
});

export const templates = sqliteTable('templates', {
  id: text().primaryKey(),
  name: text().notNull(),
  startTime: text().notNull(),
  endTime: text().notNull(),
  unpaidBreakMin: integer().notNull(),
  workplaceId: text().notNull(),
  colour: text().notNull(),
  icon: text(),
  archived: createFlagColumn(),
});

export const rotations = sqliteTable('rotations', {
  id: text().primaryKey(),
  name: text().notNull(),
  anchorDate: text().notNull(),
  days: createJsonColumn<(string | null)[]>(),
  endDate: text(),
  count: integer(),
  timezone: text().notNull(),
  calendarId: text(),
  lastGeneratedDate: text(),
});

export const shifts = sqliteTable(
  'shifts',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    startAt: integer().notNull(),
    endAt: integer().notNull(),
    timezone: text().notNull(),
    unpaidBreakMin: integer().notNull(),
    isSkipped: createFlagColumn(),
    workplaceId: text().notNull(),
    calendarId: text(),
    templateId: text(),
    rotationId: text(),
    editedAfterGenerate: createFlagColumn(),
    reminderMin: integer(),
    note: text().notNull(),
  },
  (table) => [
    index('shiftsByDate').on(table.date, table.startAt),
    index('shiftsByStart').on(table.startAt),
    index('shiftsByTemplate').on(table.templateId, table.date),
    index('shiftsByRotation').on(table.rotationId, table.date),
  ],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    shiftId: text(),
    workplaceId: text().notNull(),
    startAt: integer().notNull(),
    endAt: integer(),
    timezone: text().notNull(),
    state: text().$type<Session['state']>().notNull(),
    source: text().$type<Session['source']>().notNull(),
    note: text().notNull(),
    breaks: createJsonColumn<Session['breaks']>(),
    clockInAt: integer(),
    clockOutAt: integer(),
    rateOverride: text(),
  },
  (table) => [
    index('sessionsByState').on(table.state, table.startAt),
    index('sessionsByWorkplace').on(table.workplaceId, table.state, table.startAt),
    index('sessionsByShift').on(table.shiftId, table.state),
  ],
);

export const leaves = sqliteTable(
  'leaves',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    workplaceId: text().notNull(),
    kind: text().$type<Leave['kind']>().notNull(),
    paidMin: integer().notNull(),
    note: text().notNull(),
  },
  (table) => [
    index('leavesByDate').on(table.date, table.workplaceId),
    index('leavesByWorkplace').on(table.workplaceId, table.paidMin),
  ],
);

export const payslips = sqliteTable(
  'payslips',
  {
    id: text().primaryKey(),
    workplaceId: text().notNull(),
    fromDate: text().notNull(),
    toDate: text().notNull(),
    grossAmount: text().notNull(),
    paidMin: integer(),
    overtimeMin: integer(),
  },
  (table) => [index('payslipsByDate').on(table.fromDate)],
);

export const ENTITY_TABLES = {
  Settings: settings,
  Workplace: workplaces,
  PayPolicy: payPolicies,
  CalendarGroup: calendarGroups,
  Template: templates,
  Rotation: rotations,
  Shift: shifts,
  Session: sessions,
  Leave: leaves,
  Payslip: payslips,
};
