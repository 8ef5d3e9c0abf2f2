import { randomUUID } from 'node:crypto';
import { createFakeTokenStore } from '../../dev/fakes/fakeTokenStore';
import { createFakeStores } from '../../dev/server/fakeStores';
import { UNLIMITED_RATES } from '../../dev/server/serverProcess';
import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';
import { parseConfig, serverConfigSchema } from '../../server/src/config';
import { runMaintenance } from '../../server/src/maintenance';
import { startServer } from '../../server/src/startServer';
import type { Stores } from '../../server/src/stores/stores';
import { verifyPurchase } from '../../src/adapters/server/entitlementRequests';
import { createServerClient } from '../../src/adapters/server/serverClient';
import { MS_PER_DAY } from '../../src/domain/time/units';

interface TestServerOptions {
  /** The fake stores by default. */
  stores?: Stores;
  environment?: Record<string, string>;
}

/** The real server on loopback, with a database of its own. Call `stop` to drop that database. */
export async function startTestServer(options: TestServerOptions = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const logLines: string[] = [];
  let now = new Date('2027-01-19T09:00:00Z');
  const getNow = () => now;
  const config = parseConfig(serverConfigSchema, {
    DATABASE_URL: temporaryDatabase.url,
    PORT: '0',
    LOG_LEVEL: 'error',
    ...UNLIMITED_RATES,
    ...options.environment,
  });
  const serverOptions = {
    config,
    stores: options.stores ?? createFakeStores(getNow),
    getNow,
    logStream: { write: (line: string) => logLines.push(line) },
  };
  let server = await startServer(serverOptions);
  const { url } = server;
  const createClient = () =>
    createServerClient({ baseUrl: url, tokenStore: createFakeTokenStore() });

  return {
    url,
    databaseUrl: temporaryDatabase.url,
    logLines,
    getNow,
    /** Returns the app's HTTP client, with no access token. */
    createClient,
    /** Returns the app's HTTP client, with a new access token of the fake store's `buyer`. */
    async createBuyerClient(buyer: string = randomUUID()) {
      const client = createClient();
      await verifyPurchase(client, { store: 'apple', proof: `purchased:${buyer}` });
      return client;
    },
    refundPurchase: (buyer: string) =>
      verifyPurchase(createClient(), { store: 'apple', proof: `refunded:${buyer}` }),
    executeSql: (text: string, values?: unknown[]) =>
      server.context.database.$client.query(text, values),
    /** Moves the server's clock, and runs the daily maintenance once. */
    async advanceDays(dayCount: number) {
      now = new Date(now.getTime() + dayCount * MS_PER_DAY);
      await runMaintenance(server.context, server.app.log);
    },
    async restart() {
      await server.app.close();
      const PORT = Number(new URL(url).port);
      server = await startServer({ ...serverOptions, config: { ...config, PORT } });
    },
    async stop() {
      await server.app.close();
      await temporaryDatabase.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
