import { act, screen, within } from '@testing-library/react-native';
import { getDeviceState } from '../../src/queries/getDeviceState';
import {
  buildSession,
  buildShift,
  buildWorkplace,
  WORKPLACE_ID,
  parseInstant,
} from '../builders/entities';
import { buildSessionAt } from '../builders/pay';
import { createTestContext } from '../support/createTestContext';
import { layOutChart } from '../support/layOutChart';
import { flushUpdates, launchApp, press, renderApp } from '../support/renderApp';

const PRO = { proUnlocked: true };
const ROSTER = { Workplace: [buildWorkplace()], Shift: [buildShift({ note: 'Bring lunch' })] };

describe('Upgrade', () => {
  test('a link to Share opens Upgrade, and a purchase continues with its range', async () => {
    await renderApp({ path: '/share?fromDate=2027-01-18&toDate=2027-01-24', entities: ROSTER });
    await press(/^Buy Pro/);
    expect(await screen.findByRole('button', { name: 'To, Jan 24, 2027' })).toBeOnTheScreen();
  });

  test('a purchase completes the action that opened Upgrade', async () => {
    const context = await renderApp({ path: '/settings' });
    await press(/sync/i, 'switch');
    await press(/^Buy Pro/);
    await flushUpdates();
    expect((await getDeviceState(context)).syncEnabled).toBe(true);
  });

  test('closing Upgrade drops the action that opened it', async () => {
    const context = await renderApp({ path: '/settings' });
    await press(/sync/i, 'switch');
    await press('Close');
    await press(/^Get Pro/);
    await press(/^Buy Pro/);
    await press('Done');
    expect((await getDeviceState(context)).syncEnabled).toBe(false);
  });

  test('a next parameter outside the app is ignored', async () => {
    await renderApp({ path: '/upgrade?next=//example.invalid' });
    await press(/^Buy Pro/);
    expect(screen.getByText('Pro is yours')).toBeOnTheScreen();
  });

  test('a purchase offline says that the store is unavailable', async () => {
    const context = await renderApp({ path: '/upgrade' });
    context.network.isOnline = false;
    await press(/^Buy Pro/);
    expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
  });

  test('a price that failed to load can be retried', async () => {
    const context = await createTestContext();
    context.network.isOnline = false;
    await launchApp(context, '/upgrade');
    context.network.isOnline = true;
    await press('Try again');
    expect(screen.getByRole('button', { name: 'Buy Pro · $9.99' })).toBeOnTheScreen();
  });

  test('a retry after the 30 s timeout unlocks Pro with one payment', async () => {
    const { entitlements } = await renderApp({ path: '/upgrade' });
    entitlements.serverTimeoutMs = 30_000;
    await press(/^Buy Pro/);
    expect(screen.getByRole('button', { name: /^Buying Pro/, busy: true })).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    entitlements.serverTimeoutMs = null;
    await press('Try again');

    expect(screen.getByText('Pro is yours')).toBeOnTheScreen();
    expect(entitlements.store.paymentCount).toBe(1);
  });

  test('a pending purchase unlocks Pro when the store approves it', async () => {
    const { entitlements } = await renderApp({ path: '/upgrade' });
    entitlements.store.paymentOutcome = 'pending';
    await press(/^Buy Pro/);
    expect(screen.getByText('Waiting for your payment')).toBeOnTheScreen();

    await act(() => entitlements.store.completePayment());
    await flushUpdates();

    expect(screen.getByText('Pro is yours')).toBeOnTheScreen();
    expect(screen.queryByText('Waiting for your payment')).not.toBeOnTheScreen();
  });

  test('checking a pending purchase again starts no second payment', async () => {
    const { entitlements } = await renderApp({ path: '/upgrade' });
    entitlements.store.paymentOutcome = 'pending';
    await press(/^Buy Pro/);
    entitlements.store.paymentOutcome = 'purchased';

    await press('Check again');

    expect(screen.getByText('Waiting for your payment')).toBeOnTheScreen();
    expect(entitlements.store.paymentCount).toBe(0);
  });

  test('Restore without a purchase says so', async () => {
    await renderApp({ path: '/upgrade' });
    await press('Restore purchase');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('Insights', () => {
  test('touching a week shows its dates', async () => {
    const startAt = parseInstant('2027-01-12 09:00');
    const endAt = parseInstant('2027-01-12 14:30');
    await renderApp({
      path: '/insights',
      deviceState: PRO,
      entities: { Workplace: [buildWorkplace()], Session: [buildSession({ startAt, endAt })] },
    });
    const chart = await layOutChart(/paid hours/, 330);

    const selector = within(chart).getByTestId('weekSelector');
    await act(() => selector.props.onResponderGrant({ nativeEvent: { locationX: 260 } }));

    expect(screen.getByText('Jan 11 – 17')).toBeOnTheScreen();
  });

  test('an earlier range with one week of work is not called the first week', async () => {
    await renderApp({
      path: '/insights',
      deviceState: PRO,
      entities: {
        Workplace: [buildWorkplace()],
        Session: [buildSessionAt('2026-10-28 09:00-17:00')],
      },
    });

    await press('Earlier');

    expect(screen.getByText('Hours per week')).toBeOnTheScreen();
    expect(screen.queryByText('One week so far')).toBeNull();
  });

  test('without saved hours it says what to do', async () => {
    await renderApp({ path: '/insights', deviceState: PRO });
    expect(screen.getByRole('button', { name: 'Add hours' })).toBeOnTheScreen();
  });
});

describe('Share', () => {
  test.each([
    ['Picture', 'Share picture', 'shifts-2027-01-01-to-2027-01-31.png'],
    ['Calendar file', 'Share calendar file', 'shifts-2027-01-01-to-2027-01-31.ics'],
  ])('the format %s shares this month by default', async (format, button, expectedName) => {
    const { files } = await renderApp({ path: '/share', deviceState: PRO, entities: ROSTER });
    await press(format, 'radio');
    await press(button);
    expect(files.sharedFiles.map(({ name }) => name)).toEqual([expectedName]);
  });

  test('the picture has a note only once notes are included', async () => {
    await renderApp({ path: '/share', deviceState: PRO, entities: ROSTER });
    expect(screen.queryByText(/Bring lunch/)).not.toBeOnTheScreen();
    await press('Include notes', 'switch');
    expect(screen.getByText(/Bring lunch/)).toBeOnTheScreen();
  });

  test('it starts with the filter that the Calendar passes', async () => {
    await renderApp({
      path: `/share?filterId=${WORKPLACE_ID}`,
      entities: ROSTER,
      deviceState: PRO,
    });
    expect(screen.getByRole('button', { name: 'Shifts, Riverside Hospital' })).toBeOnTheScreen();
  });

  test('a picture of 43 days is refused with the limit', async () => {
    const path = '/share?fromDate=2027-01-01&toDate=2027-02-12';
    await renderApp({ path, deviceState: PRO, entities: ROSTER });
    expect(screen.getByRole('alert')).toHaveTextContent(/up to 6 weeks/);
    expect(screen.getByRole('button', { name: 'Share picture' })).toBeDisabled();
  });
});
