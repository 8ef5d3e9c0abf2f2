import { desc, eq, inArray, sql } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';
import type { Database } from '../database/database';
import { accessTokens } from '../database/schema';
import { buildOwnershipCondition } from './purchases';

const TOKEN_BYTES = 32;
/** Every Restore issues a token. Beyond this count, an account's oldest tokens are deleted. */
const MAX_TOKENS_PER_ACCOUNT = 100;

export function hashAccessToken(accessToken: string): string {
  return hash('sha256', accessToken);
}

export async function issueAccessToken(database: Database, accountId: string): Promise<string> {
  const accessToken = randomBytes(TOKEN_BYTES).toString('base64url');
  await database.insert(accessTokens).values({ hash: hashAccessToken(accessToken), accountId });
  const surplusHashes = database
    .select({ hash: accessTokens.hash })
    .from(accessTokens)
    .where(eq(accessTokens.accountId, accountId))
    .orderBy(desc(accessTokens.createdAt))
    .offset(MAX_TOKENS_PER_ACCOUNT);
  await database.delete(accessTokens).where(inArray(accessTokens.hash, surplusHashes));
  return accessToken;
}

/** Selects the account of the placeholder `tokenHash`. */
export function buildAccountQuery(database: Database) {
  return database
    .select({
      id: accessTokens.accountId,
      isOwned: buildOwnershipCondition(database, accessTokens.accountId),
    })
    .from(accessTokens)
    .where(eq(accessTokens.hash, sql.placeholder('tokenHash')));
}
