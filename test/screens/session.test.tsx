import { screen } from '@testing-library/react-native';
import type { EntitySet } from '../../src/domain/records/recordTypes';
import type { Session } from '../../src/domain/records/session';
import {
  buildReviewSession,
  buildRunningSession,
  parseTuesdayTime,
} from '../builders/clockedSessions';
import {
  buildBreak,
  buildSession,
  buildShift,
  buildWorkplace,
  parseInstant,
} from '../builders/entities';
import { readEntities } from '../support/createTestContext';
import { enterTime, press, renderApp, typeText } from '../support/renderApp';
import { DAY_SHIFT, renderAt } from './renderAt';

function renderForm(session: Session, entities: EntitySet = {}) {
  return renderAt(
    '2027-01-19 17:00',
    { ...entities, Session: [session, ...(entities.Session ?? [])] },
    '/session/session',
  );
}

test('a corrected time shows the original punch, and moves nothing else', async () => {
  const session = buildReviewSession({
    endAt: parseTuesdayTime('17:00') + 42_000,
    breaks: [buildBreak()],
  });
  const context = await renderForm(session);

  await enterTime('Start time', '830');
  expect(screen.getByText('Clocked in at 09:00')).toBeOnTheScreen();
  await press('Save');

  expect(await readEntities(context, 'Session')).toEqual([
    { ...session, state: 'saved', startAt: parseTuesdayTime('08:30') },
  ]);
});

test('a night session takes a break after midnight', async () => {
  const context = await renderAt('2027-01-20 09:00', {}, '/session/new?date=2027-01-19');
  await enterTime('Start time', '22');
  await enterTime('End time', '6');
  await press(/^End on Wed/);
  await press('Add break');
  await enterTime('Break 1 start', '2345');
  await enterTime('Break 1 end', '0:15');

  await press('Save');

  expect(await readEntities(context, 'Session')).toMatchObject([
    { breaks: [{ startAt: parseTuesdayTime('23:45'), endAt: parseInstant('2027-01-20 00:15') }] },
  ]);
});

test('the planned break is offered when none was clocked', async () => {
  await renderForm(buildReviewSession({ shiftId: 'shift' }), { Shift: [DAY_SHIFT] });

  await press('Add the planned 30 min break');

  expect(screen.getByLabelText('Paid, 7:30')).toBeOnTheScreen();
});

test('a paid break counts as paid time', async () => {
  await renderForm(buildReviewSession({ breaks: [buildBreak()] }));

  await press('Break 1 is paid', 'switch');

  expect(screen.getByLabelText('Paid, 8:00')).toBeOnTheScreen();
});

test('a rate for the session changes the live estimate', async () => {
  await renderForm(buildReviewSession());

  await press(/^Rate for this session/);
  await typeText('Rate for this session', '18,50');
  await press('Done');

  expect(screen.getByLabelText('Est. gross, $148.00')).toBeOnTheScreen();
});

test('the link to a shift can be removed', async () => {
  const context = await renderForm(buildReviewSession({ shiftId: 'shift' }), {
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
  const context = await renderForm(buildReviewSession({ shiftId: 'shift' }), {
    Shift: [lateShift],
  });

  await press('Yes, keep the shift');
  await press('Save');

  expect(await readEntities(context, 'Session')).toMatchObject([{ shiftId: null }]);
});

test('a session moved to another workplace links to the shift there', async () => {
  const context = await renderForm(buildReviewSession({ shiftId: 'shift' }), {
    Workplace: [buildWorkplace(), buildWorkplace({ id: 'cafe', name: 'Corner Café' })],
    Shift: [DAY_SHIFT, buildShift({ id: 'cafeShift', workplaceId: 'cafe' })],
  });

  await press(/^Workplace, /);
  await press('Corner Café', 'radio');
  await press('Save');

  expect(await readEntities(context, 'Session')).toMatchObject([{ shiftId: 'cafeShift' }]);
});

test('a session across a clock change says why its length differs', async () => {
  const timezone = 'America/New_York';
  const session = buildReviewSession({
    startAt: parseInstant('2026-10-31 22:00', timezone),
    endAt: parseInstant('2026-11-01 06:00', timezone),
    timezone,
  });
  await renderApp({ timezone, path: '/session/session', entities: { Session: [session] } });

  expect(screen.getByText('The clocks went back 1 h. The extra time counts.')).toBeOnTheScreen();
});

test('the explanation of the pay follows an edit', async () => {
  await renderForm(buildReviewSession());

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

test('an overlap error names the other session', async () => {
  const other = buildSession({
    startAt: parseTuesdayTime('16:00'),
    endAt: parseTuesdayTime('20:00'),
  });
  await renderForm(buildReviewSession(), { Session: [other] });

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Overlaps your Riverside Hospital session on .*19.*, 16:00 – 20:00/,
  );
});

test('one tap ends an overlap', async () => {
  const other = buildSession({
    startAt: parseTuesdayTime('16:00'),
    endAt: parseTuesdayTime('20:00'),
  });
  await renderForm(buildReviewSession(), { Session: [other] });

  await press('End at 16:00');

  expect(screen.getByLabelText('Worked, 7:00')).toBeOnTheScreen();
});

test('a split that overlaps another session names it', async () => {
  const session = buildReviewSession({ endAt: parseInstant('2027-01-20 11:00') });
  const other = buildSession({
    startAt: parseInstant('2027-01-20 07:00'),
    endAt: parseInstant('2027-01-20 15:00'),
  });
  await renderForm(session, { Session: [other] });

  await press('Split into 2 sessions and save');

  expect(
    screen.getByText(/^Overlaps your Riverside Hospital session on Wed, Jan 20/),
  ).toBeOnTheScreen();
});

test('an overlap with another workplace warns', async () => {
  await renderForm(buildReviewSession(), { Session: [buildSession({ workplaceId: 'cafe' })] });

  expect(screen.getByText('Two jobs at once?')).toBeOnTheScreen();
});

test.each([
  ['End at 17:00, as planned', ['Save'], ['2027-01-19 17:00']],
  ['Split into 2 sessions and save', [], ['2027-01-20 09:00', '2027-01-20 11:00']],
])('a session of over 24 hours offers "%s"', async (quickFix, nextButtons, expectedEnds) => {
  const session = buildReviewSession({
    shiftId: 'shift',
    endAt: parseInstant('2027-01-20 11:00'),
  });
  const context = await renderForm(session, { Shift: [DAY_SHIFT] });

  for (const button of [quickFix, ...nextButtons]) await press(button);

  expect(await readEntities(context, 'Session')).toMatchObject(
    expectedEnds.map((end) => ({ state: 'saved', endAt: parseInstant(end) })),
  );
});

test.each([
  ['Discard', buildReviewSession()],
  ['Delete', buildReviewSession({ state: 'saved' })],
])('%s can be undone', async (button, session) => {
  const context = await renderForm(session);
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
  const context = await renderForm(buildReviewSession());
  await typeText('Note', 'Covered for Sam');
  context.disk.isFull = true;

  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Covered for Sam');
});

test('leaving an edited form asks first', async () => {
  await renderAt('2027-01-19 10:00', { Session: [buildRunningSession()] });
  await press('Clock Out');
  await enterTime('End time', '11');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
