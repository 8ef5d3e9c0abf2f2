import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { NotificationPermission } from '../../src/services/notificationService';
import { buildCalendarGroup, buildShift, buildWorkplace, parseInstant } from '../builders/entities';
import { createRosterContext } from '../builders/roster';
import { readEntities } from '../support/createTestContext';
import {
  enterTime,
  flushUpdates,
  launchApp,
  press,
  renderApp,
  setNow,
  typeText,
} from '../support/renderApp';
import {
  createGeneratedWeek,
  generateWeeklyRotation,
  readShiftDates,
  readShiftOn,
  readShifts,
} from '../support/roster';

async function launchWithGeneratedWeek(path: string) {
  const context = await createGeneratedWeek();
  await launchApp(context, path);
  return context;
}

/** The cycle card behind the sheet has a button of the same name. */
async function chooseToday(name: string) {
  await fireEvent.press(
    within(screen.getByLabelText('Which day is today?')).getByRole('button', { name }),
  );
  await flushUpdates();
}

describe('rotations', () => {
  test('a DuPont year takes 4 taps from the Calendar tab of an empty install', async () => {
    const context = await renderApp({ path: '/calendar' });

    await press('Rotations');
    await press('DuPont', 'radio');
    await chooseToday('Day 8, Day');
    await press('Generate 184 shifts');

    const dates = await readShiftDates(context);
    expect(dates).toHaveLength(184);
    expect(dates.slice(0, 4)).toEqual(['2027-01-19', '2027-01-20', '2027-01-21', '2027-01-23']);
    expect(screen.getByRole('tab', { name: 'Calendar', selected: true })).toBeOnTheScreen();
  });

  test('24/48 creates only the 24-hour template', async () => {
    const context = await renderApp({ path: '/rotations' });
    await press(/^24\/48/);
    await chooseToday('Day 1, Duty');
    await press(/^Generate/);
    expect(await readEntities(context, 'Template')).toMatchObject([
      { name: 'Duty', startTime: '07:00', endTime: '07:00' },
    ]);
  });

  test('the Calendar opens on next month when the first shift is in it', async () => {
    await renderApp({
      path: '/rotations/new?pattern=twentyFourFortyEight',
      now: '2027-02-28 19:00',
    });
    await chooseToday('Day 3, Off');
    await press(/^Generate/);
    expect(screen.getByLabelText(/^March 2027/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a template that a pattern creates belongs to the chosen workplace', async () => {
    const context = await renderApp({
      path: '/rotations/new?pattern=twentyFourFortyEight',
      entities: {
        Workplace: [buildWorkplace(), buildWorkplace({ id: 'fire', name: 'Station 9' })],
      },
    });
    await chooseToday('Day 1, Duty');
    await press(/^Workplace/);
    await press('Station 9', 'radio');
    await press(/^Generate/);
    expect(await readEntities(context, 'Template')).toMatchObject([{ workplaceId: 'fire' }]);
  });

  test('the end of a 24-hour shift follows its start', async () => {
    await renderApp({ path: '/rotations/new?pattern=twentyFourFortyEight' });
    await chooseToday('Day 1, Duty');
    await enterTime('Duty start', '8');
    expect(screen.getByRole('button', { name: /^Duty end, 08:00/ })).toBeOnTheScreen();
  });

  test('a higher cycle count adds the shifts of the new cycles', async () => {
    const context = await launchWithGeneratedWeek('/rotations/rotation');
    await press('Ends, After 1 cycle');
    await press('After a number of cycles', 'radio');
    await fireEvent.changeText(screen.getByDisplayValue('1'), '3');
    await press('Done');
    await press('Update 8 shifts');
    expect(await readShifts(context)).toHaveLength(12);
  });

  test('Undo brings back what Remove future deleted', async () => {
    const context = await launchWithGeneratedWeek('/rotations');
    await press(/^Ward rotation/);
    await press('More options');
    await press(/^Remove future/);
    expect(await readShifts(context)).toHaveLength(0);

    await press('Undo');
    expect(await readShifts(context)).toHaveLength(4);
  });

  test('a return to the foreground extends a rotation', async () => {
    const context = await createRosterContext();
    await generateWeeklyRotation(context);
    await launchApp(context, '/rotations');
    await setNow(context, '2027-01-20 06:00');
    expect((await readShiftDates(context)).at(-1)).toBe('2028-01-20');
  });
});

test('a template’s new end time can be given to its future shifts', async () => {
  const context = await launchWithGeneratedWeek('/templates/day');
  await enterTime('End time', '16');
  await press('Save');
  await press('Update 2 shifts');
  expect((await readShiftOn(context, '2027-01-19')).endAt).toBe(parseInstant('2027-01-19 16:00'));
});

test('a new template that starts at 19:00 gets the moon icon', async () => {
  const context = await renderApp({ path: '/templates/new' });
  await typeText('Name', 'Long night');
  await enterTime('Start time', '19');
  await press('Save');
  expect(await readEntities(context, 'Template')).toMatchObject([{ icon: 'weather-night' }]);
});

test('Undo brings back a deleted template', async () => {
  await launchApp(await createRosterContext(), '/templates');
  await press(/^Night/);
  await press('More options');
  await press('Delete template');
  expect(screen.queryByRole('button', { name: /^Night/ })).toBeNull();

  await press('Undo');
  expect(screen.getByRole('button', { name: /^Night/ })).toBeOnTheScreen();
});

test('the list of calendars shows a new name after Save', async () => {
  await renderApp({ path: '/calendars', entities: { CalendarGroup: [buildCalendarGroup()] } });
  await press(/^On call/);
  await typeText('Name', '  Standby ');
  await press('Save');
  expect(screen.getByRole('button', { name: /^Standby,/ })).toBeOnTheScreen();
});

test('a calendar counts its own shifts of the next 4 weeks', async () => {
  const Shift = [
    buildShift({ date: '2027-02-15', calendarId: 'on-call' }),
    buildShift({ date: '2027-02-16', calendarId: 'on-call' }),
    buildShift({ date: '2027-02-15' }),
  ];
  const CalendarGroup = [buildCalendarGroup({ id: 'on-call' })];
  await renderApp({
    path: '/calendars',
    now: '2027-01-19 09:00',
    entities: { CalendarGroup, Shift },
  });
  expect(screen.getByText('1 shift in the next 4 weeks')).toBeOnTheScreen();
});

describe('reminders', () => {
  async function launchWithPermission(permission: NotificationPermission) {
    const context = await createRosterContext({
      entities: { Shift: [buildShift({ reminderMin: 60 })] },
    });
    context.notifications.permission = permission;
    await launchApp(context, '/settings');
    return context;
  }

  test('granting the permission schedules the reminders and removes the hint', async () => {
    const { notifications } = await launchWithPermission('askable');
    await press('Turn on reminders');
    expect(notifications.listPending()).toHaveLength(1);
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  test('a denied permission links to the system settings', async () => {
    const { notifications } = await launchWithPermission('blocked');
    await press('Open system settings');
    expect(notifications.openedSettingsCount).toBe(1);
  });

  test('a tapped reminder opens Home from a stacked screen', async () => {
    const { notifications } = await launchWithPermission('granted');
    await press(/^Templates/);
    await act(() => notifications.tapNotification());
    await flushUpdates();
    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });
});
