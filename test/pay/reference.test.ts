import * as fc from 'fast-check';
import Fraction from 'fraction.js';
import type { PayInput } from '../../src/domain/pay/payInput';
import type { Report } from '../../src/domain/pay/report';
import type { DateRange } from '../../src/domain/time/localDate';
import { getReport } from '../../src/queries/getReport';
import { buildSettings } from '../builders/entities';
import { createTestContext } from '../support/createTestContext';
import { CLOCK_CHANGES, createPayCase } from './payArbitraries';
import { computeReferenceReport } from './referenceReport';

const RUN_COUNT = 15;

/** Through SQLite, so that the window of records that the query reads is tested too. */
async function getStoredReport(input: PayInput, range: DateRange): Promise<Report> {
  const context = await createTestContext({
    entities: {
      Settings: [buildSettings({ weekStart: input.weekStart })],
      Workplace: [...input.workplaces],
      PayPolicy: [...input.payPolicies],
      Session: [...input.sessions],
      Shift: [...input.shifts],
      Leave: [...input.leaves],
    },
  });
  return getReport(context, { range });
}

function sumDecimals(decimals: string[]): string {
  return decimals.reduce((sum, decimal) => sum.add(decimal), new Fraction(0)).toString();
}

function expectReferenceFigures(
  report: Report,
  reference: ReturnType<typeof computeReferenceReport>,
) {
  const workedRows = report.sessionRows.filter(({ minutes }) => minutes.workedMin > 0);
  const minutesById = Object.fromEntries(
    workedRows.map(({ session, minutes: { workedMin, paidMin, overtimeMin } }) => [
      session.id,
      { workedMin, paidMin, overtimeMin },
    ]),
  );
  expect(minutesById).toEqual(reference.minutesById);
  expect(report.totals.scheduledMin).toBe(reference.scheduledMin);

  const rows = [
    ...report.sessionRows.map((row) => ({ ...row, id: row.session.id })),
    ...report.leaveRows.map((row) => ({ ...row, id: row.leave.id })),
  ];
  expect(rows.map(({ id }) => id)).toEqual(
    expect.arrayContaining([...reference.amountsById.keys()]),
  );
  for (const { currency, gross, lines } of report.pay) {
    const expectedGross = reference.roundGross(currency).toString();
    const currencyRows = rows.filter((row) => row.currency === currency);
    expect(sumDecimals([gross])).toBe(expectedGross);
    expect(sumDecimals(lines.map(({ amount }) => amount))).toBe(expectedGross);
    expect(sumDecimals(currencyRows.map((row) => row.gross))).toBe(expectedGross);
  }
  for (const { id, gross } of rows) {
    const minorUnit = 10 ** -(gross.split('.')[1]?.length ?? 0);
    const error = new Fraction(gross).sub(reference.amountsById.get(id) ?? 0).abs();
    expect(error.valueOf()).toBeLessThan(minorUnit);
  }
}

test.each(CLOCK_CHANGES)(
  'the report equals the minute-by-minute reference in %s around %s',
  async (timezone, changeDate) => {
    const property = fc.asyncProperty(
      createPayCase(timezone, changeDate),
      async ({ input, range }) => {
        expectReferenceFigures(
          await getStoredReport(input, range),
          computeReferenceReport(input, range),
        );
      },
    );
    await fc.assert(property, {
      seed: Date.parse(changeDate) / 1000,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
);
