import { CAFE_ID, DAY_TEMPLATE, HOSPITAL_ID } from '../../dev/scenarios/nurseSetup';
import { NURSE_ROTATION_ID } from '../../dev/scenarios/nurse';
import {
  deriveGeneratedShiftId,
  derivePlannedSessionId,
} from '../../src/domain/records/derivedIds';
import { enterTime, press } from '../browser/preview';
import {
  buildReviewSession,
  buildRunningSession,
  parseTuesdayTime,
} from '../builders/clockedSessions';
import {
  buildBreak,
  buildPayPolicy,
  buildSession,
  buildShift,
  buildTemplate,
  buildWorkplace,
  parseInstant,
} from '../builders/entities';
import { parseTimes } from '../builders/pay';
import type { Scene } from './scene';

const TUESDAY_SHIFT_ID = deriveGeneratedShiftId(NURSE_ROTATION_ID, '2027-01-19');
/** The id that the nurse scenario gives this shift's session, so that a scene's replaces it. */
const SESSION_ID = derivePlannedSessionId(TUESDAY_SHIFT_ID);
const SESSION_PATH = `/session/${SESSION_ID}`;

const LUNCH = buildBreak({ startAt: parseTuesdayTime('11:30'), endAt: parseTuesdayTime('12:00') });

const DAY_SHIFT_FIELDS = {
  id: SESSION_ID,
  shiftId: TUESDAY_SHIFT_ID,
  workplaceId: HOSPITAL_ID,
  startAt: parseTuesdayTime('06:58'),
};
const RUNNING_SESSION = buildRunningSession(DAY_SHIFT_FIELDS);
const REVIEW_SESSION = buildReviewSession({
  ...DAY_SHIFT_FIELDS,
  endAt: parseTuesdayTime('16:28'),
  breaks: [LUNCH],
});

const LONG_NAME_TEMPLATE = buildTemplate({
  name: 'Twilight cover, intensive care & triage',
  icon: 'weather-sunset',
  colour: '#8A36CF',
});
const LONG_NAME_WORKPLACE = buildWorkplace({ name: 'St Bartholomew’s University Hospital NHS' });
const NIGHT_SHIFT = buildShift({
  templateId: LONG_NAME_TEMPLATE.id,
  startAt: parseTuesdayTime('22:30'),
  endAt: parseInstant('2027-01-20 10:30'),
  unpaidBreakMin: 45,
});
const LONG_NAME_ENTITIES = {
  Workplace: [LONG_NAME_WORKPLACE],
  Template: [LONG_NAME_TEMPLATE],
  Shift: [NIGHT_SHIFT],
};

const MISSED_ENTITIES = {
  Shift: ['2027-01-10', '2027-01-15', '2027-01-17'].map((date) =>
    buildShift({ date, workplaceId: HOSPITAL_ID, templateId: DAY_TEMPLATE.id }),
  ),
};

export const scenes: Scene[] = [
  { name: 'onboarding', scenario: 'onboarding' },
  { name: 'home-empty', scenario: 'empty' },
  { name: 'home-next-shift' },
  {
    name: 'home-late-long-names',
    scenario: 'empty',
    now: '2027-01-19 22:42',
    entities: LONG_NAME_ENTITIES,
  },
  { name: 'home-running', now: '2027-01-19 11:24', entities: { Session: [RUNNING_SESSION] } },
  {
    name: 'home-change-workplace',
    now: '2027-01-19 11:24',
    entities: { Session: [RUNNING_SESSION] },
    steps: (page) => press(page, 'Day · Riverside Hospital'),
  },
  {
    name: 'home-on-break',
    now: '2027-01-19 11:42',
    entities: {
      Session: [{ ...RUNNING_SESSION, state: 'onBreak', breaks: [{ ...LUNCH, endAt: null }] }],
    },
  },
  {
    name: 'home-night-after-break',
    scenario: 'empty',
    now: '2027-01-20 04:10',
    entities: {
      ...LONG_NAME_ENTITIES,
      PayPolicy: [buildPayPolicy()],
      Session: [
        buildRunningSession({
          shiftId: NIGHT_SHIFT.id,
          startAt: NIGHT_SHIFT.startAt,
          breaks: [buildBreak(parseTimes('2027-01-20 02:00-02:45'))],
        }),
      ],
    },
  },
  {
    name: 'home-correct-start',
    scenario: 'empty',
    async steps(page) {
      await press(page, 'Clock In');
      await enterTime(page, 'Clocked in', '7:30');
    },
  },
  {
    name: 'home-forgotten-clock-out',
    now: '2027-01-19 18:20',
    entities: { Session: [RUNNING_SESSION] },
  },
  {
    name: 'home-awaiting-review',
    now: '2027-01-19 16:30',
    entities: { Session: [REVIEW_SESSION] },
  },
  {
    name: 'home-inexact-alarms',
    configure: ({ notifications }) => Object.assign(notifications, { permission: 'inexact' }),
  },
  { name: 'home-missed-punches', entities: MISSED_ENTITIES },
  {
    name: 'home-overlap',
    entities: {
      Session: [
        buildSession({
          workplaceId: HOSPITAL_ID,
          startAt: parseInstant('2027-01-18 07:05'),
          endAt: parseInstant('2027-01-18 15:20'),
        }),
      ],
    },
  },
  {
    name: 'missed-shifts',
    path: '/missed-shifts?fromDate=2027-01-05&toDate=2027-01-19',
    entities: MISSED_ENTITIES,
  },
  { name: 'missed-shifts-done', path: '/missed-shifts?fromDate=2027-01-05&toDate=2027-01-19' },
  {
    name: 'session-review',
    now: '2027-01-19 16:28',
    path: SESSION_PATH,
    entities: {
      Session: [{ ...REVIEW_SESSION, note: 'Stayed for handover, ward short one nurse.' }],
    },
  },
  {
    name: 'session-errors',
    now: '2027-01-19 16:28',
    path: SESSION_PATH,
    entities: {
      Session: [
        REVIEW_SESSION,
        buildSession({
          workplaceId: HOSPITAL_ID,
          startAt: parseTuesdayTime('03:00'),
          endAt: parseTuesdayTime('07:30'),
        }),
      ],
    },
    async steps(page) {
      await enterTime(page, 'Break 1 end', '17:00');
      await press(page, 'Save');
    },
  },
  {
    name: 'session-over-24-hours',
    now: '2027-01-20 08:10',
    path: SESSION_PATH,
    entities: {
      Session: [
        {
          ...REVIEW_SESSION,
          endAt: parseInstant('2027-01-20 08:10'),
          clockOutAt: parseInstant('2027-01-20 08:10'),
          breaks: [],
        },
      ],
    },
  },
  {
    name: 'session-before-shift',
    path: SESSION_PATH,
    entities: {
      Session: [
        buildReviewSession({ ...DAY_SHIFT_FIELDS, ...parseTimes('2027-01-19 03:00-06:00') }),
      ],
    },
  },
  {
    name: 'session-saved-corrected',
    now: '2027-01-19 20:00',
    path: SESSION_PATH,
    entities: {
      Session: [{ ...REVIEW_SESSION, state: 'saved', clockInAt: parseTuesdayTime('07:12') }],
    },
  },
  {
    name: 'session-from-night-shift',
    scenario: 'empty',
    path: `/session/new?shiftId=${NIGHT_SHIFT.id}`,
    entities: LONG_NAME_ENTITIES,
  },
  { name: 'session-other-workplace', path: `/session/new?date=2027-01-18&workplaceId=${CAFE_ID}` },
  {
    name: 'session-shift-link',
    path: '/session/new?date=2027-01-19',
    steps: (page) => press(page, /^Shift, /),
  },
  {
    name: 'session-rate',
    scenario: 'empty',
    path: '/session/new',
    steps: (page) => press(page, /^Rate for this session/),
  },
  {
    name: 'session-still-running',
    now: '2027-01-19 11:24',
    path: SESSION_PATH,
    entities: { Session: [RUNNING_SESSION] },
  },
];
