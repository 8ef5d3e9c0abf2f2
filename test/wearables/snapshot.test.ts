import { clockIn } from '../../src/commands/clockIn';
import { deleteAllData } from '../../src/commands/deleteAllData';
import { startBreak } from '../../src/commands/startBreak';
import { updateDeviceState } from '../../src/commands/updateDeviceState';
import { addDays } from '../../src/domain/time/localDate';
import { findCurrentCard } from '../../src/domain/wearables/snapshot';
import { getSnapshot } from '../../src/queries/getSnapshot';
import { publishSnapshotTask } from '../../src/tasks/publishSnapshot';
import { startTasks } from '../../src/tasks/startTasks';
import {
  buildLeave,
  buildPayPolicy,
  buildSession,
  buildShift,
  buildWorkplace,
  parseInstant,
} from '../builders/entities';
import { createTestContext, type TestContextOptions } from '../support/createTestContext';
import type { TestContext } from './deliverCommands';

function createContext({ entities, ...options }: TestContextOptions = {}) {
  return createTestContext({
    now: '2027-01-19 06:00',
    deviceState: { proUnlocked: true },
    entities: { Workplace: [buildWorkplace()], PayPolicy: [buildPayPolicy()], ...entities },
    ...options,
  });
}

async function createSnapshot(options?: TestContextOptions) {
  return getSnapshot(await createContext(options));
}

function buildDailyShifts(shiftCount: number) {
  return Array.from({ length: shiftCount }, (_, index) =>
    buildShift({ date: addDays('2027-01-21', index * 3) }),
  );
}

describe('the next shift', () => {
  test.each([
    ['2027-01-19 06:00', { dayText: 'Thu, Jan 21' }],
    ['2027-01-20 00:00', { dayText: 'Tomorrow' }],
    ['2027-01-21 00:00', { dayText: 'Today' }],
    ['2027-01-21 09:00', { dayText: 'Shift now' }],
    ['2027-01-21 17:00', { dayText: 'Sun, Jan 24' }],
    ['2027-01-24 17:00', { kind: 'empty' }],
  ])('at %s is %j, without a new snapshot', async (dateTime, expectedCard) => {
    const { nextShift } = await createSnapshot({ entities: { Shift: buildDailyShifts(2) } });
    expect(findCurrentCard(nextShift, parseInstant(dateTime))).toMatchObject(expectedCard);
  });

  test('becomes Today at midnight in the device’s zone', async () => {
    const timezone = 'Asia/Kolkata';
    const { nextShift } = await createSnapshot({
      timezone,
      entities: { Shift: buildDailyShifts(1) },
    });
    expect(nextShift.find(({ card }) => card.dayText === 'Today')).toMatchObject({
      fromAt: parseInstant('2027-01-20 18:30'),
      card: { startText: '14:30' },
    });
  });

  test('expires instead of being empty when more shifts follow than the snapshot holds', async () => {
    const { nextShift } = await createSnapshot({ entities: { Shift: buildDailyShifts(15) } });
    expect(nextShift.at(-1)).toMatchObject({
      fromAt: parseInstant('2027-03-01 17:00'),
      card: { kind: 'expired' },
    });
  });

  test('skips a shift that leave replaces', async () => {
    const { nextShift } = await createSnapshot({
      entities: { Shift: [buildShift()], Leave: [buildLeave()] },
    });
    expect(nextShift.map(({ card }) => card.kind)).toEqual(['empty']);
  });
});

test('on a break, the timer counts the break', async () => {
  const context = await createContext({ now: '2027-01-19 11:42' });
  await clockIn(context, parseInstant('2027-01-19 07:00'));
  await startBreak(context, parseInstant('2027-01-19 11:30'));
  expect((await getSnapshot(context)).timer).toMatchObject({
    startAt: parseInstant('2027-01-19 11:30'),
    button: { url: 'shiftplanner:///clock-action?action=endBreak' },
  });
});

test.each([
  ['2027-01-24 23:59', ['8:00', '0:00', '$160.00']],
  ['2027-01-25 00:00', ['0:00', '8:00', '0:00']],
])('the week’s figures at %s are %j', async (dateTime, expectedValues) => {
  const { week } = await createSnapshot({
    now: '2027-01-20 06:00',
    entities: { Session: [buildSession()], Shift: [buildShift({ date: '2027-01-26' })] },
  });
  expect(findCurrentCard(week, parseInstant(dateTime)).figures.map(({ value }) => value)).toEqual(
    expectedValues,
  );
});

test('without Pro only the next shift has content', async () => {
  const { nextShift, timer, week } = await createSnapshot({
    deviceState: {},
    entities: { Shift: [buildShift()] },
  });
  expect([nextShift[0].card.kind, timer.kind, ...week.map(({ card }) => card.kind)]).toEqual([
    'shift',
    'locked',
    'locked',
  ]);
});

test('the largest snapshot fits a Wear OS data item', async () => {
  const Workplace = [buildWorkplace({ name: '病'.repeat(40) })];
  const snapshot = await createSnapshot({ entities: { Workplace, Shift: buildDailyShifts(100) } });
  expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(90_000);
});

describe('the publishing task', () => {
  async function runWithTask(runCommand: (context: TestContext) => Promise<unknown>) {
    const context = await createContext({ entities: { Shift: [buildShift()] } });
    const stopTasks = startTasks(context, [publishSnapshotTask]);
    await runCommand(context);
    // The in-memory database and the fakes settle in microtasks.
    await new Promise(setImmediate);
    stopTasks();
    return context;
  }

  test('sends a Clock In to the widgets and the watch', async () => {
    const { widgets, watch } = await runWithTask(clockIn);
    expect(widgets.getSnapshot().timer.kind).toBe('running');
    expect(watch.getSnapshot().watch.clock.state).toBe('running');
  });

  test('keeps the week’s figures from the watch', async () => {
    const { watch } = await runWithTask(clockIn);
    expect(Object.keys(watch.getSnapshot())).toEqual([
      'version',
      'publishedAt',
      'isPro',
      'nextShift',
      'watch',
    ]);
  });

  test('sends a locked watch neither shifts nor the clock', async () => {
    const { watch } = await runWithTask(async (context) => {
      await clockIn(context);
      await updateDeviceState(context, { proUnlocked: false });
    });
    const snapshot = watch.getSnapshot();
    expect([snapshot.nextShift, snapshot.watch.clock]).toEqual([[], { state: 'idle' }]);
  });

  test('locks the watch when Pro lapses', async () => {
    const { watch } = await runWithTask((context) =>
      updateDeviceState(context, { proUnlocked: false }),
    );
    expect(watch.getSnapshot().isPro).toBe(false);
  });

  test('clears the widgets after Delete all data', async () => {
    const { widgets } = await runWithTask((context) => deleteAllData(context, 'device'));
    expect(widgets.getSnapshot()).toEqual(await createSnapshot());
  });
});
