import { act, screen } from '@testing-library/react-native';
import { encodeRecord } from '../../src/domain/records/envelope';
import type { Shift } from '../../src/domain/records/shift';
import { buildShift, buildWorkplace, parseInstant } from '../builders/entities';
import { readEntities } from '../support/createTestContext';
import { flushUpdates, press, renderApp, typeText } from '../support/renderApp';
import { pushToServer } from '../support/syncRequests';

const SYNC_ON = { proUnlocked: true, syncEnabled: true };
const shift = buildShift({ date: '2027-01-20' });
const entities = { Workplace: [buildWorkplace()], Shift: [shift] };

type TestContext = Awaited<ReturnType<typeof renderApp>>;

function renderSyncedApp(path = '/settings') {
  return renderApp({ path, entities, deviceState: SYNC_ON });
}

async function receiveShift(context: TestContext, entity: Shift) {
  const updatedAt = parseInstant('2027-01-19 10:00');
  await pushToServer(context.sync, [
    encodeRecord({ type: 'Shift', id: entity.id, updatedAt, entity, extraData: null }),
  ]);
  await act(() => context.lifecycle.enterForeground());
  await flushUpdates();
}

test('without Pro, the toggle opens Upgrade, and a purchase turns sync on', async () => {
  const context = await renderApp({ path: '/settings', entities });
  await press('Cloud sync', 'switch');
  expect(context.sync.account.listRecords()).toEqual([]);

  await press(/^Buy Pro/);

  expect(await screen.findByText('Last synced 09:00')).toBeOnTheScreen();
  expect(context.sync.account.listRecords()).toHaveLength(2);
});

test('an unreachable server shows "Sync unavailable" until a retry succeeds', async () => {
  const context = await renderSyncedApp();
  context.network.isOnline = false;
  await press('Sync now');
  expect(await screen.findByText('Sync unavailable')).toBeOnTheScreen();

  context.network.isOnline = true;
  await press('Try again');

  expect(await screen.findByText('Last synced 09:00')).toBeOnTheScreen();
});

test('turning sync off can erase the server copy, and keeps the local records', async () => {
  const context = await renderSyncedApp();
  await press('Cloud sync', 'switch');
  await press('Turn off and erase copy');

  expect(screen.getByRole('switch', { name: 'Cloud sync' })).not.toBeChecked();
  expect(context.sync.account.listRecords()).toEqual([]);
  expect(await readEntities(context, 'Shift')).toEqual([shift]);
});

test('an erasure that fails says so, and stays on offer', async () => {
  const context = await renderSyncedApp();
  context.network.isOnline = false;
  await press('Cloud sync', 'switch');
  await press('Turn off and erase copy');

  expect(await screen.findByText(/its copy wasn’t erased/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Erase the server’s copy' })).toBeOnTheScreen();
});

test('after a reset elsewhere, the user can upload the data of this device', async () => {
  const context = await renderSyncedApp();
  context.sync.account.erase();
  await press('Sync now');
  await press('Keep and sync');

  expect(context.sync.account.listRecords()).toHaveLength(2);
});

test('Home asks what to keep after a reset elsewhere', async () => {
  const context = await renderSyncedApp('/');
  context.sync.account.erase();
  await act(() => context.lifecycle.enterForeground());

  expect(await screen.findByRole('button', { name: 'Keep and sync' })).toBeOnTheScreen();
});

test('Restore purchase resumes a sync whose access token was refused', async () => {
  const context = await renderSyncedApp();
  context.sync.refusalCode = 'unauthorized';
  await press('Sync now');
  context.sync.refusalCode = null;
  context.entitlements.store.state = 'purchased';

  await press('Restore purchase');

  expect(await screen.findByText('Last synced 09:00')).toBeOnTheScreen();
});

test('a pulled change refreshes the open screen', async () => {
  const context = await renderSyncedApp('/');
  await receiveShift(context, { ...shift, endAt: parseInstant('2027-01-20 18:45') });

  expect((await screen.findAllByText(/18:45/))[0]).toBeOnTheScreen();
});

test('a pulled change does not overwrite a form that is being edited', async () => {
  const context = await renderSyncedApp(`/shift/${shift.id}`);
  await typeText('Note', 'typed here');
  await receiveShift(context, { ...shift, note: 'from the tablet' });

  expect(await readEntities(context, 'Shift')).toMatchObject([{ note: 'from the tablet' }]);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('typed here');
});
