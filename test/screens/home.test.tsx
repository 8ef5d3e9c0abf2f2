import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildReviewSession,
  buildRunningSession,
  parseTuesdayTime,
} from '../builders/clockedSessions';
import { buildBreak, buildSession, buildShift, buildWorkplace } from '../builders/entities';
import { parseTimes } from '../builders/pay';
import { createTestContext, readEntities } from '../support/createTestContext';
import {
  enterTime,
  flushUpdates,
  launchApp,
  openTab,
  press,
  renderApp,
  setNow,
  typeText,
} from '../support/renderApp';
import { DAY_SHIFT, renderAt } from './renderAt';

type TestContext = Awaited<ReturnType<typeof renderApp>>;

/** Returns the texts that rendered while a second passed. Each render of `Text` creates a new `style`. */
async function listTextsRenderedByTick({ time }: TestContext) {
  const listTexts = () => screen.getAllByText(/./, { includeHiddenElements: true });
  const previousStyles = new Set(listTexts().map(({ props }) => props.style));
  time.advanceBy(1000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return listTexts()
    .filter(({ props }) => !previousStyles.has(props.style))
    .map(({ props }) => props.children);
}

describe('Onboarding', () => {
  async function refuseReminders() {
    const context = await createTestContext({ deviceState: { hasCompletedOnboarding: false } });
    context.notifications.permission = 'askable';
    context.notifications.promptOutcome = 'blocked';
    await launchApp(context);
    await press('Turn on reminders');
    return context;
  }

  test('"Turn on reminders" asks for permission', async () => {
    const context = await refuseReminders();

    expect(context.notifications.permission).toBe('blocked');
  });

  test('a refused permission still leads to Home', async () => {
    await refuseReminders();

    expect(await screen.findByRole('button', { name: 'Clock In' })).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('the countdown follows the clock', async () => {
    const context = await renderAt('2027-01-19 08:00', { Shift: [DAY_SHIFT] });

    await setNow(context, '2027-01-19 08:18');

    expect(screen.getByText('Starts in 42 min')).toBeOnTheScreen();
  });

  test('today’s totals include the running session, less its open break', async () => {
    const session = buildRunningSession({
      state: 'onBreak',
      breaks: [buildBreak({ endAt: null })],
    });
    await renderAt('2027-01-19 12:15', { Session: [session] });

    expect(screen.getByLabelText('Worked today, 3:15')).toBeOnTheScreen();
    expect(screen.getByLabelText('Est. gross, $60.00')).toBeOnTheScreen();
  });

  test('after midnight, the whole session’s figures follow today’s', async () => {
    const session = buildRunningSession({ startAt: parseTuesdayTime('22:00') });
    await renderAt('2027-01-20 02:00', { Session: [session] });

    expect(screen.getByText('Since midnight. Whole session: 4:00 paid, $80.00')).toBeOnTheScreen();
  });

  test('the figures of an ended night are not attributed to the running session', async () => {
    const night = buildSession(parseTimes('2027-01-18 22:00-06:00'));
    await renderAt('2027-01-19 10:00', { Session: [night, buildRunningSession()] });

    expect(screen.getByText(/Last night’s session: 8:00 paid/)).toBeOnTheScreen();
  });

  test('a day of the week opens in the calendar', async () => {
    await renderAt('2027-01-18 10:00', { Shift: [DAY_SHIFT] });

    await press(/^Tue: planned/);

    expect(
      await screen.findByRole('heading', { name: /^Tue(sday)?, Jan(uary)? 19$/ }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Clock In', 'Break', [], 'running'],
    ['Clock In', 'Clock Out', [], 'running'],
    ['Break', 'End break', [buildRunningSession()], 'onBreak'],
  ])('a double tap on %s does not also press %s', async (first, second, sessions, state) => {
    const context = await renderAt('2027-01-19 10:00', { Session: sessions });

    await press(first);
    context.time.advanceBy(250);
    await press(second);

    expect(await readEntities(context, 'Session')).toMatchObject([{ state }]);
  });

  test('a clock action plays one haptic', async () => {
    const context = await renderAt('2027-01-19 10:00');
    const playHaptic = jest.spyOn(context.haptics, 'play');

    await press('Clock In');

    expect(playHaptic.mock.calls).toEqual([['impact']]);
  });

  test('a timer tick renders only the timer', async () => {
    const context = await renderAt('2027-01-19 10:00', { Session: [buildRunningSession()] });

    expect(await listTextsRenderedByTick(context)).toEqual(['1:00:01']);
  });

  test('the timer stops while Home is hidden', async () => {
    const context = await renderAt('2027-01-19 10:00', { Session: [buildRunningSession()] });
    await openTab('Settings');
    await listTextsRenderedByTick(context);

    expect(await listTextsRenderedByTick(context)).toEqual([]);
  });

  test('the start of a running session can be corrected', async () => {
    await renderAt('2027-01-19 10:00', { Session: [buildRunningSession()] });

    await enterTime('Clocked in', '830');

    expect(screen.getByText('1:30:00')).toBeOnTheScreen();
  });

  test('a running session can move to another workplace', async () => {
    await renderAt('2027-01-19 10:00', {
      Workplace: [buildWorkplace(), buildWorkplace({ id: 'cafe', name: 'Corner Café' })],
      Session: [buildRunningSession()],
    });

    await press('Riverside Hospital');
    await press('Corner Café', 'radio');

    expect(screen.getByRole('button', { name: 'Corner Café' })).toBeOnTheScreen();
  });

  test('a 09:00–17:00 shift still running next morning asks, and offers 17:00', async () => {
    await renderAt('2027-01-20 07:00', {
      Shift: [DAY_SHIFT],
      Session: [buildRunningSession({ shiftId: 'shift' })],
    });

    await press('I left at 17:00');

    expect(await screen.findByLabelText('Worked, 8:00')).toBeOnTheScreen();
  });

  test('"Still working" dismisses the question', async () => {
    await renderAt('2027-01-19 19:00', {
      Shift: [DAY_SHIFT],
      Session: [buildRunningSession({ shiftId: 'shift' })],
    });

    await press('Still working');

    expect(screen.queryByText('Did you forget to clock out?')).toBeNull();
  });

  test('after a change of zone, times are in the new zone and totals are unchanged', async () => {
    const context = await renderAt('2027-01-19 18:00', { Session: [buildReviewSession()] });

    context.time.setTimezone('America/New_York');
    await act(() => context.lifecycle.enterForeground());
    await flushUpdates();

    expect(screen.getByText('04:00 – 12:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Worked today, 8:00')).toBeOnTheScreen();
  });

  test('of two running sessions the later is active, and the other awaits review', async () => {
    const laterSession = buildRunningSession({ id: 'later', startAt: parseTuesdayTime('11:00') });
    await renderAt('2027-01-19 12:00', { Session: [buildRunningSession(), laterSession] });

    expect(screen.getByRole('button', { name: 'Clocked in, 11:00' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Today, 09:00 – 11:00/ })).toBeOnTheScreen();
  });

  test('a shift with a reminder offers Android’s exact alarm permission', async () => {
    const context = await createTestContext({
      entities: { Shift: [buildShift({ date: '2027-01-20', reminderMin: 60 })] },
    });
    context.notifications.permission = 'inexact';
    await launchApp(context);

    await press('Open system settings');

    expect(context.notifications.permission).toBe('granted');
  });
});

describe('the window size', () => {
  const initialWindow = Dimensions.get('window');
  const resizeWindow = (width: number, height: number) =>
    act(() => Dimensions.set({ window: { ...initialWindow, width, height } }));

  afterEach(() => resizeWindow(initialWindow.width, initialWindow.height));

  test('on a narrow phone the days of the week are one button', async () => {
    await resizeWindow(320, 640);

    await renderAt('2027-01-18 10:00', { Shift: [DAY_SHIFT] });

    expect(screen.getByRole('button', { name: /^Mon: Off\. Tue: planned/ })).toBeOnTheScreen();
  });

  test('rotating a tablet keeps a typed start time', async () => {
    await resizeWindow(1180, 820);
    await renderAt('2027-01-19 10:00', { Session: [buildRunningSession()] });
    await press(/^Clocked in, /);
    await typeText('Time', '830');

    await resizeWindow(820, 1180);

    expect(screen.getByDisplayValue('830')).toBeOnTheScreen();
  });

  test('rotating a tablet keeps "Still working" answered', async () => {
    await resizeWindow(1180, 820);
    await renderAt('2027-01-19 23:30', { Session: [buildRunningSession()] });
    await press('Still working');

    await resizeWindow(820, 1180);

    expect(screen.queryByText('Did you forget to clock out?')).toBeNull();
  });
});
