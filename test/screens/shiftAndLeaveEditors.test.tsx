import { fireEvent, screen } from '@testing-library/react-native';
import { buildLeave, buildSession, buildShift, parseInstant } from '../builders/entities';
import { readEntities } from '../support/createTestContext';
import { enterTime, flushUpdates, press } from '../support/renderApp';
import { openPath } from './openPath';

/** The date picker draws its days only after a layout event, which Jest does not send. */
async function pickJanuaryDate(dayOfMonth: number) {
  const layout = { x: 0, y: 0, width: 360, height: 400 };
  for (const view of screen.getByLabelText('Date').queryAll(({ props }) => props.onLayout)) {
    await fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
  await fireEvent.press(screen.getByTestId(`react-native-paper-dates-day-2027-0-${dayOfMonth}`));
  await flushUpdates();
}

describe('the Shift Editor', () => {
  test.each([
    ['America/Toronto', '2027-01-15T14:00Z'],
    ['Pacific/Auckland', '2027-01-14T20:00Z'],
  ])('a shift picked for 15 January in %s is on the 15th', async (timezone, expectedStart) => {
    const context = await openPath('/shift/new', {}, timezone);

    await press(/^Date, /);
    await pickJanuaryDate(15);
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

  expect(await screen.findByText('A shift in this leave has hours recorded')).toBeOnTheScreen();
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
