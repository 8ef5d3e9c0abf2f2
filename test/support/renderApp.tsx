import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../../src/shell/AppProviders';
import { parseInstant } from '../builders/entities';
import { createTestContext, type TestContextOptions } from './createTestContext';

type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Runs pending promises and zero-delay timers until queries, commands and tasks have settled. */
export async function flushUpdates() {
  for (let round = 0; round < 4; round += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Mounts the real routes on the services of `context`. A second call is a restart of the app. */
export async function launchApp(context: TestContext, path = '/') {
  await renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={context}>{children}</AppProviders>,
  });
  await flushUpdates();
}

/** Starts the app on fakes and a real SQLite database, and returns their context. */
export async function renderApp({ path, ...options }: TestContextOptions & { path?: string } = {}) {
  const context = await createTestContext(options);
  await launchApp(context, path);
  return context;
}

export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function openTab(name: string) {
  return press(name, 'tab');
}

export async function typeText(label: string, text: string) {
  // A dialog can have the same label as its field.
  const elements = await screen.findAllByLabelText(label);
  await fireEvent.changeText(
    elements.find(({ type }) => type === 'TextInput'),
    text,
  );
}

/** Types `text` into the `TimeField` whose label is `label`. */
export async function enterTime(label: string, text: string) {
  await press(new RegExp(`^${label}, `));
  await typeText('Time', text);
  await press('Done');
}

/** Moves the clock to `dateTime` in the device's zone, and returns to the foreground. */
export async function setNow({ time, lifecycle }: TestContext, dateTime: string) {
  time.setNow(parseInstant(dateTime, time.getTimezone()));
  await act(() => lifecycle.enterForeground());
  await flushUpdates();
}
