import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getBackupText } from '../../src/queries/getBackupText';
import { buildSession, buildShift, buildWorkplace } from '../builders/entities';
import { createTestContext, readEntities } from '../support/createTestContext';
import { launchApp, press, renderApp } from '../support/renderApp';

const ENTITIES = { Workplace: [buildWorkplace()], Session: [buildSession()] };

test('backing up shares a file, and Settings shows its date', async () => {
  const { files } = await renderApp({ path: '/settings', entities: ENTITIES });

  await press(/^Back up to a file/);

  expect(files.sharedFiles).toMatchObject([{ name: 'shift-planner-backup-2027-01-19.json' }]);
  expect(screen.getByText('Last backup: Jan 19, 2027')).toBeOnTheScreen();
});

test('a restore shows what the file holds before it stores anything', async () => {
  const context = await renderApp({ path: '/settings' });
  context.files.pickedBytes = Buffer.from(
    await getBackupText(await createTestContext({ entities: ENTITIES })),
  );

  await press(/^Restore from a file/);

  expect(screen.getByLabelText('Sessions, 1')).toBeOnTheScreen();
  expect(await readEntities(context, 'Session')).toEqual([]);
});

test('a confirmed restore stores the records', async () => {
  const context = await renderApp({ path: '/settings' });
  context.files.pickedBytes = Buffer.from(
    await getBackupText(await createTestContext({ entities: ENTITIES })),
  );

  await press(/^Restore from a file/);
  await press('Restore');

  expect(await readEntities(context, 'Session')).toEqual(ENTITIES.Session);
});

test('a file that is no backup gets a message that says so', async () => {
  const { files } = await renderApp({ path: '/settings' });
  files.pickedBytes = Buffer.from('date,workplace');

  await press(/^Restore from a file/);

  expect(screen.getByText(/isn’t a Shift Planner backup/)).toBeOnTheScreen();
});

test('Delete all data removes the records after a confirmation', async () => {
  const context = await renderApp({
    path: '/settings',
    entities: { ...ENTITIES, Shift: [buildShift()] },
  });

  await press('Delete all data');
  await press('Delete everything');

  expect(JSON.parse(await getBackupText(context)).records).toEqual([]);
});

describe('Delete everywhere', () => {
  const renderSyncedApp = () =>
    renderApp({
      path: '/settings',
      entities: ENTITIES,
      deviceState: { proUnlocked: true, syncEnabled: true },
    });

  async function deleteEverywhere() {
    await press('Delete all data');
    await press('Delete everywhere');
  }

  test('keeps the records while the server is unreachable, and says so', async () => {
    const context = await renderSyncedApp();
    context.network.isOnline = false;

    await deleteEverywhere();

    expect(screen.getByText(/nothing was deleted/)).toBeOnTheScreen();
    expect(await readEntities(context, 'Session')).toEqual(ENTITIES.Session);
  });

  test('erases the server copy after sync was turned off', async () => {
    const { sync } = await renderSyncedApp();
    await press('Cloud sync', 'switch');
    await press('Turn off');

    await deleteEverywhere();

    expect(sync.account.listRecords()).toEqual([]);
  });

  test('cannot be cancelled while it waits for the server', async () => {
    const { sync } = await renderSyncedApp();
    sync.remainingResponseCount = 0;

    await deleteEverywhere();

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });
});

test('crash reports are off until the user turns them on', async () => {
  const { crashReporter } = await renderApp({ path: '/privacy' });
  expect(crashReporter.isEnabled).toBe(false);

  await press('Send crash reports', 'switch');

  expect(crashReporter.isEnabled).toBe(true);
});

describe('on Android', () => {
  afterEach(() => jest.restoreAllMocks());

  test('Privacy says that Google relays a watch’s data', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await renderApp({ path: '/privacy' });

    expect(screen.getByText(/through Google’s servers/)).toBeOnTheScreen();
  });
});

describe('when the database cannot be opened', () => {
  async function launchOnCorruptDisk() {
    const context = await createTestContext({ entities: ENTITIES });
    context.disk.isCorrupt = true;
    await launchApp(context, '/report');
    return context;
  }

  test('the app offers a copy of the file', async () => {
    const { files } = await launchOnCorruptDisk();

    await press('Save a copy');

    expect(files.sharedFiles).toMatchObject([{ name: 'shift-planner.db' }]);
  });

  test('a retry that fails says so', async () => {
    await launchOnCorruptDisk();

    await press('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent(/still can’t be opened/);
  });

  test('a retry opens the same records', async () => {
    const { disk } = await launchOnCorruptDisk();
    disk.isCorrupt = false;

    await press('Try again');

    expect(await screen.findByLabelText('Worked, 8:00')).toBeOnTheScreen();
  });
});

test('a rendering error shows a recovery screen that leads back to the app', async () => {
  const { time, lifecycle } = await renderApp({ path: '/settings' });
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getNow = jest.spyOn(time, 'getNow').mockReturnValue(NaN);
  await act(() => lifecycle.enterForeground());
  getNow.mockRestore();

  await press('Return to the app');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
