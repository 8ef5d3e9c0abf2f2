import { randomUUID } from 'node:crypto';
import type { ServerClient } from '../../src/adapters/server/serverClient';
import { createSyncService } from '../../src/adapters/sync/createSyncService';
import type { SyncService } from '../../src/services/syncService';
import { startTestServer, type TestServer } from '../../test/support/startTestServer';

interface BuyerFixture {
  server: TestServer;
  buyer: string;
  client: ServerClient;
  service: SyncService;
  /** The cursor of the empty account. */
  cursor: string;
}

/** One server for the test file, and a new buyer with an empty account for each test. */
export function setUpBuyer(receiveFixture: (fixture: BuyerFixture) => void): void {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ environment: { LOG_LEVEL: 'info' } });
  });
  beforeEach(async () => {
    const buyer = randomUUID();
    const client = await server.createBuyerClient(buyer);
    const service = createSyncService(client);
    const { cursor } = await service.pull(null);
    receiveFixture({ server, buyer, client, service, cursor });
  });
  afterAll(() => server.stop());
}

/** Applies the SQL `assignment` to the account that issued `cursor`. */
export function updateAccount(server: TestServer, cursor: string, assignment: string) {
  const [epoch] = cursor.split('.');
  return server.executeSql(`update accounts set ${assignment} where epoch = $1`, [epoch]);
}
