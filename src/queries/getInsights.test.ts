import { createNurseEntities } from '../../dev/scenarios/nurse';
import {
  buildPayPolicy,
  buildSession,
  buildWorkplace,
  parseInstant,
} from '../../test/builders/entities';
import { createTestContext } from '../../test/support/createTestContext';
import { getTrailingWeeksRange } from '../domain/pay/insights';
import type { EntitySet } from '../domain/records/recordTypes';
import { getInsights } from './getInsights';
import { getReport } from './getReport';

/** Four weeks from Monday; today is Tuesday 2027-01-19, in the last. */
const RANGE = { fromDate: '2026-12-28', toDate: '2027-01-24' };

function buildWork(start: string, end: string, overrides = {}) {
  return buildSession({ startAt: parseInstant(start), endAt: parseInstant(end), ...overrides });
}

async function computeInsights(entities: EntitySet) {
  const context = await createTestContext({
    entities: { Workplace: [buildWorkplace()], PayPolicy: [buildPayPolicy()], ...entities },
  });
  return getInsights(context, RANGE);
}

test('the range is whole weeks from the week start, ending with this week', () => {
  expect(getTrailingWeeksRange('2027-01-19', 7, 12)).toEqual({
    fromDate: '2026-11-01',
    toDate: '2027-01-23',
  });
});

test('a session across the end of a week counts in both weeks', async () => {
  const { weeks } = await computeInsights({
    Session: [buildWork('2027-01-10 22:00', '2027-01-11 06:00')],
  });
  expect(weeks.map(({ paidMin }) => paidMin)).toEqual([0, 120, 360, 0]);
});

test('the average leaves out the weeks before the first work and the unfinished week', async () => {
  const { averagePaidMin } = await computeInsights({
    Session: [
      buildWork('2027-01-05 09:00', '2027-01-05 17:00'),
      buildWork('2027-01-18 09:00', '2027-01-18 10:00'),
    ],
  });
  expect(averagePaidMin).toBe(240);
});

test('with work in the unfinished week only, the average is that week', async () => {
  const { averagePaidMin } = await computeInsights({
    Session: [buildWork('2027-01-18 09:00', '2027-01-18 10:00')],
  });
  expect(averagePaidMin).toBe(60);
});

test('currencies are not added together', async () => {
  const clinic = buildWorkplace({ id: '00000000-0000-4000-8000-000000000002', currency: 'EUR' });
  const { pay } = await computeInsights({
    Workplace: [buildWorkplace(), clinic],
    PayPolicy: [buildPayPolicy(), buildPayPolicy({ workplaceId: clinic.id, baseRate: '30' })],
    Session: [
      buildWork('2027-01-05 09:00', '2027-01-05 10:00'),
      buildWork('2027-01-06 09:00', '2027-01-06 10:00', { workplaceId: clinic.id }),
    ],
  });
  expect(pay).toMatchObject([
    { currency: 'USD', gross: '20.00' },
    { currency: 'EUR', gross: '30.00' },
  ]);
});

describe('over a year with night shifts, overtime and clock changes', () => {
  const range = getTrailingWeeksRange('2027-01-19', 1, 52);
  let context: Awaited<ReturnType<typeof createTestContext>>;
  beforeAll(async () => {
    const timezone = 'Europe/Berlin';
    const entities = createNurseEntities(await createTestContext({ timezone }));
    context = await createTestContext({ timezone, entities });
  });

  test('each week equals the Report of that week', async () => {
    const { weeks, overtimeMin } = await getInsights(context, range);
    const reports = await Promise.all(weeks.map((week) => getReport(context, week)));
    expect(overtimeMin).toBeGreaterThan(0);
    expect(weeks).toEqual(
      reports.map(({ range, totals: { paidMin, overtimeMin } }) => ({
        range,
        paidMin,
        overtimeMin,
      })),
    );
  });

  test('the earnings of each workplace equal the Report of that workplace', async () => {
    const shares = (await getInsights(context, range)).pay.flatMap((pay) => pay.grossByWorkplace);
    const reports = await Promise.all(
      shares.map(({ workplaceId }) => getReport(context, { range, workplaceId })),
    );
    expect(shares).toHaveLength(2);
    expect(shares.map(({ gross }) => gross)).toEqual(reports.map(({ pay }) => pay[0]?.gross));
  });
});
