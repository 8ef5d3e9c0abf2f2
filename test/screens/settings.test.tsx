import { screen } from '@testing-library/react-native';
import { buildSession, buildWorkplace } from '../builders/entities';
import { readEntities } from '../support/createTestContext';
import { launchApp, press, renderApp } from '../support/renderApp';

test('a chosen pay period is still set after a restart', async () => {
  const context = await renderApp({ path: '/settings' });
  await press(/^Pay period/);
  await press('Monthly', 'radio');

  await screen.unmount();
  await launchApp(context, '/settings');

  expect(screen.getByRole('button', { name: 'Pay period, Monthly' })).toBeOnTheScreen();
});

test('cancelling the week start confirmation changes nothing', async () => {
  const context = await renderApp({
    path: '/settings',
    entities: { Workplace: [buildWorkplace()], Session: [buildSession()] },
  });

  await press(/^Week starts on/);
  await press('Sunday', 'radio');
  await press('Cancel');

  expect(await readEntities(context, 'Settings')).toEqual([]);
});

test('a write to a full disk shows the cause', async () => {
  const context = await renderApp({ path: '/settings' });
  context.disk.isFull = true;

  await press('Dark', 'radio');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
});
