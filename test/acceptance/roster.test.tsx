import { screen } from '@testing-library/react-native';
import { getWeekday } from '../../src/domain/time/localDate';
import { parseInstant } from '../builders/entities';
import { readEntities } from '../support/createTestContext';
import { enterTime, launchApp, press, renderApp, setNow, typeText } from '../support/renderApp';
import { readShifts } from '../support/roster';

async function createTemplate(name: string, startTime: string, endTime: string) {
  await press('New template');
  await typeText('Name', name);
  await enterTime('Start time', startTime);
  await enterTime('End time', endTime);
  await press('Save');
}

test('acceptance 4: a weekly rotation previews its overnight shift and generates 2 Day and 2 Night shifts a week', async () => {
  const context = await renderApp({ now: '2027-01-18 06:00', path: '/settings' });
  await press(/^Templates/);
  await createTemplate('Day', '07', '15');
  await createTemplate('Night', '22', '06');
  await press('Back');
  await press(/^Rotations/);
  await press('New rotation');

  await press(/^Day 1, Off/);
  await press('Day 2, Off');
  await press('Night', 'radio');
  await press('Day 3, Off');
  await press('Day 4, Off');

  expect(screen.getByRole('button', { name: 'Starts, Mon, Jan 18' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Wed, Jan 20, Night, 22:00 – 06:00\s\+1$/)).toBeOnTheScreen();
  expect(screen.getByText('Night on Wed, Jan 20 ends Thu 06:00')).toBeOnTheScreen();

  await press('Generate 210 shifts');

  const templates = await readEntities(context, 'Template');
  const weekdaysAndNames = (await readShifts(context)).map(
    ({ date, templateId }) =>
      `${getWeekday(date)} ${templates.find(({ id }) => id === templateId)?.name}`,
  );
  const week = ['1 Day', '2 Day', '3 Night', '4 Night'];
  expect(weekdaysAndNames).toEqual([...Array(52).fill(week).flat(), '1 Day', '2 Day']);
});

/** At 09:00, saves a shift that starts at 09:20 with a 15-minute reminder. */
async function saveShiftWithReminder() {
  const context = await renderApp({ now: '2027-01-19 09:00', path: '/shift/new?date=2027-01-19' });
  await enterTime('Start time', '9:20');
  await press(/^Reminder/);
  await press('15 min before', 'radio');
  await press('Save shift');
  return context;
}

test('acceptance 7: a 15-minute reminder of a shift in 20 minutes arrives 5 minutes later', async () => {
  const context = await saveShiftWithReminder();

  await setNow(context, '2027-01-19 09:04');
  expect(context.notifications.listDelivered()).toEqual([]);

  await setNow(context, '2027-01-19 09:05');
  expect(context.notifications.listDelivered()).toMatchObject([
    { fireAt: parseInstant('2027-01-19 09:05'), title: 'My workplace starts in 15 min' },
  ]);
});

test('acceptance 7: no reminder arrives after the shift is deleted', async () => {
  const context = await saveShiftWithReminder();
  const [shift] = await readShifts(context);
  expect(context.notifications.listPending()).toHaveLength(1);

  await screen.unmount();
  await launchApp(context, `/shift/${shift?.id}`);
  await press('Delete shift');
  await setNow(context, '2027-01-19 09:30');

  expect(context.notifications.listDelivered()).toEqual([]);
});
