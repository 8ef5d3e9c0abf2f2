import { readClockState } from '../database/clockState';
import { findEntities, findEntity } from '../database/entities';
import { listLinkedSessions } from '../database/sessions';
import { derivePlannedSessionId } from '../domain/records/derivedIds';
import { createPlannedSession } from '../domain/session/sessionDraft';
import { listOverlappingSessions } from '../domain/session/validateSession';
import type { AppContext } from '../services/services';
import { applySaveSession } from './saveSession';

interface MarkShiftsWorkedResult {
  workedCount: number;
  /** The created sessions, for Undo. A shift that a clock change stretches past 24 hours has two. */
  sessionIds: string[];
  /** For each shift left as it is, the session that already covers some of its time. */
  conflictingSessionIds: string[];
}

/** "Worked as planned": saves a session for each of `shiftIds` that has none. */
export function markShiftsWorked(
  context: AppContext,
  shiftIds: readonly string[],
): Promise<MarkShiftsWorkedResult> {
  return context.database.write(async (writer) => {
    const result: MarkShiftsWorkedResult = {
      workedCount: 0,
      sessionIds: [],
      conflictingSessionIds: [],
    };
    const linkedIds = new Set(
      (await listLinkedSessions(writer, shiftIds)).map(({ shiftId }) => shiftId),
    );
    const shifts = (await findEntities(writer, 'Shift', shiftIds))
      .filter(({ id }) => !linkedIds.has(id))
      .sort((a, b) => a.startAt - b.startAt);
    const { activeSession, reviewSessions } = await readClockState(writer);
    const unsavedSessions = activeSession
      ? [{ ...activeSession, endAt: writer.now }, ...reviewSessions]
      : reviewSessions;

    for (const shift of shifts) {
      const plannedId = derivePlannedSessionId(shift.id);
      // A session that the user has since unlinked still has the derived id, and must not be replaced.
      const id = (await findEntity(writer, 'Session', plannedId)) ? context.createId() : plannedId;
      const draft = createPlannedSession(shift, id);
      const unsavedConflict = listOverlappingSessions(draft, unsavedSessions).find(
        ({ workplaceId }) => workplaceId === shift.workplaceId,
      );
      if (unsavedConflict) {
        result.conflictingSessionIds.push(unsavedConflict.id);
        continue;
      }
      const saveResult = await applySaveSession(context, writer, { draft, allowsSplit: true });
      if (saveResult.isSaved) {
        result.workedCount += 1;
        result.sessionIds.push(...saveResult.sessions.map((session) => session.id));
      } else if (saveResult.code === 'overlap') {
        result.conflictingSessionIds.push(saveResult.conflictingSession.id);
      } else {
        throw new Error(
          `the planned session of shift "${shift.id}" is invalid: ${saveResult.code}`,
        );
      }
    }
    return result;
  });
}
