import { createTestContext } from '../../test/support/createTestContext';
import { getDeviceState } from '../queries/getDeviceState';
import { acquirePro } from './acquirePro';

test('a completed payment unlocks Pro', async () => {
  const context = await createTestContext();
  expect(await acquirePro(context, 'purchase')).toBe('owned');
  expect((await getDeviceState(context)).proUnlocked).toBe(true);
});

test.each(['cancelled', 'refused', 'pending'] as const)(
  'a %s payment leaves Pro locked',
  async (paymentOutcome) => {
    const context = await createTestContext();
    context.entitlements.store.paymentOutcome = paymentOutcome;
    expect(await acquirePro(context, 'purchase')).toBe(paymentOutcome);
    expect((await getDeviceState(context)).proUnlocked).toBe(false);
  },
);

test('a Restore that finds no purchase locks Pro', async () => {
  const context = await createTestContext({ deviceState: { proUnlocked: true } });
  expect(await acquirePro(context, 'restore')).toBe('notPurchased');
  expect((await getDeviceState(context)).proUnlocked).toBe(false);
});

test('a Restore that finds a refund locks Pro', async () => {
  const context = await createTestContext();
  await acquirePro(context, 'purchase');
  context.entitlements.refundPurchase();
  expect(await acquirePro(context, 'restore')).toBe('refunded');
  expect((await getDeviceState(context)).proUnlocked).toBe(false);
});

test('a Restore without a network keeps Pro', async () => {
  const context = await createTestContext({ deviceState: { proUnlocked: true } });
  context.network.isOnline = false;
  expect(await acquirePro(context, 'restore')).toBe('storeUnavailable');
  expect((await getDeviceState(context)).proUnlocked).toBe(true);
});

test('a Restore that times out keeps Pro', async () => {
  const context = await createTestContext();
  await acquirePro(context, 'purchase');
  context.entitlements.serverTimeoutMs = 0;
  expect(await acquirePro(context, 'restore')).toBe('timeout');
  expect((await getDeviceState(context)).proUnlocked).toBe(true);
});
