import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Reader } from './database';
import { leaves, payslips, sessions, shifts, templates } from './schema/entities';

const REFERRING_TABLES = [sessions, templates, shifts, leaves, payslips];

async function hasRow(
  reader: Reader,
  table: (typeof REFERRING_TABLES)[number],
  workplaceId: string,
  condition?: SQL,
): Promise<boolean> {
  const rows = await reader.orm
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.workplaceId, workplaceId), condition))
    .limit(1);
  return rows.length > 0;
}

/** Whether a change of the workplace's pay rules could reprice a saved session or paid leave. */
export async function hasPricedWork(reader: Reader, workplaceId: string): Promise<boolean> {
  return (
    (await hasRow(reader, sessions, workplaceId, eq(sessions.state, 'saved'))) ||
    hasRow(reader, leaves, workplaceId, gt(leaves.paidMin, 0))
  );
}

/** Scans the shifts when the workplace has no session or template, so no screen calls it on load. */
export async function isWorkplaceInUse(reader: Reader, workplaceId: string): Promise<boolean> {
  for (const table of REFERRING_TABLES) {
    if (await hasRow(reader, table, workplaceId)) return true;
  }
  return false;
}
