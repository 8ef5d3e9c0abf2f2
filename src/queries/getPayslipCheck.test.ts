import {
  buildBreak,
  buildLeave,
  buildPayPolicy,
  buildSession,
  buildShift,
  buildWorkplace,
  WORKPLACE_ID,
} from '../../test/builders/entities';
import {
  buildJanuarySessions,
  buildNightPremium,
  buildSessionAt,
  WEEK,
} from '../../test/builders/pay';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import { savePayslip } from '../commands/savePayslip';
import { comparePayslip, type PayslipFigures } from '../domain/payslip/comparePayslip';
import { listLikelyCauses } from '../domain/payslip/likelyCauses';
import type { EntitySet } from '../domain/records/recordTypes';
import { getPayslipCheck } from './getPayslipCheck';

/** A weekly pay period with one 8-hour session at 20.00, unless `entities` replace them. */
function createContext(entities: EntitySet = {}) {
  return createTestContext({
    now: '2027-01-22 12:00',
    entities: {
      Workplace: [buildWorkplace({ payPeriod: 'weekly' })],
      PayPolicy: [buildPayPolicy()],
      Session: [buildSession()],
      ...entities,
    },
  });
}

async function checkPayslip(figures: Partial<PayslipFigures>, entities?: EntitySet) {
  const params = { workplaceId: WORKPLACE_ID, date: '2027-01-19' };
  const check = await getPayslipCheck(await createContext(entities), params);
  if (!check) throw new Error(`workplace "${WORKPLACE_ID}" is missing`);
  const payslip = { grossAmount: '160', paidMin: null, overtimeMin: null, ...figures };
  const comparison = comparePayslip(payslip, check.report, 'USD');
  const causes = listLikelyCauses(check, comparison);
  return { ...comparison, causes, causeKinds: causes.map(({ kind }) => kind) };
}

test('the difference is exact to the cent', async () => {
  expect(await checkPayslip({ grossAmount: '159.9' })).toMatchObject({
    outcome: 'lower',
    difference: '0.1',
  });
});

test('a matching gross has no causes', async () => {
  expect(await checkPayslip({ grossAmount: '160' })).toMatchObject({
    outcome: 'equal',
    causes: [],
  });
});

test('only shifts that have ended count as shifts with no session', async () => {
  const Shift = ['2027-01-20', '2027-01-23'].map((date) => buildShift({ date }));

  const { causes } = await checkPayslip({ grossAmount: '320' }, { Shift });

  expect(causes).toMatchObject([{ kind: 'missedShifts', count: 1, shift: { date: '2027-01-20' } }]);
});

test('a shortfall that equals a premium line names that premium', async () => {
  const { causes } = await checkPayslip(
    { grossAmount: '160' },
    {
      PayPolicy: [buildPayPolicy({ premiums: [buildNightPremium()] })],
      Session: [buildSessionAt('2027-01-19 22:00-06:00')],
    },
  );

  expect(causes).toMatchObject([{ kind: 'equalsLine', lines: [{ name: 'Night' }] }]);
});

describe('with a rise in the period', () => {
  const rules = { dailyOTThresholdMin: 420 };
  /** 8:00 at 20.00 and 8:00 at 22.00, each with 1:00 of overtime: 170.00 + 187.00. */
  const entities = {
    PayPolicy: [
      buildPayPolicy(rules),
      buildPayPolicy({ ...rules, baseRate: '22', effectiveFrom: '2027-01-20' }),
    ],
    Session: buildJanuarySessions([19, 20], '09:00-17:00'),
  };

  test('a payslip at the previous rate names the rise, and nothing else', async () => {
    const { causes } = await checkPayslip({ grossAmount: '340', paidMin: 960 }, entities);

    expect(causes).toEqual([
      { kind: 'previousRate', date: '2027-01-20', rate: '20', amount: '340.00' },
    ]);
  });

  test('a shortfall that equals the overtime at both rates names the overtime', async () => {
    const { causes } = await checkPayslip({ grossAmount: '336' }, entities);

    expect(causes).toMatchObject([{ kind: 'equalsLine', lines: [{ rate: '10' }, { rate: '11' }] }]);
  });
});

test('of two sessions within rounding of a shortfall, the nearer is named', async () => {
  const Session = [
    buildSessionAt('2027-01-19 09:00-10:00'),
    buildSessionAt('2027-01-20 09:00-10:00', { rateOverride: '20.04' }),
  ];

  const { causes } = await checkPayslip({ grossAmount: '20.04' }, { Session });

  expect(causes).toMatchObject([{ kind: 'equalsSession', row: { gross: '20.00' } }]);
});

test('a shortfall that equals the end of the previous period’s night is no missing session', async () => {
  const Session = [buildSessionAt('2027-01-17 22:00-06:00'), buildSession()];

  const { causes } = await checkPayslip({ grossAmount: '160' }, { Session });

  expect(causes).toMatchObject([{ kind: 'crossesPeriod', row: { gross: '120.00' } }]);
});

test('no session is missing from a payslip that has all the hours', async () => {
  const Session = [buildSession(), buildSessionAt('2027-01-20 09:00-09:30')];

  const { causeKinds } = await checkPayslip({ grossAmount: '160', paidMin: 510 }, { Session });

  expect(causeKinds).toEqual(['sameHours']);
});

test('a shift with no session follows the causes that can explain a shortfall', async () => {
  const Shift = [buildShift({ date: '2027-01-20' })];

  const { causeKinds } = await checkPayslip({ grossAmount: '150', paidMin: 450 }, { Shift });

  expect(causeKinds).toEqual(['hours', 'missedShifts']);
});

test('hours that include paid leave count as matching', async () => {
  const Leave = [buildLeave({ date: '2027-01-20', paidMin: 480 })];

  expect((await checkPayslip({ paidMin: 960 }, { Leave })).paidDifferenceMin).toBe(0);
});

test.each<[string, Partial<PayslipFigures>, EntitySet]>([
  ['noRate', {}, { PayPolicy: [] }],
  ['noSessions', {}, { Session: [] }],
  ['unsavedSessions', {}, { Session: [buildSession({ state: 'review' })] }],
  ['equalsSession', {}, { Session: [buildSession(), buildSessionAt('2027-01-20 09:00-12:00')] }],
  ['crossesPeriod', {}, { Session: [buildSessionAt('2027-01-17 22:00-06:00')] }],
  [
    'rateChange',
    {},
    {
      PayPolicy: [
        buildPayPolicy({ baseRate: '19' }),
        buildPayPolicy({ baseRate: '21', effectiveFrom: '2027-01-18' }),
      ],
    },
  ],
  ['breaksPaid', { paidMin: 480 }, { Session: [buildSession({ breaks: [buildBreak()] })] }],
  [
    'breaksDeducted',
    { grossAmount: '150', paidMin: 450 },
    { Session: [buildSession({ breaks: [buildBreak({ paid: true })] })] },
  ],
  ['rounding', { grossAmount: '158', paidMin: 474 }, {}],
  ['hours', { grossAmount: '150', paidMin: 450 }, {}],
  ['overtime', { grossAmount: '170', overtimeMin: 60 }, {}],
  ['sameHours', { grossAmount: '152', paidMin: 480 }, {}],
  ['centRounding', { grossAmount: '159.98' }, {}],
  ['afterTax', { grossAmount: '120' }, {}],
  ['extraPay', { grossAmount: '200' }, {}],
])('%s is the first cause when only its condition holds', async (kind, figures, entities) => {
  expect((await checkPayslip(figures, entities)).causeKinds[0]).toBe(kind);
});

test('a second payslip for a period replaces the first', async () => {
  const context = await createContext();
  const fields = { workplaceId: WORKPLACE_ID, ...WEEK, paidMin: null, overtimeMin: null };

  await savePayslip(context, { ...fields, grossAmount: '150' });
  await savePayslip(context, { ...fields, grossAmount: '155' });

  expect(await readEntities(context, 'Payslip')).toMatchObject([{ grossAmount: '155' }]);
});
