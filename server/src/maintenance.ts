import { PROTOCOL_LIMITS } from '@shift-planner/protocol';
import { and, eq, gt, lte, max, not, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from './context';
import type { Database } from './database/database';
import { accounts, purchases, records } from './database/schema';
import { buildOwnershipCondition, recordPurchase } from './entitlements/purchases';
import { eraseRecords } from './sync/eraseRecords';

const MS_PER_DAY = 86_400_000;

function subtractDays(date: Date, dayCount: number): Date {
  return new Date(date.getTime() - dayCount * MS_PER_DAY);
}

function purgeAccountTombstones(database: Database, accountId: string, cutoff: Date) {
  return database.transaction(async (transaction) => {
    await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('update');
    const purgedRows = await transaction
      .delete(records)
      .where(and(eq(records.accountId, accountId), lte(records.deletedAt, cutoff)))
      .returning({ version: records.version });
    const highestVersion = purgedRows.reduce((result, row) => Math.max(result, row.version), 0);
    await transaction
      .update(accounts)
      .set({
        purgedVersion: sql`greatest(${accounts.purgedVersion}, ${highestVersion})`,
        recordCount: sql`${accounts.recordCount} - ${purgedRows.length}`,
      })
      .where(eq(accounts.id, accountId));
  });
}

async function purgeTombstones({ database, getNow }: ServerContext) {
  const cutoff = subtractDays(getNow(), PROTOCOL_LIMITS.tombstoneRetentionDays);
  const rows = await database
    .selectDistinct({ accountId: records.accountId })
    .from(records)
    .where(lte(records.deletedAt, cutoff));
  for (const { accountId } of rows) await purgeAccountTombstones(database, accountId, cutoff);
}

async function eraseRefundedAccounts({ database, getNow }: ServerContext) {
  const cutoff = subtractDays(getNow(), PROTOCOL_LIMITS.refundRetentionDays);
  const rows = await database
    .select({ id: accounts.id })
    .from(accounts)
    .innerJoin(purchases, eq(purchases.accountId, accounts.id))
    .where(and(gt(accounts.recordCount, 0), not(buildOwnershipCondition(database, accounts.id))))
    .groupBy(accounts.id)
    .having(lte(max(purchases.revokedAt), cutoff.toISOString()));
  for (const { id } of rows) await eraseRecords(database, id);
}

async function revokeVoidedPurchases({ database, stores }: ServerContext) {
  for (const statement of await stores.google.listVoidedPurchases()) {
    await recordPurchase(database, statement);
  }
}

/** Each job is idempotent, so instances need no coordination. A failed job does not stop the next. */
export async function runMaintenance(context: ServerContext, log: FastifyBaseLogger) {
  for (const runJob of [purgeTombstones, eraseRefundedAccounts, revokeVoidedPurchases]) {
    try {
      await runJob(context);
    } catch (error) {
      log.error({ err: error, job: runJob.name }, 'maintenance job failed');
    }
  }
}

/** Runs the jobs now and daily. The returned function stops that, and awaits a run in progress. */
export function scheduleMaintenance(context: ServerContext, log: FastifyBaseLogger) {
  let currentRun = runMaintenance(context, log);
  const timer = setInterval(() => {
    currentRun = runMaintenance(context, log);
  }, MS_PER_DAY);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
