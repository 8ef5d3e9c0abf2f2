import { groupBy } from '../collections';
import { classifyOvertime } from './classifyOvertime';
import { countSessions, type CountedSession } from './countSessions';
import type { PayInput } from './payInput';
import { priceSpans, type PricedSpan } from './priceSpans';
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
      const segments = countedSessions.flatMap(splitSession);
      const spans = priceSpans(classifyOvertime(segments), segments);
      const spansBySession = groupBy(spans, ({ segment }) => segment.counted);
      return countedSessions.map((counted) => ({
        counted,
        spans: spansBySession.get(counted) ?? [],
      }));
    })
    .sort((a, b) => a.counted.session.startAt - b.counted.session.startAt);
}
