import fastifyRateLimit from '@fastify/rate-limit';
import { ApiError, PROTOCOL_LIMITS, ROUTES } from '@shift-planner/protocol';
import { sql } from 'drizzle-orm';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ServerConfig } from '../config';
import type { ServerContext } from '../context';
import {
  addAppleNotificationRoute,
  addCurrentEntitlementRoute,
  addVerifyRoute,
} from '../entitlements/routes';
import { serializeError } from '../logging';
import { addSyncRoutes } from '../sync/routes';
import { addAuthentication } from './authentication';
import { handleError } from './errorHandler';
import { addRateLimit } from './rateLimits';

const REQUEST_TIMEOUT_MS = 60_000;

export interface LogStream {
  write(line: string): void;
}

function addHealthRoute(app: FastifyInstance, { database }: ServerContext): void {
  app.get(ROUTES.health, { logLevel: 'warn' }, async () => {
    await database.execute(sql`select 1`).catch((cause: unknown) => {
      throw new ApiError('serverUnavailable', 'the database is unreachable', { cause });
    });
    return { status: 'ok' };
  });
}

export function createApp(
  context: ServerContext,
  config: ServerConfig,
  logStream?: LogStream,
): FastifyInstance {
  const app = fastify({
    logger: { level: config.LOG_LEVEL, serializers: { err: serializeError }, stream: logStream },
    trustProxy: config.TRUSTED_PROXIES,
    bodyLimit: PROTOCOL_LIMITS.requestBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('notFound', `no ${request.method} route has this path`);
  });
  addHealthRoute(app, context);

  app.register(fastifyRateLimit, { global: false });
  app.register(async (api) => {
    const requestsPerMinute = config.ADDRESS_REQUESTS_PER_MINUTE;
    addRateLimit(api, { code: 'addressRateLimited', requestsPerMinute });
    addAppleNotificationRoute(api, context);

    await api.register((verifyApi, _options, done) => {
      addRateLimit(verifyApi, {
        code: 'addressRateLimited',
        requestsPerMinute: config.VERIFICATIONS_PER_MINUTE,
      });
      addVerifyRoute(verifyApi, context);
      done();
    });

    await api.register((authenticatedApi, _options, done) => {
      addAuthentication(authenticatedApi, context.database, config.TOKEN_REQUESTS_PER_MINUTE);
      addCurrentEntitlementRoute(authenticatedApi);
      addSyncRoutes(authenticatedApi, context);
      done();
    });
  });
  return app;
}
