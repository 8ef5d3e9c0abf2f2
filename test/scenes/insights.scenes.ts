import type { Page } from '@playwright/test';
import { buildPayPolicy, buildSession, buildWorkplace, parseInstant } from '../builders/entities';
import { press } from '../browser/preview';
import type { Scene } from './scene';

const INSIGHTS = { path: '/insights', deviceState: { proUnlocked: true } };

const clinic = buildWorkplace({
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Sankt Marien Krankenhaus Notaufnahme Süd',
  colour: '#1668D0',
  currency: 'EUR',
});

const getChart = (page: Page, name: RegExp) => page.getByRole('img', { name });
const waitForCharts = (page: Page) =>
  getChart(page, /paid hours/)
    .locator('svg')
    .waitFor();

export const scenes: Scene[] = [
  { name: 'insights-12-weeks', ...INSIGHTS, steps: waitForCharts },
  {
    name: 'insights-year-week-touched',
    ...INSIGHTS,
    async steps(page) {
      await press(page, 'Year', 'radio');
      await page.getByText('in 52 weeks').waitFor();
      await waitForCharts(page);
      await getChart(page, /paid hours/).click();
    },
  },
  {
    name: 'insights-two-currencies',
    ...INSIGHTS,
    entities: {
      Workplace: [clinic],
      PayPolicy: [buildPayPolicy({ workplaceId: clinic.id, baseRate: '31.5' })],
      Session: [
        buildSession({
          workplaceId: clinic.id,
          startAt: parseInstant('2027-01-10 09:00'),
          endAt: parseInstant('2027-01-10 17:00'),
        }),
      ],
    },
    async steps(page) {
      await waitForCharts(page);
      await page.getByText(clinic.name).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'insights-one-week-without-rate',
    ...INSIGHTS,
    scenario: 'empty',
    now: '2027-01-19 18:00',
    entities: { Workplace: [buildWorkplace()], Session: [buildSession()] },
    steps: waitForCharts,
  },
  { name: 'insights-empty', ...INSIGHTS, scenario: 'empty' },
];
