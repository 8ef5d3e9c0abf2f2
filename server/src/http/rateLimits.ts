import { ApiError } from '@shift-planner/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';

interface RateLimit {
  code: 'tokenRateLimited' | 'addressRateLimited';
  requestsPerMinute: number;
  /** The client's address by default. */
  keyGenerator?: (request: FastifyRequest) => string;
}

/** Limits every route of `scope`. Each instance keeps its own counts, in memory. */
export function addRateLimit(scope: FastifyInstance, rateLimit: RateLimit): void {
  const { code, requestsPerMinute, ...options } = rateLimit;
  const countRequest = scope.createRateLimit({
    ...options,
    max: requestsPerMinute,
    timeWindow: '1 minute',
  });
  scope.addHook('onRequest', async (request, reply) => {
    const result = await countRequest(request);
    if (result.isAllowed || !result.isExceeded) return;
    reply.header('retry-after', result.ttlInSeconds);
    throw new ApiError(code, `the limit is ${requestsPerMinute} requests a minute`);
  });
}
