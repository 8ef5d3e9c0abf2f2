import { buildSession, buildShift } from '../../test/builders/entities';
import { buildEnvelope, buildEnvelopes } from '../../test/builders/envelopes';
import { createTestContext, type TestContextOptions } from '../../test/support/createTestContext';
import { pushToServer } from '../../test/support/syncRequests';
import {
  deleteEntity,
  readEnvelopes,
  readIds,
  saveEntity,
  SYNC_ON,
} from '../../test/sync/testDevice';
import { requestSync } from '../commands/requestSync';
import { setSyncEnabled } from '../commands/setSyncEnabled';
import { MS_PER_DAY } from '../domain/time/units';
import { getSyncStatus } from '../queries/getSyncStatus';
import { startTasks } from './startTasks';
import { syncRecordsTask } from './syncRecords';

let stopTask: () => void;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopTask();
  jest.useRealTimers();
});

const flushTask = () => jest.advanceTimersByTimeAsync(0);

async function startSyncTask(options: TestContextOptions = {}) {
  const context = await createTestContext({ deviceState: SYNC_ON, ...options });
  stopTask = startTasks(context, [syncRecordsTask]);
  await flushTask();
  return context;
}

test('a change is pushed', async () => {
  const context = await startSyncTask();
  await saveEntity(context, 'Shift', buildShift({ id: 'shift' }));
  await flushTask();
  expect(context.sync.account.listRecords()).toMatchObject([{ id: 'shift' }]);
});

test('a return to the foreground pulls', async () => {
  const context = await startSyncTask();
  await pushToServer(context.sync, [buildEnvelope({ id: 'remote' })]);
  context.lifecycle.enterForeground();
  await flushTask();
  expect(await readIds(context, 'CalendarGroup')).toEqual(['remote']);
});

test.each([
  ['off', { proUnlocked: true, syncEnabled: false }],
  ['locked', { proUnlocked: false, syncEnabled: true }],
])('nothing leaves the device while sync is %s', async (_, deviceState) => {
  const context = await startSyncTask({ deviceState, entities: { Shift: [buildShift()] } });
  expect(context.sync.account.listRecords()).toEqual([]);
});

test('a write does not wait for a request in flight', async () => {
  const context = await startSyncTask();
  context.sync.remainingResponseCount = 0;
  context.lifecycle.enterForeground();
  await flushTask();
  await saveEntity(context, 'Session', buildSession({ id: 'session' }));
  expect(await getSyncStatus(context)).toMatchObject({ kind: 'syncing' });
  expect(await readIds(context, 'Session')).toEqual(['session']);
});

test('a first sync reports its progress', async () => {
  const context = await startSyncTask({ deviceState: { proUnlocked: true } });
  await pushToServer(context.sync, buildEnvelopes(1200));
  context.sync.remainingResponseCount = 2;
  await setSyncEnabled(context, true);
  await flushTask();
  expect(await getSyncStatus(context)).toEqual({
    kind: 'syncing',
    progress: { phase: 'pull', completedCount: 1000, totalCount: 1200 },
  });
});

test('retries come after 5, 10 and 20 seconds', async () => {
  const context = await startSyncTask();
  const attemptTimes: number[] = [];
  const { pull } = context.sync;
  context.sync.pull = (since) => {
    attemptTimes.push(jest.now());
    return pull(since);
  };
  context.network.isOnline = false;
  context.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([0, 5000, 15_000, 35_000]);
});

test('a failure stays in the status while its retry is in flight', async () => {
  const context = await startSyncTask();
  context.network.isOnline = false;
  context.lifecycle.enterForeground();
  await flushTask();
  context.sync.remainingResponseCount = 0;
  await jest.advanceTimersByTimeAsync(5000);
  expect(await getSyncStatus(context)).toMatchObject({ kind: 'unavailable', isRetrying: true });
});

test('sync resumes by itself once an unknown token is replaced', async () => {
  const context = await startSyncTask();
  context.sync.refusalCode = 'unauthorized';
  await saveEntity(context, 'Shift', buildShift());
  await flushTask();
  context.sync.refusalCode = null;
  await jest.advanceTimersByTimeAsync(5000);
  expect(context.sync.account.listRecords()).toHaveLength(1);
});

test('a requested sync does not wait for the retry delay', async () => {
  const context = await startSyncTask();
  context.network.isOnline = false;
  await saveEntity(context, 'Shift', buildShift());
  await flushTask();
  context.network.isOnline = true;
  await requestSync(context);
  await flushTask();
  expect(context.sync.account.listRecords()).toHaveLength(1);
});

describe('on a device that has never synced', () => {
  async function deleteShift() {
    const shift = buildShift({ note: 'private' });
    const context = await startSyncTask({ deviceState: {}, entities: { Shift: [shift] } });
    await deleteEntity(context, 'Shift', shift.id);
    return context;
  }

  test('a tombstone holds no content', async () => {
    const envelopes = await readEnvelopes(await deleteShift());
    expect(envelopes.map(({ data }) => data)).toEqual([{}]);
  });

  test('a tombstone is purged after 30 days', async () => {
    const context = await deleteShift();
    context.time.advanceBy(31 * MS_PER_DAY);
    context.lifecycle.enterForeground();
    await flushTask();
    expect(await readEnvelopes(context)).toEqual([]);
  });
});
