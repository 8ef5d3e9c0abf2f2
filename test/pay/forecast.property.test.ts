import * as fc from 'fast-check';
import { computeReport } from '../../src/domain/pay/computeReport';
import { computeForecast } from '../../src/domain/pay/forecast';
import type { PayInput } from '../../src/domain/pay/payInput';
import type { CurrencyPay } from '../../src/domain/pay/totalPay';
import { createPlannedSession } from '../../src/domain/session/sessionDraft';
import { addDays } from '../../src/domain/time/localDate';
import { toInstant } from '../../src/domain/time/zonedTime';
import { createPayCase } from './payArbitraries';

const RUN_COUNT = 25;

/** More than two of the longest overtime periods, so that the forecast reuses some entries. */
const PRECEDING_DAY_COUNT = 75;

const getGrossByCurrency = (pay: CurrencyPay[]) =>
  Object.fromEntries(pay.map(({ currency, gross }) => [currency, gross]));

test.each([
  ['America/New_York', '2026-11-01'],
  ['Pacific/Chatham', '2026-09-27'],
])('the forecast equals the report with its shifts worked, in %s', (timezone, date) => {
  const now = toInstant(date, '12:00', timezone);
  const range = { fromDate: addDays(date, -PRECEDING_DAY_COUNT), toDate: addDays(date, 3) };
  const property = fc.property(createPayCase(timezone, date, PRECEDING_DAY_COUNT), (payCase) => {
    const sessions = payCase.input.sessions.filter(({ endAt }) => endAt <= now);
    const input: PayInput = { ...payCase.input, sessions, leaves: [] };
    const plannedSessions = input.shifts
      .filter(({ endAt }) => endAt > now)
      .map((shift) => createPlannedSession(shift, shift.id));

    const forecast = computeForecast(input, { range }, [], now);
    fc.pre(forecast !== null);

    const report = computeReport(
      { ...input, sessions: [...sessions, ...plannedSessions] },
      { range },
    );
    expect(report.totals).toMatchObject({ ...forecast.totals });
    expect(getGrossByCurrency(forecast.pay)).toEqual(getGrossByCurrency(report.pay));
  });
  fc.assert(property, { seed: Date.parse(date) / 1000, numRuns: RUN_COUNT, endOnFailure: true });
});
