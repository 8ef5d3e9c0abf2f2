import { sumBy } from '../collections';
import { toEpochDay } from '../time/localDate';
import { countDays } from '../time/reportRange';
import { sumMinutesByDay, sumRowMinutes } from './minuteTotals';
import type { PayInput } from './payInput';
import type { Report, ReportParams } from './report';
import {
  groupByCurrency,
  isAtWorkplace,
  isInCalendar,
  listReportEntries,
  type ReportEntries,
} from './reportEntries';
import { excludeShiftsOnLeave, sumScheduledMin } from './scheduledTime';
import { totalPay, type CurrencyPay } from './totalPay';

/** Totals each currency, and sets the `gross` of every entry's row to its share. */
function shareGross(entries: ReportEntries): CurrencyPay[] {
  return groupByCurrency(entries).map(([currency, earnings]) => {
    const { pay, listShares } = totalPay(earnings, currency);
    for (const { earning, gross } of listShares()) earning.row.gross = gross;
    return pay;
  });
}

/** A caller that already has the `entries` of `input` and `params` passes them. */
export function computeReport(
  input: PayInput,
  params: ReportParams,
  entries = listReportEntries(input, params),
): Report {
  const { range } = params;
  const { sessionEntries, leaveEntries } = entries;
  const shifts = input.shifts.filter(
    (shift) => isAtWorkplace(shift, params) && isInCalendar(shift, params),
  );
  const sessionRows = sessionEntries.map(({ row }) => row);
  const leaveRows = leaveEntries.map(({ row }) => row);
  const missingRateEntries = [...leaveEntries, ...sessionEntries].filter(
    ({ row }) => row.isRateMissing,
  );

  return {
    range,
    totals: {
      scheduledMin: sumScheduledMin(excludeShiftsOnLeave(shifts, input.leaves), range),
      ...sumRowMinutes(sessionRows),
      paidLeaveMin: sumBy(leaveRows, ({ leave }) => leave.paidMin),
    },
    pay: shareGross(entries),
    sessionRows,
    leaveRows,
    missingRateWorkplaceIds: [...new Set(missingRateEntries.map((entry) => entry.workplaceId))],
    ...sumMinutesByDay(sessionEntries, toEpochDay(range.fromDate), countDays(range)),
  };
}
