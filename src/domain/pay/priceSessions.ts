import { groupBy } from '../collections';
import { classifyOvertime } from './classifyOvertime';
import { countSessions, type CountedSession } from './countSessions';
import type { PayInput } from './payInput';
import { createSpanPricer, type PricedSpan } from './priceSpans';
import { splitSession } from './splitSession';
import { compileWorkplaceRules } from './workplaceRules';

/** `spans` cover the counted minutes of the session, in time order. */
export interface PricedSession {
  counted: CountedSession;
  spans: PricedSpan[];
}

/** The pipeline up to the totals, for each workplace separately. The result is oldest first. */
export function priceSessions(input: PayInput): PricedSession[] {
  const shiftsById = new Map(input.shifts.map((shift) => [shift.id, shift]));
  const sessionsByWorkplace = groupBy(input.sessions, ({ workplaceId }) => workplaceId);
  return [...sessionsByWorkplace]
    .flatMap(([workplaceId, sessions]) => {
      const rules = compileWorkplaceRules(workplaceId, input);
      const countedSessions = countSessions(sessions, shiftsById, rules);
      const sessionSegments = countedSessions.map(splitSession);
      const sessionSpans = classifyOvertime(rules, sessionSegments);
      const priceSpans = createSpanPricer(sessionSegments);
      return countedSessions.map((counted, index) => ({
        counted,
        spans: priceSpans(counted, sessionSpans[index] ?? []),
      }));
    })
    .sort((a, b) => a.counted.session.startAt - b.counted.session.startAt);
}
