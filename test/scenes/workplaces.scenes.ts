import type { Page } from '@playwright/test';
import { CAFE_ID, HOSPITAL_ID } from '../../dev/scenarios/nurseSetup';
import { buildPayPolicy, buildPremium, buildWorkplace, WORKPLACE_ID } from '../builders/entities';
import { press, scrollToText } from '../browser/preview';
import type { Scene } from './scene';

const HOSPITAL_PATH = `/workplaces/${HOSPITAL_ID}`;
const CAFE_PATH = `/workplaces/${CAFE_ID}`;
const LONG_NAME = 'St Bartholomew’s University Hospital ICU';

function fillText(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function archiveWorkplace(page: Page) {
  await press(page, 'More options');
  await press(page, /^Archive workplace/);
  await page.getByRole('button', { name: 'Keep', exact: true }).waitFor();
}

/** A workplace with every additional rule and a future rise. */
const DETAILED_WORKPLACE = {
  scenario: 'empty',
  entities: {
    Workplace: [
      buildWorkplace({
        name: LONG_NAME,
        workdayStartTime: '06:00',
        otPeriodDays: 14,
        otPeriodAnchor: '2027-01-11',
        payPeriod: 'monthly',
      }),
    ],
    PayPolicy: [
      buildPayPolicy({ baseRate: '29.75' }),
      buildPayPolicy({
        baseRate: '31.25',
        effectiveFrom: '2026-07-01',
        dailyOTThresholdMin: 480,
        weeklyOTThresholdMin: 4800,
        otTiers: [{ scope: 'day', thresholdMin: 720, multiplier: '2' }],
        otCalculationMethod: 'averageRate',
        roundingIntervalMin: 15,
        premiums: [
          buildPremium({
            name: 'Public holiday',
            kind: 'dates',
            dates: ['2026-12-25', '2027-01-01'],
            value: '2',
            replacesOvertime: true,
          }),
        ],
      }),
      buildPayPolicy({ baseRate: '33', effectiveFrom: '2027-04-01' }),
    ],
  },
  deviceState: { hasCompletedOnboarding: true },
} satisfies Partial<Scene>;

const EMPTY = { scenario: 'empty', deviceState: { hasCompletedOnboarding: true } };

export const scenes: Scene[] = [
  {
    name: 'workplaces',
    path: '/workplaces',
    entities: { Workplace: [buildWorkplace({ name: LONG_NAME, archived: true })] },
  },
  { ...EMPTY, name: 'workplaces-empty', path: '/workplaces' },
  { name: 'workplace', path: HOSPITAL_PATH },
  { ...EMPTY, name: 'workplace-first-rate', path: '/workplaces/new' },
  {
    name: 'workplace-errors',
    path: '/workplaces/new',
    async steps(page) {
      await fillText(page, 'Hourly rate', '18.5.0');
      await press(page, 'Save');
    },
  },
  { name: 'workplace-archive-shifts', path: CAFE_PATH, steps: archiveWorkplace },
  {
    name: 'workplace-archived',
    path: CAFE_PATH,
    async steps(page) {
      await archiveWorkplace(page);
      await press(page, 'Keep');
    },
  },
  { name: 'workplace-currency', path: HOSPITAL_PATH, steps: (page) => press(page, /^Currency/) },
  {
    name: 'workplace-currency-confirm',
    path: HOSPITAL_PATH,
    async steps(page) {
      await press(page, /^Currency/);
      await press(page, /^EUR/, 'radio');
      await press(page, 'Save');
    },
  },
  { name: 'workplace-threshold', path: HOSPITAL_PATH, steps: (page) => press(page, /^Daily/) },
  {
    name: 'workplace-rise',
    path: HOSPITAL_PATH,
    async steps(page) {
      await press(page, 'Change rate');
      await fillText(page, 'Hourly rate', '42');
      await press(page, 'Done');
      await press(page, 'Save');
    },
  },
  { ...DETAILED_WORKPLACE, name: 'workplace-rates', path: `/workplaces/${WORKPLACE_ID}/rates` },
  {
    name: 'workplace-rates-correction',
    path: `${HOSPITAL_PATH}/rates`,
    steps: (page) => press(page, /40\.00, From/),
  },
  { ...DETAILED_WORKPLACE, name: 'workplace-rules', path: `/workplaces/${WORKPLACE_ID}/rules` },
  {
    name: 'workplace-rules-presets',
    path: `${HOSPITAL_PATH}/rules`,
    steps: (page) => press(page, /^Overtime preset/),
  },
  {
    name: 'workplace-rules-period',
    path: `${HOSPITAL_PATH}/rules`,
    async steps(page) {
      await press(page, /^Overtime preset/);
      await press(page, 'US firefighter, 14 days', 'radio');
      await scrollToText(page, 'Overtime period');
    },
  },
  {
    name: 'workplace-rules-tier',
    path: `${HOSPITAL_PATH}/rules`,
    steps: (page) => press(page, 'Add a higher rate'),
  },
  { name: 'premium-window', path: HOSPITAL_PATH, steps: (page) => press(page, /^Night, /) },
  {
    name: 'premium-errors',
    path: `${HOSPITAL_PATH}/premium`,
    steps: (page) => press(page, 'Done'),
  },
  {
    ...DETAILED_WORKPLACE,
    name: 'premium-holidays',
    path: `/workplaces/${WORKPLACE_ID}`,
    steps: (page) => press(page, /^Public holiday, /),
  },
];
