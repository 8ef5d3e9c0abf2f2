import { getOrInsert, groupBy, sumBy } from '../collections';
import type { Decimal } from '../records/fields';
import type { Leave } from '../records/leave';
import { isDateInRange, toEpochDay } from '../time/localDate';
import { MS_PER_MINUTE } from '../time/units';
import { sumMinutes, sumMinutesByDay, toMinuteTotals } from './minuteTotals';
import { UNKNOWN_CURRENCY } from './money';
import type { PayInput } from './payInput';
import { getLeavePrice, toFraction, type Price } from './prices';
import { priceSessions, type PricedSession } from './priceSessions';
import type { LeaveRow, Report, ReportParams, SessionRow } from './report';
import { excludeShiftsOnLeave, sumScheduledMin } from './scheduledTime';
import { totalPay, type CurrencyPay, type Earning } from './totalPay';
import { compileWorkplaceRules, getPolicyOnDay, type WorkplaceRules } from './workplaceRules';

/** An earning and the row that receives its share of the total. `localDay` is an epoch day. */
interface Entry<Row> extends Earning {
  localDay: number;
  row: Row;
}

/** Replaced by `shareGross`. */
const UNSHARED_GROSS = '0';

/** Keeps the minutes from `fromDay` to `toDay`. A session of 0 counted minutes keeps its row. */
function clipSession({ counted, spans: allSpans }: PricedSession, fromDay: number, toDay: number) {
  const spans = allSpans.filter(
    ({ segment }) => fromDay <= segment.localDay && segment.localDay <= toDay,
  );
  const firstSpan = spans[0];
  const lastSpan = spans.at(-1);
  const isEmptyInRange =
    allSpans.length === 0 && fromDay <= counted.startDay && counted.startDay <= toDay;
  if (!firstSpan && !isEmptyInRange) return null;
  const endMinute = lastSpan ? lastSpan.startMinute + lastSpan.lengthMin : counted.endMinute;
  const row: SessionRow = {
    session: counted.session,
    shift: counted.shift,
    startAt: (firstSpan ?? counted).startMinute * MS_PER_MINUTE,
    endAt: endMinute * MS_PER_MINUTE,
    minutes: sumMinutes(spans),
    gross: UNSHARED_GROSS,
    currency: counted.rules.currency,
    isRateMissing: counted.baseRate === null,
  };
  return { workplaceId: counted.rules.workplaceId, localDay: counted.startDay, spans, row };
}

function priceLeaves(leaves: readonly Leave[], input: PayInput): Entry<LeaveRow>[] {
  const rulesById = new Map<string, WorkplaceRules>();
  const pricesByRate = new Map<Decimal | null, Price>();
  return leaves.map((leave) => {
    const { workplaceId, paidMin } = leave;
    const localDay = toEpochDay(leave.date);
    const rules = getOrInsert(rulesById, workplaceId, () =>
      compileWorkplaceRules(workplaceId, input),
    );
    const { baseRate } = getPolicyOnDay(rules, localDay).fields;
    const price = getOrInsert(pricesByRate, baseRate, () => getLeavePrice(toFraction(baseRate)));
    const isRateMissing = baseRate === null && paidMin > 0;
    return {
      workplaceId,
      localDay,
      spans: paidMin > 0 ? [{ lengthMin: paidMin, price }] : [],
      row: { leave, gross: UNSHARED_GROSS, currency: rules.currency, isRateMissing },
    };
  });
}

/** Totals each currency, and sets the `gross` of every entry's row to its share. */
function shareGross(entries: Entry<SessionRow | LeaveRow>[]): CurrencyPay[] {
  entries.sort((a, b) => a.localDay - b.localDay);
  return [...groupBy(entries, ({ row }) => row.currency)].flatMap(([currency, earnings]) => {
    if (currency === UNKNOWN_CURRENCY) return [];
    const { pay, earningShares } = totalPay(earnings, currency);
    for (const { earning, gross } of earningShares) earning.row.gross = gross;
    return [pay];
  });
}

/** Classifies all of `input`, then keeps the minutes whose local date is in `range`. */
export function computeReport(input: PayInput, params: ReportParams): Report {
  const { range, workplaceId, calendarId } = params;
  const fromDay = toEpochDay(range.fromDate);
  const toDay = toEpochDay(range.toDate);
  const isAtWorkplace = (record: { workplaceId: string }) =>
    !workplaceId || record.workplaceId === workplaceId;
  const isInCalendar = (shift: SessionRow['shift']) =>
    !calendarId || shift?.calendarId === calendarId;

  const sessionEntries = priceSessions({ ...input, sessions: input.sessions.filter(isAtWorkplace) })
    .filter(({ counted }) => isInCalendar(counted.shift))
    .map((priced) => clipSession(priced, fromDay, toDay))
    .filter((entry) => entry !== null);
  const leaves = input.leaves.filter(
    (leave) => !calendarId && isAtWorkplace(leave) && isDateInRange(leave.date, range),
  );
  const leaveEntries = priceLeaves(leaves, input);
  const shifts = input.shifts.filter((shift) => isAtWorkplace(shift) && isInCalendar(shift));
  const entries = [...leaveEntries, ...sessionEntries];
  const sessionRows = sessionEntries.map(({ row }) => row);
  const missingRateEntries = entries.filter(({ row }) => row.isRateMissing);

  return {
    range,
    totals: {
      scheduledMin: sumScheduledMin(excludeShiftsOnLeave(shifts, input.leaves), range),
      ...toMinuteTotals(
        sumBy(sessionRows, ({ minutes }) => minutes.workedMin),
        sumBy(sessionRows, ({ minutes }) => minutes.paidMin),
        sumBy(sessionRows, ({ minutes }) => minutes.overtimeMin),
      ),
      paidLeaveMin: sumBy(leaves, ({ paidMin }) => paidMin),
    },
    pay: shareGross(entries),
    sessionRows,
    leaveRows: leaveEntries.map(({ row }) => row),
    missingRateWorkplaceIds: [...new Set(missingRateEntries.map((entry) => entry.workplaceId))],
    ...sumMinutesByDay(sessionEntries, fromDay, toDay - fromDay + 1),
  };
}
