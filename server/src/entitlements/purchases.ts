import { and, eq, exists, isNull, lt, type SQLWrapper } from 'drizzle-orm';
import { hash } from 'node:crypto';
import type { Database } from '../database/database';
import { accounts, purchases } from '../database/schema';
import type { PurchaseStatement } from '../stores/stores';

/** 128 bits of SHA-256, as UUID input. The database holds no store identifier or purchase token. */
function deriveId(key: string): string {
  return hash('sha256', key).slice(0, 32);
}

/** A condition that holds while the account has a purchase that is not revoked. */
export function buildOwnershipCondition(database: Database, accountId: SQLWrapper) {
  return exists(
    database
      .select({ id: purchases.id })
      .from(purchases)
      .where(and(eq(purchases.accountId, accountId), isNull(purchases.revokedAt))),
  ).mapWith(Boolean);
}

/**
 * Stores `statement` unless a later one is stored, and returns the resulting purchase. A proof
 * signed before a refund therefore unlocks nothing, and notifications may arrive in any order.
 */
export function recordPurchase(database: Database, statement: PurchaseStatement) {
  const { statedAt, revokedAt } = statement;
  const id = deriveId(statement.purchaseKey);
  return database.transaction(async (transaction) => {
    await transaction
      .insert(purchases)
      .values({ id, accountId: deriveId(statement.accountKey), statedAt, revokedAt })
      .onConflictDoUpdate({
        target: purchases.id,
        set: { statedAt, revokedAt },
        setWhere: lt(purchases.statedAt, statedAt),
      });
    const [purchase] = await transaction.select().from(purchases).where(eq(purchases.id, id));
    if (!purchase) throw new Error(`purchase ${id} is missing after its upsert`);
    await transaction.insert(accounts).values({ id: purchase.accountId }).onConflictDoNothing();
    return purchase;
  });
}
