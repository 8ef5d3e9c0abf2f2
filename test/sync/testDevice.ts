import { ApiError, type Envelope } from '@shift-planner/protocol';
import { createSyncService } from '../../src/adapters/sync/createSyncService';
import { deleteEntities, saveEntities } from '../../src/database/entities';
import { loadRecords } from '../../src/database/records';
import { recordVersions } from '../../src/database/schema/recordVersions';
import { encodeRecord } from '../../src/domain/records/envelope';
import type { EntityOf, RecordType } from '../../src/domain/records/recordTypes';
import type { AppContext } from '../../src/services/services';
import type { SyncService } from '../../src/services/syncService';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { createTestContext, readEntities } from '../support/createTestContext';
import type { TestServer } from '../support/startTestServer';

export const SYNC_ON = { proUnlocked: true, syncEnabled: true };

/** An app database with sync on, connected to `buyer`'s account through the HTTP adapter. */
export async function createDevice(server: TestServer, buyer: string) {
  const context = await createTestContext({ deviceState: SYNC_ON });
  return { ...context, sync: createSyncService(await server.createBuyerClient(buyer)) };
}
export type Device = Awaited<ReturnType<typeof createDevice>>;

/** Syncs each of `devices` in turn. */
export async function syncDevices(...devices: AppContext[]) {
  for (const device of devices) await synchronizeRecords(device);
}

export function saveEntity<Type extends RecordType>(
  device: AppContext,
  type: Type,
  entity: EntityOf<Type>,
) {
  return device.database.write((writer) => saveEntities(writer, type, [entity]));
}

export function deleteEntity(device: AppContext, type: RecordType, id: string) {
  return device.database.write((writer) => deleteEntities(writer, type, [id]));
}

/** Every record of `device`, tombstones included. */
export function readEnvelopes(
  device: AppContext,
  { isDirtyOnly = false } = {},
): Promise<Envelope[]> {
  return device.database.read(async (reader) => {
    const versions = await reader.orm.select().from(recordVersions);
    const selectedVersions = versions.filter(({ isDirty }) => isDirty || !isDirtyOnly);
    return (await loadRecords(reader, selectedVersions)).map(encodeRecord);
  });
}

type Interceptor = <Response>(sendRequest: () => Promise<Response>) => Promise<Response>;

/** `device` with each call of `method` passed through `intercept`. */
export function interceptRequests<Context extends AppContext>(
  device: Context,
  method: 'pull' | 'push',
  intercept: Interceptor,
): Context {
  const sendRequest: (...parameters: unknown[]) => Promise<unknown> = device.sync[method];
  const sync: SyncService = {
    ...device.sync,
    [method]: (...parameters: unknown[]) => intercept(() => sendRequest(...parameters)),
  };
  return { ...device, sync };
}

/** `device` with `callback` run between each response to `method` and its handling. */
export function runAfterResponse(
  device: AppContext,
  method: 'pull' | 'push',
  callback: () => unknown,
) {
  return interceptRequests(device, method, async (sendRequest) => {
    const response = await sendRequest();
    await callback();
    return response;
  });
}

export function throwNetworkError(): never {
  throw new ApiError('serverUnavailable', 'the test dropped the connection');
}

/** Saves `entity` on the first of `devices`, and syncs it to the others. */
export async function shareEntity<Type extends RecordType>(
  devices: [AppContext, ...AppContext[]],
  type: Type,
  entity: EntityOf<Type>,
) {
  await saveEntity(devices[0], type, entity);
  await syncDevices(...devices);
  return entity;
}

export async function readIds(device: AppContext, type: RecordType): Promise<string[]> {
  return (await readEntities(device, type)).map(({ id }) => id);
}

/** `device` with the response lost for the second page that it pulls. */
export function withFailingSecondPull(device: AppContext): AppContext {
  let pageCount = 0;
  return runAfterResponse(device, 'pull', () => {
    pageCount += 1;
    if (pageCount === 2) throwNetworkError();
  });
}
