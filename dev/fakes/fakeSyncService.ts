import { ApiError, type ErrorCode } from '@shift-planner/protocol';
import type { SyncService } from '../../src/services/syncService';
import type { FakeNetwork } from './fakeNetwork';
import { createFakeSyncAccount, type FakeSyncAccount } from './fakeSyncAccount';

export interface FakeSyncService extends SyncService {
  account: FakeSyncAccount;
  /** While set, push and pull are refused with this code. */
  refusalCode: ErrorCode | null;
  /** After this many further requests, none receives a response. */
  remainingResponseCount: number;
}

export function createFakeSyncService(network: FakeNetwork): FakeSyncService {
  async function sendRequest<Result>(refusalCode: ErrorCode | null, handleRequest: () => Result) {
    service.remainingResponseCount -= 1;
    if (service.remainingResponseCount < 0) await new Promise(() => undefined);
    if (!network.isOnline) throw new ApiError('serverUnavailable', 'network.isOnline is false');
    if (refusalCode) throw new ApiError(refusalCode, 'refusalCode is set');
    return handleRequest();
  }

  const service: FakeSyncService = {
    account: createFakeSyncAccount(),
    refusalCode: null,
    remainingResponseCount: Infinity,
    push: (records, cursor, options) =>
      sendRequest(service.refusalCode, () => service.account.push(records, cursor, options)),
    pull: (since) => sendRequest(service.refusalCode, () => service.account.pull(since)),
    erase: () => sendRequest(null, () => service.account.erase()),
  };
  return service;
}
