import { act, screen } from '@testing-library/react-native';
import { buildSession, buildWorkplace, parseInstant } from '../builders/entities';
import { buildWatchCommand } from '../builders/watchCommands';
import { readEntities } from '../support/createTestContext';
import { flushUpdates, press, renderApp } from '../support/renderApp';

const RUNNING_ENTITIES = {
  Workplace: [buildWorkplace()],
  Session: [
    buildSession({ state: 'running', startAt: parseInstant('2027-01-19 07:10'), endAt: null }),
  ],
};

describe('a clock action that arrives by link', () => {
  test('changes nothing until it is confirmed', async () => {
    const context = await renderApp({ path: '/clock-action?action=clockIn' });
    expect(await readEntities(context, 'Session')).toEqual([]);

    await press('Clock In');

    expect(await readEntities(context, 'Session')).toMatchObject([{ state: 'running' }]);
  });

  test('opens Session Review after Clock Out', async () => {
    await renderApp({ path: '/clock-action?action=clockOut', entities: RUNNING_ENTITIES });
    await press('Clock Out');
    expect(await screen.findByRole('heading', { name: 'Review session' })).toBeOnTheScreen();
  });

  test('is not offered when an outdated widget sent it', async () => {
    await renderApp({ path: '/clock-action?action=clockIn', entities: RUNNING_ENTITIES });
    expect(screen.getByText('You’re already clocked in.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clock In' })).toBeNull();
  });

  test('is not found when the action is unknown', async () => {
    await renderApp({ path: '/clock-action?action=delete' });
    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('a watch Clock In that arrives after the phone’s', () => {
  async function renderNotice() {
    const context = await renderApp({ entities: RUNNING_ENTITIES });
    await act(() => context.watch.deliverCommands([buildWatchCommand('clockIn', '07:00')]));
    await flushUpdates();
    return context;
  }

  test('corrects the start with one tap on Home', async () => {
    const context = await renderNotice();
    await press('Start at 07:00, Clock In · Today, 07:00');
    expect(await readEntities(context, 'Session')).toMatchObject([
      { startAt: parseInstant('2027-01-19 07:00') },
    ]);
  });

  test('can be dismissed, and returns with Undo', async () => {
    await renderNotice();
    await press(/^Dismiss/);
    expect(screen.queryByText('Clock In · Today, 07:00')).toBeNull();

    await press('Undo');

    expect(screen.getByText('Clock In · Today, 07:00')).toBeOnTheScreen();
  });
});

test('the guide offers Pro only without it', async () => {
  await renderApp({ path: '/wearables' });
  expect(screen.getByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
  await screen.unmount();

  await renderApp({ path: '/wearables', deviceState: { proUnlocked: true } });
  expect(screen.queryByRole('button', { name: 'Unlock with Pro' })).toBeNull();
});
