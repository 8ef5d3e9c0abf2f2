import { screen } from '@testing-library/react-native';
import { readEntities } from '../support/createTestContext';
import { enterTime, openTab, press, renderApp, setNow } from '../support/renderApp';

async function clockFromNineToFive() {
  const context = await renderApp({ now: '2027-01-19 09:00' });
  await press('Clock In');
  await setNow(context, '2027-01-19 17:00');
  await press('Clock Out');
  return context;
}

test('acceptance 1: a fresh install shows the empty state and Clock In', async () => {
  await renderApp({ deviceState: { hasCompletedOnboarding: false } });

  await press('Not now');

  expect(await screen.findByText('No upcoming shifts — add one')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock In' })).toBeOnTheScreen();
});

test('acceptance 2: an unscheduled session with a 30 min break reports 8:00 worked and 7:30 paid', async () => {
  await clockFromNineToFive();
  await press('Add break');
  await enterTime('Break 1 start', '12:00');
  await enterTime('Break 1 end', '12:30');
  await press('Save');

  await openTab('Report');
  await press('Custom', 'radio');
  await press('Today', 'radio');

  expect(screen.getByLabelText('Worked, 8:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid, 7:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Scheduled, 0:00')).toBeOnTheScreen();
});

test('acceptance 3: a break that ends after the session blocks Save', async () => {
  const context = await clockFromNineToFive();
  await press('Add break');
  await enterTime('Break 1 end', '17:15');

  await press('Save');

  expect(
    screen.getByRole('alert', {
      name: 'The break must be inside the session, which runs 09:00 – 17:00.',
    }),
  ).toBeOnTheScreen();
  expect(await readEntities(context, 'Session')).toMatchObject([{ state: 'review' }]);
});
