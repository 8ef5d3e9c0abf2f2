import { getOrInsert, groupBy } from '../collections';
import type { Decimal } from '../records/fields';
import { isDateInRange, toEpochDay } from '../time/localDate';
import { MS_PER_MINUTE } from '../time/units';
import { sumMinutes } from './minuteTotals';
import { UNKNOWN_CURRENCY } from './money';
import type { PayInput } from './payInput';
import { getLeavePrice, toFraction, type Price } from './prices';
import { priceSessions, type PricedSession } from './priceSessions';
import type { PricedSpan } from './priceSpans';
import type { LeaveRow, ReportParams, SessionRow } from './report';
import type { Earning } from './totalPay';
import { compileWorkplaceRules, getPolicyOnDay, type WorkplaceRules } from './workplaceRules';

/** An earning and the row that receives its share of the total. `localDay` is an epoch day. */
interface Entry<Row> extends Earning {
  localDay: number;
  row: Row;
}

interface SessionEntry extends Entry<SessionRow> {
  spans: PricedSpan[];
}

/** What a range earns, before it is totalled. Each list is oldest first. */
export interface ReportEntries {
  sessionEntries: SessionEntry[];
  leaveEntries: Entry<LeaveRow>[];
}

/** A row's `gross` until the total is shared. */
const UNSHARED_GROSS = '0';

export function isAtWorkplace(record: { workplaceId: string }, { workplaceId }: ReportParams) {
  return !workplaceId || record.workplaceId === workplaceId;
}

export function isInCalendar(shift: SessionRow['shift'], { calendarId }: ReportParams) {
  return !calendarId || shift?.calendarId === calendarId;
}

/** Keeps the minutes from `fromDay` to `toDay`. A session of 0 counted minutes keeps its row. */
function clipSession(
  { counted, spans: allSpans }: PricedSession,
  fromDay: number,
  toDay: number,
): SessionEntry | null {
  const { startDay } = counted;
  const isInRange = ({ segment }: PricedSpan) =>
    fromDay <= segment.localDay && segment.localDay <= toDay;
  const spans = allSpans.every(isInRange) ? allSpans : allSpans.filter(isInRange);
  const firstSpan = spans[0];
  const lastSpan = spans.at(-1);
  const isEmptyInRange = allSpans.length === 0 && fromDay <= startDay && startDay <= toDay;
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
  return { workplaceId: counted.rules.workplaceId, localDay: startDay, spans, row };
}

/** Classifies all sessions of `input`, then keeps the minutes whose local date is in the range. */
export function listSessionEntries(input: PayInput, params: ReportParams): SessionEntry[] {
  const fromDay = toEpochDay(params.range.fromDate);
  const toDay = toEpochDay(params.range.toDate);
  const sessions = input.sessions.filter((session) => isAtWorkplace(session, params));
  return priceSessions({ ...input, sessions })
    .filter(({ counted }) => isInCalendar(counted.shift, params))
    .map((priced) => clipSession(priced, fromDay, toDay))
    .filter((entry) => entry !== null);
}

function listLeaveEntries(input: PayInput, params: ReportParams): Entry<LeaveRow>[] {
  // Leave belongs to no calendar.
  if (params.calendarId) return [];
  const leaves = input.leaves.filter(
    (leave) => isAtWorkplace(leave, params) && isDateInRange(leave.date, params.range),
  );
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

export function listReportEntries(input: PayInput, params: ReportParams): ReportEntries {
  return {
    sessionEntries: listSessionEntries(input, params),
    leaveEntries: listLeaveEntries(input, params),
  };
}

/** The entries of each currency, oldest first. Those of a missing workplace have none. */
export function groupByCurrency({ sessionEntries, leaveEntries }: ReportEntries) {
  const entries: Entry<SessionRow | LeaveRow>[] = [...leaveEntries, ...sessionEntries];
  entries.sort((a, b) => a.localDay - b.localDay);
  return [...groupBy(entries, ({ row }) => row.currency)].filter(
    ([currency]) => currency !== UNKNOWN_CURRENCY,
  );
}
