import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { openDatabase } from '../../src/database/database';
import { saveEntities } from '../../src/database/entities';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/time/units';
import type { SyncService } from '../../src/services/syncService';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { buildCalendarGroup, buildSession, buildShift } from '../builders/entities';
import { readEntities } from '../support/createTestContext';
import type { TestServer } from '../support/startTestServer';
import { readServerRecords } from '../support/syncRequests';
import {
  createDevice,
  deleteEntity,
  interceptRequests,
  readEnvelopes,
  saveEntity,
  syncDevices,
  throwNetworkError,
  type Device,
} from './testDevice';
import { createWriteHistory } from './writeHistory';

const STEP_COUNT = 120;
const CLOCK_SKEWS_MS = [
  0,
  1,
  -1,
  5 * MS_PER_MINUTE,
  -5 * MS_PER_MINUTE,
  3 * MS_PER_DAY,
  -3 * MS_PER_DAY,
];

function chooseByWeight<Name extends string>(weights: Record<Name, number>) {
  const entries = Object.entries(weights) as [Name, number][];
  return fc.oneof(...entries.map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })));
}

const stepArbitrary = fc.record({
  action: chooseByWeight({
    create: 80,
    edit: 220,
    remove: 90,
    sync: 420,
    toggleNetwork: 60,
    skewClock: 50,
    advanceDays: 70,
    restartServer: 3,
    createTwoPages: 1,
  }),
  fault: chooseByWeight({
    none: 8,
    lostRequest: 1,
    lostResponse: 2,
    kill: 1,
    stepBefore: 3,
    stepAfter: 3,
  }),
  faultyMethod: fc.constantFrom('pull', 'push'),
  type: fc.constantFrom('Shift', 'Session'),
  deviceIndex: fc.nat(2),
  choice: fc.nat(9999),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs one seeded history on three devices, lets them settle, and returns what to assert on. */
export async function runSimulation(server: TestServer, seed: number) {
  const buyer = randomUUID();
  const steps = await fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  const history = createWriteHistory();
  const devices: Device[] = await Promise.all([0, 1, 2].map(() => createDevice(server, buyer)));
  const observer = (await createDevice(server, buyer)).sync;
  const syncingDevices = new Set<Device>();

  /** Adds the device's dirty versions: its edits, and saved sessions that a merge stamped again. */
  async function recordWrites(device: Device) {
    (await readEnvelopes(device, { isDirtyOnly: true })).forEach(history.addWrite);
  }

  for (const device of devices) {
    device.time.setNow(server.getNow().getTime());
    const { push } = device.sync;
    const recordAndPush: SyncService['push'] = (records, ...rest) => {
      records.forEach(history.addWrite);
      return push(records, ...rest);
    };
    device.sync = { ...device.sync, push: recordAndPush };
  }

  async function chooseEntity(device: Device, { type, choice }: Step) {
    const entities = await readEntities(device, type);
    return entities[choice % entities.length];
  }

  async function syncWithFault(device: Device, { fault, faultyMethod }: Step) {
    const killEvent = Promise.withResolvers<null>();
    const faultyDevice = interceptRequests(device, faultyMethod, async (sendRequest) => {
      if (fault === 'lostRequest') throwNetworkError();
      if (fault === 'stepBefore') await runNextStep();
      const response = await sendRequest();
      if (fault === 'lostResponse') throwNetworkError();
      if (fault === 'stepAfter') await runNextStep();
      if (fault !== 'kill') return response;
      killEvent.resolve(null);
      return new Promise<never>(() => undefined);
    });
    await Promise.race([synchronizeRecords(faultyDevice), killEvent.promise]);
    if (fault === 'kill')
      device.database = await openDatabase(await device.openSqlDriver(), device.time);
  }

  const actions: Record<Step['action'], (device: Device, step: Step) => unknown> = {
    create(device, { type }) {
      const fields = { id: `record-${steps.length}`, note: `step ${steps.length}` };
      return type === 'Shift'
        ? saveEntity(device, type, buildShift(fields))
        : saveEntity(device, type, buildSession({ ...fields, state: 'running' }));
    },
    async edit(device, step) {
      const entity = await chooseEntity(device, step);
      if (!entity) return;
      const nextState = 'state' in entity && {
        state: entity.state === 'saved' || step.choice < 5000 ? 'saved' : 'review',
      };
      await saveEntity(device, step.type, {
        ...entity,
        ...nextState,
        note: `step ${steps.length}`,
      });
    },
    async remove(device, step) {
      const entity = await chooseEntity(device, step);
      if (entity) await deleteEntity(device, step.type, entity.id);
    },
    async sync(device, step) {
      if (!device.network.isOnline || syncingDevices.has(device)) return;
      syncingDevices.add(device);
      await syncWithFault(device, step);
      syncingDevices.delete(device);
    },
    toggleNetwork(device) {
      device.network.isOnline = !device.network.isOnline;
    },
    skewClock(device, { choice }) {
      device.time.setNow(
        server.getNow().getTime() + (CLOCK_SKEWS_MS[choice % CLOCK_SKEWS_MS.length] ?? 0),
      );
    },
    async advanceDays(_, { choice }) {
      const dayCount = 1 + (choice % 40);
      const previousRecords = await readServerRecords(observer);
      await server.advanceDays(dayCount);
      for (const { time } of devices) time.advanceBy(dayCount * MS_PER_DAY);
      const remainingIds = new Set((await readServerRecords(observer)).map(({ id }) => id));
      const dirtyRecords = await Promise.all(
        devices.map((device) => readEnvelopes(device, { isDirtyOnly: true })),
      );
      for (const { id, deleted } of previousRecords) {
        if (!deleted || remainingIds.has(id)) continue;
        history.addPurge(id, dirtyRecords.flat());
      }
    },
    restartServer: () => server.restart(),
    createTwoPages(device) {
      const calendars = Array.from({ length: 510 }, (_, index) =>
        buildCalendarGroup({ id: `calendar-${steps.length}-${index}` }),
      );
      return device.database.write((writer) => saveEntities(writer, 'CalendarGroup', calendars));
    },
  };

  async function runNextStep() {
    const step = steps.pop();
    const device = step && devices[step.deviceIndex];
    if (!step || !device) return;
    device.time.advanceBy(step.choice % 3);
    await actions[step.action](device, step);
    await recordWrites(device);
  }

  while (steps.length > 0) await runNextStep();
  await syncDevices(...devices, ...devices, ...devices);
  return { history, devices, serverRecords: await readServerRecords(observer) };
}
