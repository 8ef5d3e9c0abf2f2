import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Appearance, BackHandler, Platform } from 'react-native';
import { buildWorkplace } from '../builders/entities';
import { flushUpdates, press, renderApp } from '../support/renderApp';

async function navigateTo(path: string) {
  await act(() => router.navigate(path));
  await flushUpdates();
}

/** Both taps arrive before React renders the effect of the first. */
async function pressTwice(name: string) {
  const button = await screen.findByRole('button', { name });
  const event = { nativeEvent: {}, currentTarget: button, target: button };
  await act(() => {
    button.props.onClick(event);
    button.props.onClick(event);
  });
  await flushUpdates();
}

/** Returns a function that calls the latest subscribed handler, as Android does. */
function captureBackButton() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const handlers = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return async () => {
    await act(() => [...handlers].at(-1)?.());
    await flushUpdates();
  };
}

afterEach(() => jest.restoreAllMocks());

test('a double tap on Back leaves one screen', async () => {
  await renderApp({ path: '/settings' });
  await navigateTo('/workplaces');
  await navigateTo('/privacy');

  await pressTwice('Back');

  expect(screen.getByRole('heading', { name: 'Workplaces & Rates' })).toBeOnTheScreen();
});

test('a tapped reminder closes the sheet of the previous tab', async () => {
  const { notifications } = await renderApp({ path: '/settings' });
  await press(/^Pay period/);

  await act(() => notifications.tapNotification());
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Clock In' })).toBeOnTheScreen();
});

test("an editor's workplace sheet opens a new workplace", async () => {
  await renderApp({ path: '/templates/new', entities: { Workplace: [buildWorkplace()] } });
  await press(/^Workplace, /);

  await press('Add workplace');

  expect(screen.getByRole('heading', { name: 'New workplace' })).toBeOnTheScreen();
});

test('the Android back button closes a sheet and stays on its screen', async () => {
  const pressBackButton = captureBackButton();
  await renderApp({ path: '/settings' });
  await press(/^Pay period/);

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the native appearance follows the chosen one', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp({ path: '/settings' });

  await press('Dark', 'radio');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
