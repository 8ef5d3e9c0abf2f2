import type { Envelope } from '@shift-planner/protocol';
import { getSyncStatus } from '../../src/queries/getSyncStatus';
import { startTestServer, type TestServer } from '../support/startTestServer';
import { runSimulation } from './simulation';
import { readEnvelopes } from './testDevice';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function indexLiveRecords(records: Envelope[]) {
  return Object.fromEntries(
    records.filter(({ deleted }) => !deleted).map((record) => [record.id, record]),
  );
}

test.each(SEEDS)('three devices converge on the winning writes, seed %i', async (seed) => {
  const { history, devices, serverRecords } = await runSimulation(server, seed);
  const liveRecords = indexLiveRecords(serverRecords);

  expect(history.listIds()).not.toHaveLength(0);
  for (const device of devices) {
    expect(await getSyncStatus(device)).toMatchObject({ kind: 'synced' });
    expect(indexLiveRecords(await readEnvelopes(device))).toEqual(liveRecords);
  }
  for (const id of history.listIds()) {
    const allowedResults = history.listAllowedData(id).map((data) => ({ id, data }));
    expect(allowedResults).toContainEqual({ id, data: liveRecords[id]?.data ?? null });
  }
});
