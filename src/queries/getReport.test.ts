import { buildPayPolicy, buildSession, buildWorkplace } from '../../test/builders/entities';
import { buildJanuarySessions, buildSessionAt, WEEK } from '../../test/builders/pay';
import { createTestContext } from '../../test/support/createTestContext';
import type { EntitySet } from '../domain/records/recordTypes';
import { getPayInput } from './getPayInput';
import { getReport } from './getReport';

function createContext(entities: EntitySet, timezone?: string) {
  return createTestContext({
    timezone,
    entities: { Workplace: [buildWorkplace()], PayPolicy: [buildPayPolicy()], ...entities },
  });
}

test.each(['running', 'review'] as const)('a session in state %s does not count', async (state) => {
  const context = await createContext({ Session: [buildSession({ state })] });
  expect((await getReport(context, { range: WEEK })).totals.workedMin).toBe(0);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a device in %s changes no total',
  async (timezone) => {
    const Session = buildJanuarySessions([18, 24], '00:00-00:00');
    const context = await createContext({ Session }, timezone);
    expect((await getReport(context, { range: WEEK })).totals.workedMin).toBe(2880);
  },
);

test('the start of a 28-day overtime period affects its last day', async () => {
  const context = await createContext({
    Workplace: [buildWorkplace({ otPeriodDays: 28, otPeriodAnchor: '2027-01-01' })],
    PayPolicy: [buildPayPolicy({ weeklyOTThresholdMin: 480 })],
    Session: buildJanuarySessions([1, 28], '09:00-17:00'),
  });
  const range = { fromDate: '2027-01-28', toDate: '2027-01-28' };
  expect((await getReport(context, { range })).totals.overtimeMin).toBe(480);
});

test('a seventh workday that runs into the range is still overtime', async () => {
  const otTiers = [{ scope: 'seventhDay' as const, thresholdMin: 0, multiplier: '1.5' }];
  const context = await createContext({
    PayPolicy: [buildPayPolicy({ otTiers })],
    Session: [
      buildSessionAt('2027-01-11 01:00-02:00'),
      ...buildJanuarySessions([12, 13, 14, 15, 16, 17], '22:00-06:00'),
    ],
  });
  expect((await getReport(context, { range: WEEK })).totals.overtimeMin).toBe(360);
});

test('sessions outside the surrounding periods are not read', async () => {
  const context = await createContext({ Session: buildJanuarySessions([4, 19], '09:00-17:00') });
  expect((await getPayInput(context, { range: WEEK })).sessions).toHaveLength(1);
});
