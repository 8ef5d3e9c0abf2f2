import { ApiError, type Envelope } from '@shift-planner/protocol';
import { randomUUID } from 'node:crypto';
import { createSyncService } from '../../src/adapters/sync/createSyncService';
import { deleteEntities, saveEntities } from '../../src/database/entities';
import { loadRecords } from '../../src/database/records';
import { recordVersions } from '../../src/database/schema/recordVersions';
import { encodeRecord } from '../../src/domain/records/envelope';
import type { EntityOf, RecordType } from '../../src/domain/records/recordTypes';
import type { AppContext } from '../../src/services/services';
import type { SyncService } from '../../src/services/syncService';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { createTestContext, type TestContextOptions } from '../support/createTestContext';
import type { TestServer } from '../support/startTestServer';

export const SYNC_ON = { proUnlocked: true, syncEnabled: true };

/** An app database with sync on, connected to `buyer`'s account through the HTTP adapter. */
export async function createDevice(server: TestServer, buyer: string, options?: TestContextOptions) {
  const context = await createTestContext({ deviceState: SYNC_ON, ...options });
  return { ...context, sync: createSyncService(await server.createBuyerClient(buyer)) };
}
export type Device = Awaited<ReturnType<typeof createDevice>>;

export async function createDevicePair(server: TestServer) {
  const buyer = randomUUID();
  return { buyer, phone: await createDevice(server, buyer), tablet: await createDevice(server, buyer) };
}

/** Syncs each of `devices` in turn. */
export async function syncDevices(...devices: AppContext[]) {
  for (const device of devices) await synchronizeRecords(device);
}

export function saveEntity<Type extends RecordType>(device: AppContext, type: Type, entity: EntityOf<Type>) {
  return device.database.write((writer) => saveEntities(writer, type, [entity]));
}

export function deleteEntity(device: AppContext, type: RecordType, id: string) {
  return device.database.write((writer) => deleteEntities(writer, type, [id]));
}

/** Every record of `device`, tombstones included. */
export function readEnvelopes(device: AppContext, { isDirtyOnly = false } = {}): Promise<Envelope[]> {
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
export function runAfterResponse(device: AppContext, method: 'pull' | 'push', callback: () => unknown) {
  return interceptRequests(device, method, async (sendRequest) => {
    const response = await sendRequest();
    await callback();
    return response;
  });
}

export function throwNetworkError(): never {
  throw new ApiError('serverUnavailable', 'the test dropped the connection');
}
