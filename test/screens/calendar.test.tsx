import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { State } from 'react-native-gesture-handler';
import { openNodeSqlDriver } from '../../dev/node/nodeSqlDriver';
import { restoreEntities } from '../../src/commands/restoreEntities';
import { listDates } from '../../src/domain/time/localDate';
import type { SqlDriver } from '../../src/services/sqlDriver';
import {
  buildSession,
  buildShift,
  buildTemplate,
  buildWorkplace,
  parseInstant,
} from '../builders/entities';
import { readEntities } from '../support/createTestContext';
import { flushUpdates, renderApp, typeText } from '../support/renderApp';
import { getDay, pressLabel } from './calendarControls';
import { openPath } from './openPath';

const DAY_LABEL_PATTERN = /^\w+day, \w+ \d+, /;

function createPausableDriver() {
  const nodeDriver = openNodeSqlDriver();
  let resumption = Promise.resolve();
  const driver: SqlDriver = {
    ...nodeDriver,
    execute: (sql, params) => resumption.then(() => nodeDriver.execute(sql, params)),
  };
  function pauseStatements(): () => void {
    let resumeStatements: () => void;
    resumption = new Promise((resolve) => (resumeStatements = resolve));
    return () => resumeStatements();
  }
  return { driver, pauseStatements };
}

async function swipe(translationX: number) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('calendarPager'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await flushUpdates();
}

/** A day that renders gives its button a new props object, so the identity of `props` counts renders. */
async function countDayRenders(action: () => Promise<unknown>) {
  const listDays = () =>
    screen.getAllByLabelText(DAY_LABEL_PATTERN, { includeHiddenElements: true });
  const previousProps = new Map(listDays().map((day) => [day, day.props]));
  await action();
  const days = listDays();
  const keptDays = days.filter((day) => previousProps.has(day));
  return {
    mountCount: days.length - keptDays.length,
    keptCount: keptDays.length,
    rerenderCount: keptDays.filter((day) => day.props !== previousProps.get(day)).length,
  };
}

describe('the grid', () => {
  const shifts = listDates({ fromDate: '2027-01-01', toDate: '2027-02-28' }).map((date) =>
    buildShift({ date }),
  );

  test('a swipe mounts one month and re-renders no day of the other two', async () => {
    await openPath('/calendar', { Shift: shifts });

    const counts = await countDayRenders(() => swipe(-600));

    expect(screen.getByLabelText(/^February 2027/)).toBeOnTheScreen();
    expect(counts).toEqual({ mountCount: 35, keptCount: 63, rerenderCount: 0 });
  });

  test('a new session re-renders only its day', async () => {
    const context = await openPath('/calendar', { Shift: shifts });

    const counts = await countDayRenders(async () => {
      await restoreEntities(context, { Session: [buildSession()] });
      await act(() => context.lifecycle.enterForeground());
      await flushUpdates();
    });

    expect(counts).toEqual({ mountCount: 0, keptCount: 98, rerenderCount: 1 });
  });

  test('Today returns from a jump to another year', async () => {
    await openPath('/calendar');
    await pressLabel(/go to another month/);
    await pressLabel('Next year');
    await pressLabel('Jun 2028');
    expect(getDay(30, 'June')).toHaveAccessibleName('Friday, June 30, nothing planned');

    await pressLabel('Go to today');

    expect(getDay(19)).toHaveAccessibleName(/Today/);
  });

  test("a workplace filter limits the totals to that workplace's shifts", async () => {
    await openPath('/calendar', {
      Workplace: [buildWorkplace(), buildWorkplace({ id: 'cafe', name: 'Café' })],
      Shift: [
        buildShift(),
        buildShift({ date: '2027-01-20', workplaceId: 'cafe', unpaidBreakMin: 60 }),
      ],
    });

    await pressLabel(/^Filter/);
    await pressLabel('Café');

    expect(screen.getByText('7:00 scheduled')).toBeOnTheScreen();
  });

  test('a week without shifts offers to add some', async () => {
    await openPath('/calendar', { Shift: [buildShift({ date: '2027-01-04' })] });

    await pressLabel('Week');

    expect(screen.getByLabelText('Add shifts')).toBeOnTheScreen();
  });

  test('a week with only the end of a night shift offers to add shifts', async () => {
    const shift = buildShift({
      date: '2027-01-17',
      startAt: parseInstant('2027-01-17 22:00'),
      endAt: parseInstant('2027-01-18 06:00'),
    });
    await openPath('/calendar', { Shift: [shift] });

    await pressLabel('Week');

    expect(screen.getByLabelText('Add shifts')).toBeOnTheScreen();
  });

  test('Undo removes a copied week', async () => {
    const context = await openPath('/calendar', { Shift: [buildShift()] });
    await pressLabel('Week');
    await pressLabel('Copy week to the next');
    expect(getDay(26)).toHaveAccessibleName(/planned Riverside Hospital 09:00 – 17:00/);

    await pressLabel('Undo');

    expect(await readEntities(context, 'Shift')).toMatchObject([{ date: '2027-01-19' }]);
  });
});

describe('quick add', () => {
  test('20 shifts of 3 templates take at most 25 taps in a new app', async () => {
    const context = await renderApp({ path: '/calendar' });
    const listDayLabels = (fromDay: number, count: number) =>
      Array.from(
        { length: count },
        (_, index) => new RegExp(`^\\w+day, January ${fromDay + index}, `),
      );
    const taps = [
      ...['Add shifts', 'Use these templates', ...listDayLabels(1, 7)],
      ...['Evening', ...listDayLabels(8, 7)],
      ...['Night', ...listDayLabels(15, 6), 'Done'],
    ];

    for (const label of taps) await pressLabel(label);

    const shifts = await readEntities(context, 'Shift');
    expect(taps.length).toBeLessThanOrEqual(25);
    expect(shifts).toHaveLength(20);
    expect(new Set(shifts.map(({ templateId }) => templateId)).size).toBe(3);
  });

  test('taps that arrive before the first is stored all count, in order', async () => {
    const { driver, pauseStatements } = createPausableDriver();
    const context = await renderApp({
      path: '/calendar',
      driver,
      entities: { Template: [buildTemplate()] },
    });
    await pressLabel('Add shifts');
    const resumeStatements = pauseStatements();

    for (const dayOfMonth of [4, 5, 6, 5, 7]) await fireEvent.press(getDay(dayOfMonth));
    expect(getDay(4)).toHaveAccessibleName(/nothing planned/);
    resumeStatements();

    await screen.findByLabelText(/January 7, planned Day/);
    const shifts = await readEntities(context, 'Shift');
    expect(shifts.map(({ date }) => date)).toEqual(['2027-01-04', '2027-01-06', '2027-01-07']);
  });

  test('Undo reverses the taps from the last to the first', async () => {
    const template = buildTemplate();
    const shift = buildShift({ templateId: template.id, note: 'Swapped' });
    const context = await openPath('/calendar', { Template: [template], Shift: [shift] });
    await pressLabel('Add shifts');
    await pressLabel(/^Tuesday, January 19/);
    await pressLabel(/^Wednesday, January 20/);

    await pressLabel('Undo');
    expect(await readEntities(context, 'Shift')).toEqual([]);
    await pressLabel('Undo');
    expect(await readEntities(context, 'Shift')).toEqual([shift]);
  });

  test('a template created under a workplace filter is the one that a tap adds', async () => {
    const context = await openPath('/calendar', {
      Workplace: [buildWorkplace(), buildWorkplace({ id: 'cafe', name: 'Café' })],
      Template: [buildTemplate({ workplaceId: 'cafe' })],
    });
    for (const label of [/^Filter/, 'Café', 'Add shifts', 'New template']) await pressLabel(label);
    await typeText('Name', 'Brunch');
    await pressLabel('Save');

    await pressLabel(/^Saturday, January 23/);

    expect(getDay(23)).toHaveAccessibleName(/planned Brunch/);
    expect(await readEntities(context, 'Shift')).toMatchObject([{ workplaceId: 'cafe' }]);
  });

  test('quick add continues after the user makes a first template', async () => {
    await renderApp({ path: '/calendar' });
    for (const label of ['Add shifts', 'Make my own']) await pressLabel(label);
    await typeText('Name', 'Close');
    await pressLabel('Save');

    await pressLabel(/^Saturday, January 23/);

    expect(getDay(23)).toHaveAccessibleName(/planned Close/);
  });

  test('the tab bar is hidden until Done', async () => {
    await openPath('/calendar', { Template: [buildTemplate()] });

    await pressLabel('Add shifts');
    expect(screen.queryByLabelText('Report')).toBeNull();
    await pressLabel('Done');
    expect(screen.getByLabelText('Report')).toBeOnTheScreen();
  });
});
