import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from './config';
import type { ServerContext } from './context';
import { createDatabase, migrateDatabase } from './database/database';
import { createApp, type LogStream } from './http/createApp';
import { scheduleMaintenance } from './maintenance';
import type { Stores } from './stores/stores';

export interface ServerOptions {
  config: ServerConfig;
  stores: Stores;
  getNow?: () => Date;
  /** Standard output by default. */
  logStream?: LogStream;
  /** Called before the server listens, to register further plugins. */
  extendApp?: (app: FastifyInstance) => void;
}

/** Migrates the database and listens. `app.close()` drains the requests, then disconnects. */
export async function startServer(options: ServerOptions) {
  const { config, stores, getNow = () => new Date() } = options;
  await migrateDatabase(config.DATABASE_URL);
  const database = createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const context: ServerContext = { database, stores, getNow };
  const app = createApp(context, config, options.logStream);
  options.extendApp?.(app);

  // Without a listener, pg's error event on a lost connection would end the process.
  const logConnectionError = (error: Error) => app.log.warn({ err: error }, 'connection lost');
  database.$client.on('error', logConnectionError);
  database.$client.on('connect', (client) => client.on('error', logConnectionError));

  // A connection that answers during shutdown would otherwise stay open for its 72 s keep-alive.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });
  const stopMaintenance = scheduleMaintenance(context, app.log);
  app.addHook('onClose', async () => {
    await stopMaintenance();
    await database.$client.end();
  });
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  return { url, app, context };
}
