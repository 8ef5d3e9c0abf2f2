import { createTestContext } from '../../test/support/createTestContext';
import { acquirePro } from '../commands/acquirePro';
import { readSyncState, writeSyncState } from '../database/syncState';
import { getDeviceState } from '../queries/getDeviceState';
import type { AppContext } from '../services/services';
import { refreshEntitlementTask } from './refreshEntitlement';

async function createBuyerContext() {
  const context = await createTestContext();
  await acquirePro(context, 'purchase');
  return context;
}

async function isUnlockedAfterRefresh(context: AppContext) {
  await refreshEntitlementTask.run(context);
  return (await getDeviceState(context)).proUnlocked;
}

test('no request is sent for a user who has never pressed Buy or Restore', async () => {
  const context = await createTestContext();
  await refreshEntitlementTask.run(context);
  expect(context.entitlements.requestCount).toBe(0);
});

test('a purchase that a kill interrupted unlocks Pro at the next launch', async () => {
  const context = await createTestContext();
  await new Promise<void>((resolve) => {
    context.entitlements.purchase = () => {
      context.entitlements.store.completePayment();
      resolve();
      return new Promise(() => undefined);
    };
    void acquirePro(context, 'purchase');
  });
  expect(await isUnlockedAfterRefresh(context)).toBe(true);
});

test('a refund locks Pro', async () => {
  const context = await createBuyerContext();
  context.entitlements.refundPurchase();
  expect(await isUnlockedAfterRefresh(context)).toBe(false);
});

test('Pro stays unlocked offline', async () => {
  const context = await createBuyerContext();
  context.network.isOnline = false;
  expect(await isUnlockedAfterRefresh(context)).toBe(true);
});

test('Pro stays unlocked after a timeout', async () => {
  const context = await createBuyerContext();
  context.entitlements.serverTimeoutMs = 0;
  expect(await isUnlockedAfterRefresh(context)).toBe(true);
});

test('Pro stays unlocked on a new phone that has neither a token nor the purchase', async () => {
  const context = await createTestContext({ deviceState: { proUnlocked: true } });
  expect(await isUnlockedAfterRefresh(context)).toBe(true);
});

test('a verified purchase retries a sync that lacked an access token', async () => {
  const context = await createBuyerContext();
  await context.database.write((writer) => writeSyncState(writer, { failure: 'unauthorized' }));
  await refreshEntitlementTask.run(context);
  expect((await context.database.read(readSyncState)).nextRunAt).toBe(context.time.getNow());
});
