import { screen } from '@testing-library/react-native';
import {
  buildReviewSession,
  buildRunningSession,
  parseTuesdayTime,
} from '../builders/clockedSessions';
import { buildBreak, buildShift, buildWorkplace } from '../builders/entities';
import { readEntities } from '../support/createTestContext';
import { enterTime, press, typeText } from '../support/renderApp';
import { DAY_SHIFT, renderAt, renderSessionForm } from './renderAt';

test('the planned break is offered when none was clocked', async () => {
  await renderSessionForm(buildReviewSession({ shiftId: 'shift' }), { Shift: [DAY_SHIFT] });

  await press('Add the planned 30 min break');

  expect(screen.getByLabelText('Paid, 7:30')).toBeOnTheScreen();
});

test('a paid break counts as paid time', async () => {
  await renderSessionForm(buildReviewSession({ breaks: [buildBreak()] }));

  await press('Break 1 is paid', 'switch');

  expect(screen.getByLabelText('Paid, 8:00')).toBeOnTheScreen();
});

test('a rate for the session changes the live estimate', async () => {
  await renderSessionForm(buildReviewSession());

  await press(/^Rate for this session/);
  await typeText('Rate for this session', '18,50');
  await press('Done');

  expect(screen.getByLabelText('Est. gross, $148.00')).toBeOnTheScreen();
});

test('without any rate, the session does not claim the usual one', async () => {
  await renderSessionForm(buildReviewSession(), { PayPolicy: [] });

  expect(screen.getByRole('button', { name: 'Rate for this session, Not set' })).toBeOnTheScreen();
});

test('the link to a shift can be removed', async () => {
  const context = await renderSessionForm(buildReviewSession({ shiftId: 'shift' }), {
    Shift: [DAY_SHIFT],
  });

  await press(/^Shift, /);
  await press('Unscheduled', 'radio');
  await press('Save');

  expect(await readEntities(context, 'Session')).toMatchObject([{ shiftId: null }]);
});

test('hours that end before their shift starts can be saved as extra', async () => {
  const lateShift = buildShift({
    id: 'shift',
    startAt: parseTuesdayTime('19:00'),
    endAt: parseTuesdayTime('23:00'),
  });
  const context = await renderSessionForm(buildReviewSession({ shiftId: 'shift' }), {
    Shift: [lateShift],
  });

  await press('Yes, keep the shift');
  await press('Save');

  expect(await readEntities(context, 'Session')).toMatchObject([{ shiftId: null }]);
});

test('a session moved to another workplace links to the shift there', async () => {
  const context = await renderSessionForm(buildReviewSession({ shiftId: 'shift' }), {
    Workplace: [buildWorkplace(), buildWorkplace({ id: 'cafe', name: 'Corner Café' })],
    Shift: [DAY_SHIFT, buildShift({ id: 'cafeShift', workplaceId: 'cafe' })],
  });

  await press(/^Workplace, /);
  await press('Corner Café', 'radio');
  await press('Save');

  expect(await readEntities(context, 'Session')).toMatchObject([{ shiftId: 'cafeShift' }]);
});

test('the explanation of the pay follows an edit', async () => {
  await renderSessionForm(buildReviewSession());

  await enterTime('End time', '16');

  expect(screen.getByLabelText('Base, 7:00 × $20.00, $140.00')).toBeOnTheScreen();
});

test('a manual session links to the shift that it overlaps', async () => {
  const context = await renderAt(
    '2027-01-20 09:00',
    { Shift: [DAY_SHIFT] },
    '/session/new?date=2027-01-19',
  );

  await press('Save');

  expect(await readEntities(context, 'Session')).toMatchObject([{ shiftId: 'shift' }]);
});

test.each([
  ['Discard', buildReviewSession()],
  ['Delete', buildReviewSession({ state: 'saved' })],
])('%s can be undone', async (button, session) => {
  const context = await renderSessionForm(session);
  await press(button);
  expect(await readEntities(context, 'Session')).toEqual([]);

  await press('Undo');

  expect(await readEntities(context, 'Session')).toEqual([session]);
});

test('an accidental Clock Out can be resumed', async () => {
  await renderAt('2027-01-19 10:00', { Session: [buildRunningSession()] });
  await press('Clock Out');

  await press('Resume this session');

  expect(await screen.findByText('On the clock')).toBeOnTheScreen();
});

test('a failed write shows an error and keeps what was typed', async () => {
  const context = await renderSessionForm(buildReviewSession());
  await typeText('Note', 'Stayed for handover');
  context.disk.isFull = true;

  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stayed for handover');
});

test('leaving an edited form asks first', async () => {
  await renderAt('2027-01-19 10:00', { Session: [buildRunningSession()] });
  await press('Clock Out');
  await enterTime('End time', '11');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
