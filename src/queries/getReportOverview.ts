import { readClockState } from '../database/clockState';
import type { Reader } from '../database/database';
import { computeReport } from '../domain/pay/computeReport';
import { computeForecast, type Forecast } from '../domain/pay/forecast';
import type { PayInput } from '../domain/pay/payInput';
import type { Report, ReportParams } from '../domain/pay/report';
import type { Session } from '../domain/records/session';
import { listClockSessions } from '../domain/session/clockState';
import type { Instant } from '../domain/time/instant';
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

function isInReport(session: Session, { range, workplaceId }: ReportParams, now: Instant): boolean {
  const { startAt, endAt, timezone } = session;
  return (
    (!workplaceId || session.workplaceId === workplaceId) &&
    toLocalDate(startAt, timezone) <= range.toDate &&
    toLocalDate(endAt ?? now, timezone) >= range.fromDate
  );
}

/** Reads what the pay of `session` depends on. A session without an end runs until `now`. */
function readSessionPayInput(reader: Reader, session: Session, now: Instant): Promise<PayInput> {
  const { startAt, endAt, timezone, workplaceId } = session;
  const range = {
    fromDate: toLocalDate(startAt, timezone),
    toDate: toLocalDate(Math.max(startAt, endAt ?? now), timezone),
  };
  return readPayInput(reader, { range, workplaceId });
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
