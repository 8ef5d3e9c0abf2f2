import { checkCursor, decodeCursor, encodeCursor, PROTOCOL_LIMITS } from '@shift-planner/protocol';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { prepareStatement } from '../database/preparedStatement';

export interface PullRow {
  epoch: string;
  version: string;
  purgedVersion: string;
  recordCount: number;
  /** Null for an empty page. */
  lastVersion: string | null;
  hasMore: boolean;
  /** The page's envelopes as comma-separated JSON text. */
  documents: string;
}

/** One statement, so that the account's counters and the page come from the same snapshot. */
const bindPullStatement = prepareStatement(
  'pull_records',
  sql`
    with candidates as (
      select version, document,
        sum(octet_length(document)) over (order by version rows unbounded preceding) as page_bytes
      from records
      where account_id = ${sql.placeholder('accountId')} and version > ${sql.placeholder('version')}
      order by version
      -- The subquery hides the count from the planner. With a constant, and an account larger than
      -- its estimate, it sorts all of the remaining records for each page instead of using the index.
      limit (select ${sql.raw(String(PROTOCOL_LIMITS.pullRecordCount))})
    ), page as (
      select max(version) as last_version, string_agg(document, ',' order by version) as documents
      from candidates
      where page_bytes <= ${sql.raw(String(PROTOCOL_LIMITS.pullBytes))}
    )
    select epoch, version, purged_version as "purgedVersion", record_count as "recordCount",
      last_version as "lastVersion", coalesce(documents, '') as documents,
      coalesce(last_version < (
        select max(version) from records where account_id = accounts.id
      ), false) as "hasMore"
    from accounts, page
    where id = ${sql.placeholder('accountId')}`,
);

export function buildPullQuery(accountId: string, version: number) {
  return bindPullStatement({ accountId, version });
}

/** Returns the page that follows `since`. Without `since`, a full pull starts. */
export async function pullRecords({ database }: ServerContext, accountId: string, since?: string) {
  const cursor = since === undefined ? null : decodeCursor(since);
  const query = buildPullQuery(accountId, cursor?.version ?? 0);
  const [row] = (await database.$client.query<PullRow>(query)).rows;
  if (!row) throw new Error(`account ${accountId} has an access token and no row`);

  const { epoch, hasMore, documents } = row;
  const account = { epoch, version: Number(row.version), purgedVersion: Number(row.purgedVersion) };
  if (cursor) checkCursor(cursor, account);
  return {
    cursor: encodeCursor(hasMore ? { ...account, version: Number(row.lastVersion) } : account),
    hasMore,
    accountRecordCount: row.recordCount,
    documents,
  };
}
