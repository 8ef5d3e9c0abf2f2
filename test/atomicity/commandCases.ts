import { receiveWatchCommands } from '../../src/commands/receiveWatchCommands';
import { writeSyncState } from '../../src/database/syncState';
import { NO_FILTER } from '../../src/domain/calendar/calendarFilter';
import { PAY_POLICY_DEFAULTS } from '../../src/domain/records/payPolicy';
import type { EntitySet } from '../../src/domain/records/recordTypes';
import type { AppContext } from '../../src/services/services';
import {
  buildBreak,
  buildCalendarGroup,
  buildLeave,
  buildPayPolicy,
  buildPayslip,
  buildRotation,
  buildSession,
  buildShift,
  buildTemplate,
  buildWorkplace,
  parseInstant,
  WORKPLACE_ID,
} from '../builders/entities';

export interface CommandCase {
  /** The file in src/commands, where it differs from the command's name. */
  fileName?: string;
  input?: unknown;
  /** The default is `ROSTER`. */
  entities?: EntitySet;
  prepare?: (context: AppContext) => Promise<unknown>;
}

export const NOW = '2027-01-19 13:00';

const template = buildTemplate();
const calendar = buildCalendarGroup();
const rotation = buildRotation({
  days: [template.id, null],
  count: 10,
  lastGeneratedDate: '2027-01-20',
});
const pastShift = buildShift({ date: '2027-01-18' });
const futureShift = buildShift({
  date: '2027-01-20',
  templateId: template.id,
  rotationId: rotation.id,
  reminderMin: 60,
});
const savedSession = buildSession({
  startAt: parseInstant('2027-01-10 09:00'),
  endAt: parseInstant('2027-01-10 17:00'),
});
const runningSession = buildSession({ state: 'running', source: 'clock', endAt: null });
const leave = buildLeave({ date: '2027-02-01' });
const payslip = buildPayslip();
const SETUP = { Workplace: [buildWorkplace()], PayPolicy: [buildPayPolicy()] };

export const ROSTER: EntitySet = {
  ...SETUP,
  CalendarGroup: [calendar],
  Template: [template],
  Rotation: [rotation],
  Shift: [pastShift, futureShift],
  Session: [savedSession],
  Leave: [leave],
  Payslip: [payslip],
};
const CLOCKED_IN = { ...ROSTER, Session: [runningSession] };

const watchClockIn = {
  version: 1 as const,
  id: 'watch-command',
  action: 'clockIn' as const,
  tappedAt: parseInstant('2027-01-19 08:00'),
  previousId: null,
};
const receiveWatchClockIn = (context: AppContext) => receiveWatchCommands(context, [watchClockIn]);

/** For each write command, an input with which it changes the database. */
export const COMMAND_CASES: Record<string, CommandCase> = {
  addStarterTemplates: { entities: {} },
  adoptWatchClockIn: { input: watchClockIn, entities: CLOCKED_IN, prepare: receiveWatchClockIn },
  applyReminderChange: {
    fileName: 'setDefaultReminder',
    input: { previousMin: 60, reminderMin: 30 },
  },
  changeRunningWorkplace: { input: 'cafe', entities: CLOCKED_IN },
  clockIn: { entities: {} },
  clockOut: { entities: CLOCKED_IN },
  copyWeek: {
    input: { week: { fromDate: '2027-01-18', toDate: '2027-01-24' }, filter: NO_FILTER },
  },
  correctRunningStart: { input: '08:30', entities: CLOCKED_IN },
  deleteAllData: { input: 'device' },
  deleteCalendarGroup: { input: calendar.id },
  deleteLeaves: { input: [leave.id] },
  deletePayslip: { input: payslip.id },
  deleteRotation: { input: rotation.id },
  deleteSessions: { input: [savedSession.id] },
  deleteShift: { input: futureShift.id },
  deleteWorkplace: { input: WORKPLACE_ID, entities: SETUP },
  editRateHistory: {
    input: {
      workplaceId: WORKPLACE_ID,
      edit: { action: 'setRate', rate: { baseRate: '22', effectiveFrom: '2027-02-01' } },
    },
  },
  endBreak: {
    entities: {
      Session: [{ ...runningSession, state: 'onBreak', breaks: [buildBreak({ endAt: null })] }],
    },
  },
  endForgottenSession: { input: parseInstant('2027-01-19 12:00'), entities: CLOCKED_IN },
  extendRotations: {},
  generateRotation: {
    input: {
      name: 'Edited',
      rotation: { ...rotation, days: [null, template.id] },
      newTemplates: [],
      includesPast: false,
    },
  },
  markShiftsWorked: { input: [pastShift.id] },
  receiveWatchCommands: { input: [watchClockIn] },
  removeFutureShifts: { input: rotation.id },
  removeTemplate: { input: template.id },
  removeWorkplaceShifts: { input: WORKPLACE_ID },
  requestSync: {},
  resolveDataReset: {
    input: 'remove',
    prepare: ({ database }) =>
      database.write((writer) => writeSyncState(writer, { failure: 'dataReset' })),
  },
  restoreBackup: {
    input: {
      backup: {
        records: [
          {
            type: 'Session',
            id: runningSession.id,
            updatedAt: 1,
            entity: runningSession,
            extraData: null,
          },
        ],
      },
    },
  },
  restoreEntities: { input: ROSTER, entities: {} },
  resumeSession: {
    input: 'review',
    entities: {
      Session: [
        buildSession({
          id: 'review',
          state: 'review',
          source: 'clock',
          endAt: parseInstant(NOW),
          clockOutAt: parseInstant(NOW),
        }),
      ],
    },
  },
  revertShiftChange: { input: { addedShifts: [futureShift], removedShifts: [buildShift()] } },
  saveCalendarGroup: { input: buildCalendarGroup() },
  saveLeave: {
    input: {
      id: leave.id,
      draft: {
        fromDate: '2027-02-02',
        toDate: '2027-02-03',
        workplaceId: null,
        kind: 'sick',
        note: '',
        pay: null,
      },
    },
  },
  savePayslip: { input: buildPayslip({ grossAmount: '170' }) },
  saveSession: {
    input: {
      draft: { ...savedSession, workplaceId: null, endAt: parseInstant('2027-01-11 17:00') },
      allowsSplit: true,
    },
    entities: {},
  },
  saveShift: {
    input: {
      id: null,
      draft: { ...buildShift(), workplaceId: null, startTime: '22:00', endTime: '06:00' },
    },
    entities: {},
  },
  saveTemplate: { input: { template: { ...template, endTime: '16:00' }, futureShifts: 'update' } },
  saveWorkplace: {
    input: {
      workplace: buildWorkplace({ name: 'Renamed' }),
      ruleChange: {
        before: PAY_POLICY_DEFAULTS,
        after: { ...PAY_POLICY_DEFAULTS, baseRate: '25' },
      },
      fromDate: '2027-02-01',
    },
  },
  setDefaultReminder: { input: 30 },
  setPayPeriod: {
    input: {
      workplaceId: WORKPLACE_ID,
      rule: { payPeriod: 'monthly', payPeriodAnchor: '2027-01-01' },
    },
  },
  setSyncEnabled: { input: true },
  setWorkplaceArchived: { input: { id: WORKPLACE_ID, archived: true } },
  skipShift: { input: pastShift.id },
  startBreak: { entities: CLOCKED_IN },
  toggleTemplateShift: {
    input: { templateId: template.id, date: '2027-01-21', filter: NO_FILTER },
  },
  undoRotationRemoval: {
    input: {
      previousRotations: [rotation],
      addedShifts: [futureShift],
      removedShifts: [buildShift()],
    },
  },
  unlockPro: { fileName: 'acquirePro' },
  updateDeviceState: { input: { appearance: 'dark', crashReportsEnabled: true } },
  updateSettings: { input: { weekStart: 7 } },
  updateWatchCommandStatus: {
    input: { id: watchClockIn.id, status: 'dismissed' },
    entities: CLOCKED_IN,
    prepare: receiveWatchClockIn,
  },
};
