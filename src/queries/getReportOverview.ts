import { listUnsavedSessions } from '../database/sessions';
import { computeReport } from '../domain/pay/computeReport';
import { computeForecast, type Forecast } from '../domain/pay/forecast';
import type { PayInput } from '../domain/pay/payInput';
import type { Report, ReportParams } from '../domain/pay/report';
import type { Session } from '../domain/records/session';
import type { Instant } from '../domain/time/instant';
import { toLocalDate } from '../domain/time/zonedTime';
import type { AppContext } from '../services/services';
import { readPayInput } from './getPayInput';
import { readSessionPayInput } from './getSessionPay';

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

function isInReport(session: Session, { range, workplaceId }: ReportParams, now: Instant): boolean {
  const { startAt, endAt, timezone } = session;
  return (
    (!workplaceId || session.workplaceId === workplaceId) &&
    toLocalDate(startAt, timezone) <= range.toDate &&
    toLocalDate(endAt ?? now, timezone) >= range.fromDate
  );
}

/** Everything that the Report tab shows for `params`. */
export async function getReportOverview(
  { database, time }: AppContext,
  params: ReportParams,
): Promise<ReportOverview> {
  const now = time.getNow();
  const { input, allUnsaved, unsavedSessions } = await database.read(async (reader) => {
    const sessions = await listUnsavedSessions(reader);
    const readUnsaved = async (session: Session) => ({
      session,
      input: await readSessionPayInput(reader, session, now),
    });
    const shownSessions = sessions.filter((session) => isInReport(session, params, now));
    return {
      allUnsaved: sessions,
      unsavedSessions: await Promise.all(shownSessions.map(readUnsaved)),
      input: await readPayInput(reader, params),
    };
  });
  return {
    report: computeReport(input, params),
    forecast: computeForecast(input, params, allUnsaved, now),
    unsavedSessions,
  };
}
