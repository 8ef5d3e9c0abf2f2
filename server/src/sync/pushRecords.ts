import {
  ApiError,
  createCursorBehindError,
  createEpochError,
  decodeCursor,
  encodeCursor,
  PROTOCOL_LIMITS,
  serializePushedRecords,
  type Cursor,
  type Envelope,
  type PushRequest,
} from '@shift-planner/protocol';
import { sql } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import type { ServerContext } from '../context';
import { prepareStatement } from '../database/preparedStatement';
import { RECORD_COUNT_CONSTRAINT } from '../database/schema';

interface PushRow {
  previousVersion: string;
  version: string;
  /** The 1-based indexes of the pushed records that were stored. */
  storedIndexes: number[];
}

/**
 * One statement, and so one transaction. The account's row stays locked until the commit, so
 * versions become visible in order, and no cursor can pass a version that is yet to commit.
 */
const bindPushStatement = prepareStatement(
  'push_records',
  sql`
    with account as (
      select id, version, record_count from accounts
      where id = ${sql.placeholder('accountId')}
        and epoch::text = ${sql.placeholder('epoch')}
        and version >= ${sql.placeholder('version')}
      for update
    ), stored as (
      insert into records (account_id, type, id, version, updated_at, deleted_at, document)
      select account.id, pushed.type, pushed.id, account.version + pushed.index, pushed.updated_at,
        case when pushed.deleted then ${sql.placeholder('now')}::timestamptz end, pushed.document
      from account, rows from (
        unnest(${sql.placeholder('types')}::text[]),
        unnest(${sql.placeholder('ids')}::text[]),
        unnest(${sql.placeholder('updatedAts')}::bigint[]),
        unnest(${sql.placeholder('deletedFlags')}::boolean[]),
        string_to_table(${sql.placeholder('documentLines')}, chr(10))
      ) with ordinality as pushed (type, id, updated_at, deleted, document, index)
      where account.version = ${sql.placeholder('version')} or not ${sql.placeholder('requiresCurrentCursor')}
      on conflict (account_id, type, id) do update
        set version = excluded.version, updated_at = excluded.updated_at,
          deleted_at = excluded.deleted_at, document = excluded.document
        where excluded.updated_at > records.updated_at
      -- xmax is 0 in a row that was inserted rather than updated.
      returning version, xmax = 0 as is_new
    )
    update accounts
    set version = coalesce((select max(version) from stored), account.version),
      record_count = account.record_count + (select count(*) from stored where is_new)
    from account
    where accounts.id = account.id
    returning account.version as "previousVersion", accounts.version,
      array(select (stored.version - account.version)::integer from stored) as "storedIndexes"`,
);

const bindRetainedStatement = prepareStatement(
  'find_retained_records',
  sql`
    select document
    from unnest(${sql.placeholder('types')}::text[], ${sql.placeholder('ids')}::text[]) as pushed (type, id)
    join records using (type, id)
    where account_id = ${sql.placeholder('accountId')}`,
);

function getKeyColumns(records: readonly Envelope[]) {
  return { types: records.map(({ type }) => type), ids: records.map(({ id }) => id) };
}

export function buildPushQuery(
  accountId: string,
  cursor: Cursor,
  { records, requiresCurrentCursor = false }: Omit<PushRequest, 'cursor'>,
  now: Date,
) {
  return bindPushStatement({
    ...cursor,
    ...getKeyColumns(records),
    accountId,
    now,
    requiresCurrentCursor,
    updatedAts: records.map(({ updatedAt }) => Date.parse(updatedAt)),
    deletedFlags: records.map(({ deleted }) => deleted),
    // JSON text holds no raw line feed, and an array parameter would escape every quote in it.
    documentLines: serializePushedRecords(records).join('\n'),
  });
}

function throwPushError(error: unknown): never {
  if (error instanceof DatabaseError && error.constraint === RECORD_COUNT_CONSTRAINT) {
    const message = `the account would exceed ${PROTOCOL_LIMITS.accountRecordCount} records`;
    throw new ApiError('accountFull', message);
  }
  throw error;
}

/** Stores each of `records` that is strictly newer, and returns the stored form of the others. */
export async function pushRecords(
  { database, getNow }: ServerContext,
  accountId: string,
  request: PushRequest,
) {
  const cursor = decodeCursor(request.cursor);
  const query = buildPushQuery(accountId, cursor, request, getNow());
  const [row] = (await database.$client.query<PushRow>(query).catch(throwPushError)).rows;
  if (!row) throw createEpochError();

  const wasCurrent = Number(row.previousVersion) === cursor.version;
  if (request.requiresCurrentCursor && !wasCurrent) throw createCursorBehindError();
  // A device that was up to date has no need to pull its own records back.
  const nextCursor = encodeCursor(
    wasCurrent ? { ...cursor, version: Number(row.version) } : cursor,
  );

  const storedIndexes = new Set(row.storedIndexes);
  const rejectedRecords = request.records.filter((_, index) => !storedIndexes.has(index + 1));
  if (rejectedRecords.length === 0) return { cursor: nextCursor, documents: '' };
  const { rows } = await database.$client.query<{ document: string }>(
    bindRetainedStatement({ accountId, ...getKeyColumns(rejectedRecords) }),
  );
  return { cursor: nextCursor, documents: rows.map(({ document }) => document).join(',') };
}
