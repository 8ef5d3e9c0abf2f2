import { randomUUID } from 'node:crypto';
import { startTestServer, type TestServer } from '../support/startTestServer';
import { createDevice, type Device } from './testDevice';

interface SyncFixture {
  server: TestServer;
  buyer: string;
  phone: Device;
  tablet: Device;
}

/** One server for the test file, and two devices of a new buyer for each test. */
export function setUpDevicePair(receiveFixture: (fixture: SyncFixture) => void): void {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  beforeEach(async () => {
    const buyer = randomUUID();
    const phone = await createDevice(server, buyer);
    const tablet = await createDevice(server, buyer);
    receiveFixture({ server, buyer, phone, tablet });
  });
  afterAll(() => server.stop());
}
