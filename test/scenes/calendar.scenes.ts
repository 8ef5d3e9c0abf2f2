import type { Page } from '@playwright/test';
import { CAFE_ID, CAFE_TEMPLATE, DAY_TEMPLATE, HOSPITAL_ID } from '../../dev/scenarios/nurseSetup';
import { NURSE_ROTATION_ID } from '../../dev/scenarios/nurse';
import { deriveGeneratedShiftId } from '../../src/domain/records/derivedIds';
import type { EntitySet } from '../../src/domain/records/recordTypes';
import { listDates } from '../../src/domain/time/localDate';
import { toShiftRange } from '../../src/domain/time/zonedTime';
import { enterTime, press } from '../browser/preview';
import {
  buildCalendarGroup,
  buildLeave,
  buildPayPolicy,
  buildPremium,
  buildSession,
  buildShift,
  buildTemplate,
  buildWorkplace,
  parseInstant,
} from '../builders/entities';
import type { Scene } from './scene';

const LONG_TEMPLATE = buildTemplate({
  name: 'Emergency department on-call cover, west',
  startTime: '16:30',
  endTime: '20:45',
  workplaceId: HOSPITAL_ID,
  colour: '#8A36CF',
  icon: 'phone-outline',
});

function buildTemplateShift(template: typeof DAY_TEMPLATE, date: string, overrides = {}) {
  return buildShift({
    ...toShiftRange(date, template.startTime, template.endTime, 'UTC'),
    date,
    templateId: template.id,
    workplaceId: template.workplaceId,
    ...overrides,
  });
}

const SKIPPED_SHIFT = buildTemplateShift(DAY_TEMPLATE, '2027-05-07', { isSkipped: true });
const VACATION = listDates({ fromDate: '2027-05-24', toDate: '2027-05-27' }).map((date) =>
  buildLeave({ date, workplaceId: HOSPITAL_ID, paidMin: 450 }),
);

/** May 2027 spans six weeks. It has leave, a holiday, a skipped shift, a running session and crowded days. */
const BUSY_MAY = {
  now: '2027-05-19 11:20',
  entities: {
    Template: [LONG_TEMPLATE],
    CalendarGroup: [buildCalendarGroup()],
    PayPolicy: [
      buildPayPolicy({
        workplaceId: CAFE_ID,
        effectiveFrom: '2027-05-20',
        premiums: [
          buildPremium({
            name: 'Public holiday',
            kind: 'dates',
            dates: ['2027-05-20'],
            value: '2',
          }),
        ],
      }),
    ],
    Shift: [
      SKIPPED_SHIFT,
      buildTemplateShift(DAY_TEMPLATE, '2027-05-20', { note: 'Swapped from Friday' }),
      buildTemplateShift(LONG_TEMPLATE, '2027-05-20'),
      buildTemplateShift(LONG_TEMPLATE, '2027-05-22'),
      buildTemplateShift(DAY_TEMPLATE, '2027-05-22'),
      buildTemplateShift(CAFE_TEMPLATE, '2027-05-16'),
      buildTemplateShift(LONG_TEMPLATE, '2027-05-30'),
      buildTemplateShift(LONG_TEMPLATE, '2027-05-31'),
    ],
    Session: [
      buildSession({
        workplaceId: CAFE_ID,
        state: 'running',
        startAt: parseInstant('2027-05-19 08:00'),
        endAt: null,
      }),
    ],
    Leave: [
      ...VACATION,
      buildLeave({ date: '2027-05-23', workplaceId: CAFE_ID, kind: 'sick', paidMin: 0 }),
    ],
  } satisfies EntitySet,
};

function pressDay(page: Page, monthAndDay: string) {
  return press(page, new RegExp(`^\\w+, ${monthAndDay},`));
}

const showWeek = (page: Page) => press(page, 'Week', 'radio');

export const scenes: Scene[] = [
  { name: 'calendar-month', path: '/calendar' },
  { name: 'calendar-month-busy', path: '/calendar', ...BUSY_MAY },
  {
    name: 'calendar-week',
    path: '/calendar',
    async steps(page) {
      await showWeek(page);
      await press(page, 'Previous week');
    },
  },
  {
    name: 'calendar-week-copied',
    path: '/calendar',
    scenario: 'empty',
    entities: { Workplace: [buildWorkplace()], Shift: [buildShift()] },
    async steps(page) {
      await showWeek(page);
      await press(page, 'Copy week to the next');
      await page.getByText('1 shift copied here').waitFor();
    },
  },
  { name: 'calendar-week-busy', path: '/calendar', ...BUSY_MAY, steps: showWeek },
  // September is the longest title.
  { name: 'calendar-first-use', path: '/calendar', scenario: 'empty', now: '2027-09-14 06:18' },
  {
    name: 'calendar-quick-add-starters',
    path: '/calendar',
    scenario: 'empty',
    steps: (page) => press(page, 'Add shifts'),
  },
  {
    name: 'calendar-quick-add',
    path: '/calendar',
    async steps(page) {
      await press(page, 'Add shifts');
      await pressDay(page, 'January 22');
      await pressDay(page, 'January 24');
      await page.getByRole('button', { name: /January 24, planned Day/ }).waitFor();
    },
  },
  { name: 'calendar-day', path: '/calendar?date=2027-01-12' },
  { name: 'calendar-day-missed', path: '/calendar?date=2027-05-16', ...BUSY_MAY },
  { name: 'calendar-day-busy', path: '/calendar?date=2027-05-20', ...BUSY_MAY },
  { name: 'calendar-day-leave', path: '/calendar?date=2027-05-25', ...BUSY_MAY },
  { name: 'calendar-day-empty', path: '/calendar?date=2027-01-21', scenario: 'empty' },
  { name: 'calendar-jump', path: '/calendar', steps: (page) => press(page, /go to another month/) },
  {
    name: 'calendar-filter',
    path: '/calendar',
    ...BUSY_MAY,
    steps: (page) => press(page, /^Filter/),
  },
  {
    name: 'calendar-filtered',
    path: '/calendar',
    async steps(page) {
      await press(page, /^Filter/);
      await press(page, 'Riverside Hospital', 'radio');
      await press(page, 'Next month');
    },
  },
  { name: 'shift-new', path: '/shift/new', scenario: 'empty' },
  { name: 'shift-edit', path: `/shift/${deriveGeneratedShiftId(NURSE_ROTATION_ID, '2027-01-20')}` },
  { name: 'shift-skipped', path: `/shift/${SKIPPED_SHIFT.id}`, ...BUSY_MAY },
  {
    name: 'shift-clash-and-error',
    path: '/shift/new?date=2027-01-19',
    async steps(page) {
      await press(page, 'Day', 'checkbox');
      await enterTime(page, 'End time', '7:20am');
      await page.getByText('Clashes with another shift').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'leave-range',
    path: '/leave/new?date=2027-01-25',
    async steps(page) {
      await press(page, /^Last day/);
      await page.getByTestId('react-native-paper-dates-day-2027-0-31').click();
    },
  },
  { name: 'leave-edit', path: `/leave/${VACATION[1]?.id}`, ...BUSY_MAY },
  {
    name: 'leave-delete',
    path: `/leave/${VACATION[1]?.id}`,
    ...BUSY_MAY,
    steps: (page) => press(page, 'Delete leave'),
  },
];
