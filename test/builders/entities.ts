import { randomUUID } from 'node:crypto';
import type { CalendarGroup } from '../../src/domain/records/calendarGroup';
import type { Leave } from '../../src/domain/records/leave';
import { PAY_POLICY_DEFAULTS, type PayPolicy } from '../../src/domain/records/payPolicy';
import type { Payslip } from '../../src/domain/records/payslip';
import type { Premium } from '../../src/domain/records/premium';
import type { Rotation } from '../../src/domain/records/rotation';
import type { Break, Session } from '../../src/domain/records/session';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/records/settings';
import type { Shift } from '../../src/domain/records/shift';
import type { Template } from '../../src/domain/records/template';
import { WORKPLACE_DEFAULTS, type Workplace } from '../../src/domain/records/workplace';
import { SESSION_DEFAULTS } from '../../src/domain/session/sessionDraft';
import { toInstant } from '../../src/domain/time/zonedTime';

/** Every builder refers to this workplace by default. Dated entities fall on Tuesday 2027-01-19, UTC. */
export const WORKPLACE_ID = '00000000-0000-4000-8000-000000000001';

/** `dateTime` is `YYYY-MM-DD HH:mm` on the wall clock of `timezone`. */
export function parseInstant(dateTime: string, timezone = 'UTC') {
  return toInstant(dateTime.slice(0, 10), dateTime.slice(11), timezone);
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_SETTINGS, ...overrides };
}

export function buildWorkplace(overrides: Partial<Workplace> = {}): Workplace {
  return {
    ...WORKPLACE_DEFAULTS,
    id: WORKPLACE_ID,
    name: 'Riverside Hospital',
    colour: '#4F46E5',
    currency: 'USD',
    ...overrides,
  };
}

export function buildPayPolicy(overrides: Partial<PayPolicy> = {}): PayPolicy {
  return {
    ...PAY_POLICY_DEFAULTS,
    id: randomUUID(),
    workplaceId: WORKPLACE_ID,
    baseRate: '20',
    ...overrides,
  };
}

export function buildPremium(overrides: Partial<Premium> = {}): Premium {
  return {
    id: randomUUID(),
    name: 'Sunday',
    kind: 'weekday',
    weekdays: overrides.kind && overrides.kind !== 'weekday' ? null : [7],
    windowStart: null,
    windowEnd: null,
    dates: null,
    mode: 'multiplier',
    value: '1.25',
    isAdditive: false,
    replacesOvertime: false,
    extendsOnMajority: false,
    ...overrides,
  };
}

export function buildCalendarGroup(overrides: Partial<CalendarGroup> = {}): CalendarGroup {
  return { id: randomUUID(), name: 'On call', colour: '#8A36CF', ...overrides };
}

export function buildTemplate(overrides: Partial<Template> = {}): Template {
  return {
    id: randomUUID(),
    name: 'Day',
    startTime: '07:00',
    endTime: '15:00',
    unpaidBreakMin: 0,
    workplaceId: WORKPLACE_ID,
    colour: '#C2500A',
    icon: 'white-balance-sunny',
    archived: false,
    ...overrides,
  };
}

export function buildRotation(overrides: Partial<Rotation> = {}): Rotation {
  return {
    id: randomUUID(),
    name: 'Ward rotation',
    anchorDate: '2027-01-18',
    days: [null],
    endDate: null,
    count: null,
    timezone: 'UTC',
    calendarId: null,
    lastGeneratedDate: null,
    ...overrides,
  };
}

/** 09:00 to 17:00 on `overrides.date` unless the times are overridden too. */
export function buildShift(overrides: Partial<Shift> = {}): Shift {
  const { date = '2027-01-19', timezone = 'UTC' } = overrides;
  return {
    id: randomUUID(),
    date,
    startAt: toInstant(date, '09:00', timezone),
    endAt: toInstant(date, '17:00', timezone),
    timezone,
    unpaidBreakMin: 0,
    isSkipped: false,
    workplaceId: WORKPLACE_ID,
    calendarId: null,
    templateId: null,
    rotationId: null,
    editedAfterGenerate: false,
    reminderMin: null,
    note: '',
    ...overrides,
  };
}

export function buildBreak(overrides: Partial<Break> = {}): Break {
  return {
    id: randomUUID(),
    startAt: parseInstant('2027-01-19 12:00'),
    endAt: parseInstant('2027-01-19 12:30'),
    paid: false,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    ...SESSION_DEFAULTS,
    id: randomUUID(),
    workplaceId: WORKPLACE_ID,
    startAt: parseInstant('2027-01-19 09:00'),
    endAt: parseInstant('2027-01-19 17:00'),
    timezone: 'UTC',
    ...overrides,
  };
}

export function buildLeave(overrides: Partial<Leave> = {}): Leave {
  return {
    id: randomUUID(),
    date: '2027-01-19',
    workplaceId: WORKPLACE_ID,
    kind: 'vacation',
    paidMin: 480,
    note: '',
    ...overrides,
  };
}

export function buildPayslip(overrides: Partial<Payslip> = {}): Payslip {
  return {
    id: randomUUID(),
    workplaceId: WORKPLACE_ID,
    fromDate: '2027-01-18',
    toDate: '2027-01-24',
    grossAmount: '160',
    paidMin: null,
    overtimeMin: null,
    ...overrides,
  };
}
