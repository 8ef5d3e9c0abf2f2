import type { DecodedRecord } from '../records/envelope';
import type { Instant } from '../time/instant';

interface LocalSyncState {
  isDirty: boolean;
  restoredAt: Instant | null;
}

/** A session's state, which its tombstone keeps. Undefined for any other record. */
function getSessionState({ type, entity, extraData }: DecodedRecord): unknown {
  if (type !== 'Session') return undefined;
  return entity && 'state' in entity ? entity.state : extraData?.state;
}

/** Whether `first` follows a session's Save and `second` precedes it. */
export function hasSavePrecedence(first: DecodedRecord, second: DecodedRecord): boolean {
  const secondState = getSessionState(second);
  return getSessionState(first) === 'saved' && secondState !== undefined && secondState !== 'saved';
}

/** A restored record keeps its old stamp, so it loses to later edits, but it undoes a deletion. */
function hasRestorePrecedence(
  local: DecodedRecord,
  remote: DecodedRecord,
  restoredAt: Instant | null,
): boolean {
  return (
    local.entity !== null &&
    remote.entity === null &&
    restoredAt !== null &&
    restoredAt >= remote.updatedAt
  );
}

/**
 * Chooses between the device's and the server's version of one record. The result is `remote`
 * itself, or else `local` with an `updatedAt` that the server will accept.
 */
export function resolveConflict(
  local: DecodedRecord,
  remote: DecodedRecord,
  { isDirty, restoredAt }: LocalSyncState,
): DecodedRecord {
  if (hasSavePrecedence(remote, local)) return remote;
  if (hasSavePrecedence(local, remote) || hasRestorePrecedence(local, remote, restoredAt)) {
    return { ...local, updatedAt: Math.max(local.updatedAt, remote.updatedAt + 1) };
  }
  // The server can hold an older version than a synced one only after it purged a later deletion.
  if (!isDirty && remote.entity === null) return remote;
  return remote.updatedAt >= local.updatedAt ? remote : local;
}
