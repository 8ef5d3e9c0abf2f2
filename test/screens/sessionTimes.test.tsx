import { screen } from '@testing-library/react-native';
import { buildReviewSession, parseTuesdayTime } from '../builders/clockedSessions';
import { buildBreak, buildSession, parseInstant } from '../builders/entities';
import { parseTimes } from '../builders/pay';
import { readEntities } from '../support/createTestContext';
import { pickDate } from '../support/pickDate';
import { enterTime, press, renderApp } from '../support/renderApp';
import { DAY_SHIFT, renderAt, renderSessionForm } from './renderAt';

test('a corrected time shows the original punch, and moves nothing else', async () => {
  const session = buildReviewSession({
    endAt: parseTuesdayTime('17:00') + 42_000,
    breaks: [buildBreak()],
  });
  const context = await renderSessionForm(session);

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

describe('another start date', () => {
  test('moves the whole of a new session', async () => {
    const context = await renderAt('2027-01-20 09:00', {}, '/session/new');

    await pickDate('Start date', '2027-01-15');
    await press('Save');

    expect(await readEntities(context, 'Session')).toMatchObject([
      parseTimes('2027-01-15 09:00-17:00'),
    ]);
  });

  test('corrects only the start of a new session that ends before it starts', async () => {
    await renderAt('2027-01-20 09:00', {}, '/session/new');
    await enterTime('End time', '6');

    await pickDate('Start date', '2027-01-19');

    expect(screen.getByLabelText('Worked, 21:00')).toBeOnTheScreen();
  });

  test('leaves the end of a stored session', async () => {
    await renderSessionForm(buildReviewSession());

    await pickDate('Start date', '2027-01-15');

    expect(screen.getByRole('button', { name: 'End date, Tue, Jan 19' })).toBeOnTheScreen();
  });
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

test('an overlap error names the other session', async () => {
  const other = buildSession({
    startAt: parseTuesdayTime('16:00'),
    endAt: parseTuesdayTime('20:00'),
  });
  await renderSessionForm(buildReviewSession(), { Session: [other] });

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Overlaps your Riverside Hospital session on .*19.*, 16:00 – 20:00/,
  );
});

test('one tap ends an overlap', async () => {
  const other = buildSession({
    startAt: parseTuesdayTime('16:00'),
    endAt: parseTuesdayTime('20:00'),
  });
  await renderSessionForm(buildReviewSession(), { Session: [other] });

  await press('End at 16:00');

  expect(screen.getByLabelText('Worked, 7:00')).toBeOnTheScreen();
});

test('a split that overlaps another session names it', async () => {
  const session = buildReviewSession({ endAt: parseInstant('2027-01-20 11:00') });
  const other = buildSession({
    startAt: parseInstant('2027-01-20 07:00'),
    endAt: parseInstant('2027-01-20 15:00'),
  });
  await renderSessionForm(session, { Session: [other] });

  await press('Split into 2 sessions and save');

  expect(
    screen.getByText(/^Overlaps your Riverside Hospital session on Wed, Jan 20/),
  ).toBeOnTheScreen();
});

test('an overlap with another workplace warns', async () => {
  await renderSessionForm(buildReviewSession(), {
    Session: [buildSession({ workplaceId: 'cafe' })],
  });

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
  const context = await renderSessionForm(session, { Shift: [DAY_SHIFT] });

  for (const button of [quickFix, ...nextButtons]) await press(button);

  expect(await readEntities(context, 'Session')).toMatchObject(
    expectedEnds.map((end) => ({ state: 'saved', endAt: parseInstant(end) })),
  );
});
