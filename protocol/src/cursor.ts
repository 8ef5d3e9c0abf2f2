import { ApiError } from './errors';

// For implementations of the server. To the app, a cursor is opaque.

export interface Cursor {
  epoch: string;
  /** The device has received every change up to this version. */
  version: number;
  /** The account's `purgedVersion` when the cursor was issued. */
  purgedVersion: number;
}

const CURSOR_PATTERN = /^([0-9a-f-]{1,36})\.(\d{1,15})\.(\d{1,15})$/;

export function encodeCursor({ epoch, version, purgedVersion }: Cursor): string {
  return `${epoch}.${version}.${purgedVersion}`;
}

export function decodeCursor(text: string): Cursor {
  const [, epoch, version, purgedVersion] = CURSOR_PATTERN.exec(text) ?? [];
  if (!epoch) throw new ApiError('invalidCursor', 'the cursor was not issued by this server');
  return { epoch, version: Number(version), purgedVersion: Number(purgedVersion) };
}

export function createEpochError(): ApiError {
  return new ApiError('epochChanged', 'the account was erased or restored after this cursor');
}

export function createCursorBehindError(): ApiError {
  return new ApiError(
    'cursorBehind',
    'requiresCurrentCursor is set, and changes follow the cursor',
  );
}

/** Throws unless a pull from `cursor` delivers every change that `account` has had since. */
export function checkCursor(cursor: Cursor, account: Cursor): void {
  // A cursor ahead of the counter means that the database was restored without a new epoch.
  if (cursor.epoch !== account.epoch || cursor.version > account.version) throw createEpochError();
  // The pages of a full pull precede `purgedVersion`, and are valid until the next purge.
  if (Math.max(cursor.version, cursor.purgedVersion) < account.purgedVersion) {
    throw new ApiError('cursorExpired', 'tombstones after this cursor have been purged', {
      restartCursor: encodeCursor({ ...account, version: 0 }),
    });
  }
}
