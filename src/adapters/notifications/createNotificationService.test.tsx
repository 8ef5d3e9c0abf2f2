import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { createNotificationService } from './createNotificationService';

// Every export keeps its name and type, so a call to a function that the library lacks fails.
jest.mock('expo-notifications');
const library = jest.mocked(Notifications);

const REMINDER = { id: 'start/1', fireAt: 1_800_000_000_000, title: 'Day', body: '07:00' };

function buildResponse(granted: boolean, canAskAgain = true) {
  const status = (
    granted ? 'granted' : 'denied'
  ) as Notifications.NotificationPermissionsStatus['status'];
  return { granted, canAskAgain, status, expires: 'never' as const };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getPermissionsAsync.mockResolvedValue(buildResponse(true));
  library.getExactAlarmPermissionsAsync.mockResolvedValue(buildResponse(true));
});

test.each([
  ['granted', buildResponse(true), true],
  ['inexact', buildResponse(true), false],
  ['askable', buildResponse(false), true],
  ['blocked', buildResponse(false, false), true],
])('the permission is %s', async (expected, response, hasExactAlarms) => {
  library.getPermissionsAsync.mockResolvedValue(response);
  library.getExactAlarmPermissionsAsync.mockResolvedValue(buildResponse(hasExactAlarms));
  expect(await createNotificationService().getPermission()).toBe(expected);
});

test('the channel exists before the permission prompt', async () => {
  let channelsAtPrompt: unknown;
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtPrompt = [...library.setNotificationChannelAsync.mock.calls];
    return buildResponse(true);
  });
  await createNotificationService().requestPermission();
  expect(channelsAtPrompt).toEqual([
    ['reminders', { name: 'Shift reminders', importance: Notifications.AndroidImportance.HIGH }],
  ]);
});

test.each([
  ['requestPermission', 'requestPermissionsAsync'],
  ['requestExactAlarms', 'requestExactAlarmPermissionsAsync'],
] as const)('%s calls %s and then the listeners', async (method, libraryFunction) => {
  const service = createNotificationService();
  const listener = jest.fn(() => library[libraryFunction].mock.calls.length);
  service.subscribeToPermission(listener);
  await service[method]();
  expect(listener.mock.results).toEqual([{ type: 'return', value: 1 }]);
});

test('a notification has its own id and a date trigger on the channel', async () => {
  await createNotificationService().schedule([REMINDER]);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'start/1',
    content: { title: 'Day', body: '07:00', sound: 'default' },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
  });
});

test('an unchanged notification is scheduled once', async () => {
  const service = createNotificationService();
  await service.schedule([REMINDER]);
  await service.schedule([REMINDER]);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('a cancelled notification can be scheduled again', async () => {
  const service = createNotificationService();
  await service.schedule([REMINDER]);
  await service.cancel(REMINDER.id);
  await service.schedule([REMINDER]);
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('start/1');
  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test('an inexact alarm is set again once exact alarms are allowed', async () => {
  const service = createNotificationService();
  library.getExactAlarmPermissionsAsync.mockResolvedValueOnce(buildResponse(false));
  await service.schedule([REMINDER]);
  await service.schedule([REMINDER]);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test('the pending ids are the identifiers of the scheduled requests', async () => {
  const request = { identifier: 'start/1' } as Notifications.NotificationRequest;
  library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await createNotificationService().listPendingIds()).toEqual(['start/1']);
});

test('a notification response is a tap', () => {
  const listener = jest.fn();
  createNotificationService().subscribeToTaps(listener);
  const [onResponse] = library.addNotificationResponseReceivedListener.mock.calls[0] ?? [];
  onResponse?.({} as Notifications.NotificationResponse);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the system settings are the app’s own page', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await createNotificationService().openSystemSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
