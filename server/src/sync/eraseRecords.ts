import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database';
import { accounts, records } from '../database/schema';

/** The new epoch makes every earlier cursor invalid, so that no device takes this for deletions. */
export function eraseRecords(database: Database, accountId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction
      .update(accounts)
      .set({ epoch: randomUUID(), recordCount: 0 })
      .where(eq(accounts.id, accountId));
    await transaction.delete(records).where(eq(records.accountId, accountId));
  });
}
