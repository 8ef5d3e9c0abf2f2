import type { Page } from '@playwright/test';
import {
  CAFE_ID,
  createPayPolicies,
  createWorkplaces,
  HOSPITAL_ID,
} from '../../dev/scenarios/nurseSetup';
import { press, scrollToText } from '../browser/preview';
import {
  buildBreak,
  buildLeave,
  buildPayPolicy,
  buildSession,
  buildShift,
  buildWorkplace,
  parseInstant,
} from '../builders/entities';
import { buildNightPremium, buildSessionAt, parseTimes } from '../builders/pay';
import type { Scene } from './scene';

const LONG_NAME = 'St Bartholomew’s Community Care Services';

async function openLastYear(page: Page) {
  await press(page, 'Custom', 'radio');
  await press(page, 'This year', 'radio');
  await press(page, 'Previous dates');
}

/** Starts a custom range on 15 January of `year`. */
async function startRangeIn(page: Page, year: string) {
  await press(page, /^From, /);
  await press(page, /January 2027/);
  await page.getByText(year, { exact: true }).click();
  await page.getByText('15', { exact: true }).locator('visible=true').first().click();
}

const UNRATED_ENTITIES = {
  Workplace: [buildWorkplace({ name: 'My workplace' })],
  PayPolicy: [buildPayPolicy({ baseRate: null })],
  Session: [buildSessionAt('2027-01-18 09:00-17:00')],
};

const NIGHT_SESSION = buildSessionAt('2027-01-17 19:56-07:04', {
  breaks: [buildBreak(parseTimes('2027-01-18 01:00-01:30'))],
});

export const scenes: Scene[] = [
  { name: 'report', path: '/report', steps: (page) => press(page, 'Previous week') },
  {
    name: 'report-running-forecast',
    path: '/report',
    now: '2027-01-19 11:26',
    entities: {
      Session: [
        buildSession({
          workplaceId: HOSPITAL_ID,
          state: 'running',
          startAt: parseInstant('2027-01-19 07:00'),
          endAt: null,
        }),
      ],
    },
    steps: (page) => scrollToText(page, /^Estimated gross/),
  },
  {
    name: 'report-sessions-and-leave',
    path: '/report',
    entities: {
      Leave: [
        buildLeave({ workplaceId: HOSPITAL_ID, date: '2027-01-15', paidMin: 450 }),
        buildLeave({ workplaceId: CAFE_ID, date: '2027-01-17', kind: 'sick', paidMin: 0 }),
      ],
    },
    async steps(page) {
      await press(page, 'Previous week');
      await scrollToText(page, '5 sessions');
    },
  },
  {
    name: 'report-pay-period',
    path: '/report',
    async steps(page) {
      await press(page, 'Pay period', 'radio');
      await press(page, /^Workplace, /);
      await press(page, 'Riverside Hospital', 'radio');
    },
  },
  {
    name: 'report-workplace-filter',
    path: '/report',
    steps: (page) => press(page, /^Workplace, /),
  },
  { name: 'report-custom', path: '/report', steps: openLastYear },
  {
    name: 'report-many-lines',
    path: '/report',
    entities: {
      PayPolicy: createPayPolicies('2026-10-01').map((policy) => ({
        ...policy,
        otCalculationMethod: 'averageRate',
      })),
    },
    async steps(page) {
      await openLastYear(page);
      await page.getByText(/^Show all/).waitFor();
      await scrollToText(page, /^From$/);
    },
  },
  {
    name: 'report-calculating',
    path: '/report',
    async steps(page) {
      await press(page, 'Custom', 'radio');
      // SQLite runs in a worker, so this keeps the next read pending.
      await page.evaluate(() => Object.assign(Worker.prototype, { postMessage: () => undefined }));
      await startRangeIn(page, '2020');
    },
  },
  {
    name: 'report-load-failed',
    path: '/report',
    async steps(page) {
      await page.getByText(/^Estimated gross/).waitFor();
      await page.evaluate(() => Object.assign(globalThis.devTools.disk, { isCorrupt: true }));
      await press(page, 'Previous week');
    },
  },
  {
    name: 'report-currencies',
    path: '/report',
    entities: {
      Workplace: createWorkplaces('EUR').filter(({ id }) => id === CAFE_ID),
    },
    steps: (page) => press(page, 'Previous week'),
  },
  { name: 'report-empty', scenario: 'empty', path: '/report' },
  {
    name: 'report-nothing-to-export',
    scenario: 'empty',
    path: '/report',
    steps: (page) => press(page, 'Export CSV'),
  },
  { name: 'report-no-rate', scenario: 'empty', path: '/report', entities: UNRATED_ENTITIES },
  {
    name: 'report-one-rate-missing',
    path: '/report',
    entities: { ...UNRATED_ENTITIES, Workplace: [buildWorkplace({ name: LONG_NAME })] },
  },
  {
    name: 'report-missed-shift',
    path: '/report',
    entities: { Shift: [buildShift({ workplaceId: HOSPITAL_ID, date: '2027-01-15' })] },
    async steps(page) {
      await press(page, 'Previous week');
      await scrollToText(page, 'Scheduled');
    },
  },
  {
    name: 'report-range-too-long',
    path: '/report',
    async steps(page) {
      await press(page, 'Custom', 'radio');
      await startRangeIn(page, '2015');
    },
  },
  {
    name: 'report-pay-explanation',
    scenario: 'empty',
    path: `/session/${NIGHT_SESSION.id}`,
    entities: {
      Workplace: [buildWorkplace()],
      PayPolicy: [
        buildPayPolicy({
          baseRate: '40',
          dailyOTThresholdMin: 480,
          roundingIntervalMin: 15,
          premiums: [buildNightPremium()],
        }),
      ],
      Session: [NIGHT_SESSION],
    },
    steps: (page) => scrollToText(page, 'How the estimate adds up'),
  },
];
