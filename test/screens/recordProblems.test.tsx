import { screen } from '@testing-library/react-native';
import { buildSession, buildShift } from '../builders/entities';
import { readEntities } from '../support/createTestContext';
import { press, setNow } from '../support/renderApp';
import { DAY_SHIFT, renderAt } from './renderAt';

describe('missed punches', () => {
  const twoShifts = { Shift: [DAY_SHIFT, buildShift({ date: '2027-01-18' })] };

  test('a shift is flagged from its end on', async () => {
    const context = await renderAt('2027-01-19 16:59', { Shift: [DAY_SHIFT] });
    expect(screen.queryByText('A shift has no hours')).toBeNull();

    await setNow(context, '2027-01-19 17:00');

    expect(screen.getByText('A shift has no hours')).toBeOnTheScreen();
  });

  test('one tap saves them all as planned', async () => {
    await renderAt('2027-01-20 09:00', twoShifts);

    await press('All 2 worked as planned');

    expect(
      screen.getByRole('button', { name: /^This week. 15:30 paid of 15:30/ }),
    ).toBeOnTheScreen();
  });

  test('their screen totals the scheduled hours', async () => {
    const path = '/missed-shifts?fromDate=2027-01-18&toDate=2027-01-20';
    await renderAt('2027-01-20 09:00', twoShifts, path);

    expect(screen.getByText('15:30')).toBeOnTheScreen();
  });

  test('Undo removes the sessions of "Worked as planned"', async () => {
    const context = await renderAt('2027-01-20 09:00', { Shift: [DAY_SHIFT] });
    await press(/^Worked as planned/);

    await press('Undo');

    expect(await readEntities(context, 'Session')).toEqual([]);
  });

  test('a double tap on "Didn’t work" skips one shift', async () => {
    const context = await renderAt('2027-01-20 09:00', twoShifts);

    await press(/^Didn’t work, Tue/);
    await press(/^Didn’t work, Mon/);

    expect(await readEntities(context, 'Shift')).toMatchObject([
      { isSkipped: true },
      { isSkipped: false },
    ]);
  });
});

test('overlapping saved sessions are flagged', async () => {
  await renderAt('2027-01-20 12:00', { Session: [buildSession(), buildSession()] });

  expect(screen.getByText('Two saved sessions overlap')).toBeOnTheScreen();
});
