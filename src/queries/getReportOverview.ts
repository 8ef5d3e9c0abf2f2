import { readClockState } from '../database/clockState';
import { computeReport } from '../domain/pay/computeReport';
import { computeForecast, type Forecast } from '../domain/pay/forecast';
import type { PayInput } from '../domain/pay/payInput';
import type { Report, ReportParams } from '../domain/pay/report';
import { isAtWorkplace, listReportEntries } from '../domain/pay/reportEntries';
import type { Session } from '../domain/records/session';
import { listClockSessions } from '../domain/session/clockState';
import type { Instant } from '../domain/time/instant';
import type { DateRange } from '../domain/time/localDate';
import { toLocalDate } from '../domain/time/zonedTime';
import type { AppContext } from '../services/services';
import { readPayInput } from './getPayInput';

/** A session that is running or awaiting review, and the input for its estimate. */
export interface UnsavedSession {
  session: Session;
  input: PayInput;
}

export interface ReportOverview {
  report: Report;
  forecast: Forecast | null;
  unsavedSessions: UnsavedSession[];
}

/** A session without an end runs until `now`. */
function getSessionDates({ startAt, endAt, timezone }: Session, now: Instant): DateRange {
  return {
    fromDate: toLocalDate(startAt, timezone),
    toDate: toLocalDate(Math.max(startAt, endAt ?? now), timezone),
  };
}

function isInReport(session: Session, params: ReportParams, now: Instant): boolean {
  const { fromDate, toDate } = getSessionDates(session, now);
  const { range } = params;
  return isAtWorkplace(session, params) && fromDate <= range.toDate && toDate >= range.fromDate;
}

/** Everything that the Report tab shows for `params`. */
export async function getReportOverview(
  { database, time }: AppContext,
  params: ReportParams,
): Promise<ReportOverview> {
  const now = time.getNow();
  const { input, allUnsaved, unsavedSessions } = await database.read(async (reader) => {
    const sessions = listClockSessions(await readClockState(reader));
    const readUnsaved = async (session: Session) => ({
      session,
      input: await readPayInput(reader, {
        range: getSessionDates(session, now),
        workplaceId: session.workplaceId,
      }),
    });
    const shownSessions = sessions.filter((session) => isInReport(session, params, now));
    return {
      allUnsaved: sessions,
      unsavedSessions: await Promise.all(shownSessions.map(readUnsaved)),
      input: await readPayInput(reader, params),
    };
  });
  const entries = listReportEntries(input, params);
  return {
    report: computeReport(input, params, entries),
    forecast: computeForecast(input, params, allUnsaved, now, entries),
    unsavedSessions,
  };
}
