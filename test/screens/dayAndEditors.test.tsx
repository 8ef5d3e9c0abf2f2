import { screen } from '@testing-library/react-native';
import {
  buildLeave,
  buildSession,
  buildShift,
  buildTemplate,
  buildWorkplace,
  parseInstant,
} from '../builders/entities';
import { readEntities } from '../support/createTestContext';
import { pickDate } from '../support/pickDate';
import { enterTime, flushUpdates, press, typeText } from '../support/renderApp';
import { getDay, pressLabel } from './calendarControls';
import { openPath } from './openPath';

describe('the Day sheet', () => {
  test('a link opens the day', async () => {
    await openPath('/calendar?date=2027-03-10', { Template: [buildTemplate()] });
    await flushUpdates();

    expect(screen.getByLabelText(/^Wed(nesday)?, Mar(ch)? 10$/)).toBeOnTheScreen();
  });

  test('a template adds its shift to the open day', async () => {
    await openPath('/calendar?date=2027-03-10', { Template: [buildTemplate()] });
    await flushUpdates();

    await pressLabel('Day');

    expect(screen.getByLabelText(/^Planned, 07:00 – 15:00, Day/)).toBeOnTheScreen();
  });

  test('leave added from a day replaces its shift in the grid', async () => {
    await openPath('/calendar', { Shift: [buildShift({ date: '2027-01-21' })] });
    await pressLabel(/^Thursday, January 21/);
    await pressLabel('Add leave');

    await pressLabel('Sick');
    await pressLabel('Save leave');

    expect(getDay(21)).toHaveAccessibleName('Thursday, January 21, Sick leave');
  });

  test('leave starts at the workplace of the day’s shift', async () => {
    const context = await openPath('/calendar', {
      Workplace: [buildWorkplace(), buildWorkplace({ id: 'cafe', name: 'Café' })],
      Shift: [buildShift({ date: '2027-01-23', workplaceId: 'cafe' })],
      Session: [buildSession()],
    });

    for (const label of [/^Saturday, January 23/, 'Add leave', 'Save leave'])
      await pressLabel(label);

    expect(await readEntities(context, 'Leave')).toMatchObject([{ workplaceId: 'cafe' }]);
  });

  test('a missed shift is recorded as planned with one tap', async () => {
    await openPath('/calendar', { Shift: [buildShift({ date: '2027-01-18' })] });
    await pressLabel(/^Monday, January 18/);

    await pressLabel(/^Worked as planned/);

    expect(screen.getByLabelText(/^Worked, 09:00 – 17:00/)).toBeOnTheScreen();
  });

  test('hours added to a day are linked to its missed shift', async () => {
    const shift = buildShift({ date: '2027-01-18' });
    const context = await openPath('/calendar', { Shift: [shift] });

    for (const label of [/^Monday, January 18/, 'Add hours', 'Save']) await pressLabel(label);

    expect(await readEntities(context, 'Session')).toMatchObject([{ shiftId: shift.id }]);
  });

  test('a session that starts after its shift’s day names its own date', async () => {
    const shift = buildShift({ date: '2027-01-17' });
    const session = buildSession({
      shiftId: shift.id,
      startAt: parseInstant('2027-01-18 06:00'),
      endAt: parseInstant('2027-01-18 07:00'),
    });
    await openPath('/calendar', { Shift: [shift], Session: [session] });

    await pressLabel(/^Sunday, January 17/);

    expect(screen.getByText('From Mon, Jan 18 at 06:00')).toBeOnTheScreen();
  });

  test('Undo restores a deleted shift', async () => {
    const shift = buildShift();
    const context = await openPath('/calendar', { Shift: [shift] });
    await pressLabel(/^Tuesday, January 19/);
    await pressLabel(/^Planned, /);
    await pressLabel('Delete shift');
    expect(getDay(19)).toHaveAccessibleName(/nothing planned/);

    await pressLabel('Undo');

    expect(await readEntities(context, 'Shift')).toEqual([shift]);
  });
});

describe('the Shift Editor', () => {
  test.each([
    ['America/Toronto', '2027-01-15T14:00Z'],
    ['Pacific/Auckland', '2027-01-14T20:00Z'],
  ])('a shift picked for 15 January in %s is on the 15th', async (timezone, expectedStart) => {
    const context = await openPath('/shift/new', {}, timezone);

    await pickDate('Date', '2027-01-15');
    await press('Save shift');

    expect(await readEntities(context, 'Shift')).toMatchObject([
      { date: '2027-01-15', startAt: Date.parse(expectedStart), timezone },
    ]);
  });

  test('a clash names the other shift', async () => {
    await openPath('/shift/new', {
      Shift: [
        buildShift({
          startAt: parseInstant('2027-01-19 17:00'),
          endAt: parseInstant('2027-01-19 20:00'),
        }),
      ],
    });
    expect(screen.queryByText('Clashes with another shift')).toBeNull();

    await enterTime('End time', '18');

    expect(screen.getByText(/Riverside Hospital · Tue, Jan 19 · 17:00 – 20:00/)).toBeOnTheScreen();
  });

  test('converting opens the session form with the edited times and the planned break', async () => {
    const shift = buildShift({ date: '2027-01-18', unpaidBreakMin: 30 });
    const context = await openPath(`/shift/${shift.id}`, { Shift: [shift] });
    await enterTime('End time', '18');

    await press('Record as worked');
    await press('Save');

    expect(await readEntities(context, 'Session')).toMatchObject([
      {
        shiftId: shift.id,
        endAt: parseInstant('2027-01-18 18:00'),
        breaks: [{ startAt: parseInstant('2027-01-18 13:15'), paid: false }],
      },
    ]);
  });

  test('a first calendar that is created from a shift is selected for it', async () => {
    await openPath('/shift/new');
    await press(/^Calendar, None/);
    await typeText('Name', 'On call');

    await press('Save');

    expect(screen.getByLabelText(/^Calendar, On call/)).toBeOnTheScreen();
  });

  test('a shift that has not started can be marked as cancelled', async () => {
    const shift = buildShift({ date: '2027-01-22' });
    const context = await openPath(`/shift/${shift.id}`, { Shift: [shift] });

    await press('Mark as cancelled');

    expect(await readEntities(context, 'Shift')).toMatchObject([{ isSkipped: true }]);
  });

  test('a skipped shift can be put back', async () => {
    const shift = buildShift({ date: '2027-01-18', isSkipped: true });
    const context = await openPath(`/shift/${shift.id}`, { Shift: [shift] });

    await press('Put back as planned');

    expect(await readEntities(context, 'Shift')).toMatchObject([{ isSkipped: false }]);
  });
});

test('paid leave over a worked shift warns that both are paid', async () => {
  const shift = buildShift();
  await openPath('/leave/new', { Shift: [shift], Session: [buildSession({ shiftId: shift.id })] });

  expect(await screen.findByText('A day of this leave has hours recorded')).toBeOnTheScreen();
});

test('Undo restores every day of a deleted leave', async () => {
  const leaves = ['2027-01-20', '2027-01-21'].map((date) => buildLeave({ id: date, date }));
  const context = await openPath('/leave/2027-01-21', { Leave: leaves });
  await press('Delete leave');
  await press(/^Delete all 2 days/);
  expect(await readEntities(context, 'Leave')).toEqual([]);

  await press('Undo');

  expect(await readEntities(context, 'Leave')).toEqual(leaves);
});
