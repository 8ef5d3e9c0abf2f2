import { getCalendars } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';
import { deviceLifecycle } from './deviceLifecycle';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.useFakeTimers();

const listener = jest.fn();
let unsubscribe: () => void;

function setTimezone(timeZone: string) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone, calendar: null, uses24hourClock: null, firstWeekday: null }]);
}

function setAppState(state: AppStateStatus) {
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.calls[0] ?? [];
  onChange?.(state);
}

beforeEach(() => {
  jest.clearAllMocks();
  setTimezone('Europe/London');
  unsubscribe = deviceLifecycle.subscribeToForeground(listener);
});

afterEach(() => unsubscribe());

test.each([
  ['active', 1],
  ['background', 0],
] as const)('the app state %s calls the listener %i times', (state, expectedCount) => {
  setAppState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('a change of time zone in the foreground calls the listener once', () => {
  setTimezone('Europe/Paris');

  jest.advanceTimersByTime(60_000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('polling stops in the background', () => {
  setAppState('background');

  expect(jest.getTimerCount()).toBe(0);
});

test('polling resumes in the foreground', () => {
  setAppState('background');

  setAppState('active');

  expect(jest.getTimerCount()).toBe(1);
});

test('polling stops with the last subscription', () => {
  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
