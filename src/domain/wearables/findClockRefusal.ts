import type { Session } from '../records/session';
import type { ClockRefusalCode } from '../session/clockState';
import type { ClockAction } from './watchCommand';

/** Why `action` does not fit the clock's state, as after a tap on an outdated widget. Null if it fits. */
export function findClockRefusal(
  action: ClockAction,
  activeSession: Session | null,
): ClockRefusalCode | null {
  if (action === 'clockIn') return activeSession ? 'alreadyClockedIn' : null;
  if (!activeSession) return 'notClockedIn';
  const isOnBreak = activeSession.state === 'onBreak';
  if (action === 'startBreak' && isOnBreak) return 'alreadyOnBreak';
  return action === 'endBreak' && !isOnBreak ? 'notOnBreak' : null;
}
