import { ApiError } from '@shift-planner/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Database } from '../database/database';
import { buildAccountQuery, hashAccessToken } from '../entitlements/accessTokens';
import { addRateLimit } from './rateLimits';

interface Account {
  id: string;
  isOwned: boolean;
}

function getTokenHash(request: FastifyRequest): string {
  const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!accessToken) throw new ApiError('unauthorized', 'the request has no Bearer token');
  return hashAccessToken(accessToken);
}

/** Requires an access token on every route of `scope`, before the body is read. */
export function addAuthentication(
  scope: FastifyInstance,
  database: Database,
  requestsPerMinute: number,
): void {
  const accountQuery = buildAccountQuery(database).prepare('find_account');
  scope.decorateRequest('account', null);
  addRateLimit(scope, { code: 'tokenRateLimited', requestsPerMinute, keyGenerator: getTokenHash });
  scope.addHook('onRequest', async (request) => {
    const [account] = await accountQuery.execute({ tokenHash: getTokenHash(request) });
    if (!account) throw new ApiError('unauthorized', 'the access token is unknown');
    request.setDecorator<Account>('account', account);
  });
}

export function getAccount(request: FastifyRequest): Account {
  return request.getDecorator<Account>('account');
}
