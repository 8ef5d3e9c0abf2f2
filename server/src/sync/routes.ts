import {
  ApiError,
  PROTOCOL_LIMITS,
  pullQuerySchema,
  pushRequestSchema,
  ROUTES,
} from '@shift-planner/protocol';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';
import { getAccount } from '../http/authentication';
import { eraseRecords } from './eraseRecords';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';

function getOwnedAccountId(request: FastifyRequest): string {
  const { id, isOwned } = getAccount(request);
  if (!isOwned) throw new ApiError('entitlementRevoked', 'the purchase was refunded or revoked');
  return id;
}

/** `documents` is comma-separated JSON text already, so it becomes `records` without a parse. */
function sendRecords(
  reply: FastifyReply,
  { documents, ...fields }: { documents: string; cursor: string },
) {
  const body = `{"records":[${documents}],${JSON.stringify(fields).slice(1)}`;
  return reply.type('application/json').header('cache-control', 'no-store').send(body);
}

export function addSyncRoutes(scope: FastifyInstance, context: ServerContext): void {
  const app = scope.withTypeProvider<ZodTypeProvider>();

  app.post(
    ROUTES.push,
    { bodyLimit: PROTOCOL_LIMITS.pushBytes, schema: { body: pushRequestSchema } },
    async (request, reply) =>
      sendRecords(reply, await pushRecords(context, getOwnedAccountId(request), request.body)),
  );

  app.get(ROUTES.pull, { schema: { querystring: pullQuerySchema } }, async (request, reply) =>
    sendRecords(reply, await pullRecords(context, getOwnedAccountId(request), request.query.since)),
  );

  // The token of a refunded purchase can still erase.
  app.delete(ROUTES.records, async (request) => {
    await eraseRecords(context.database, getAccount(request).id);
    return {};
  });
}
