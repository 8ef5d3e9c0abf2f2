import { adoptWatchClockIn } from '../../src/commands/adoptWatchClockIn';
import { clockIn } from '../../src/commands/clockIn';
import { clockOut } from '../../src/commands/clockOut';
import { updateWatchCommandStatus } from '../../src/commands/updateWatchCommandStatus';
import { MS_PER_HOUR } from '../../src/domain/time/units';
import { getSnapshot } from '../../src/queries/getSnapshot';
import { getUnappliedPunches } from '../../src/queries/getUnappliedPunches';
import { applyWatchCommandsTask } from '../../src/tasks/applyWatchCommands';
import { buildSession, buildShift, buildWorkplace, parseInstant } from '../builders/entities';
import { buildWatchCommand, linkWatchCommands } from '../builders/watchCommands';
import {
  createTestContext,
  readEntities,
  type TestContextOptions,
} from '../support/createTestContext';
import { deliverCommands, type TestContext } from './deliverCommands';

const at = (time: string) => parseInstant(`2027-01-19 ${time}`);

function createContext(options: TestContextOptions = {}) {
  return createTestContext({
    now: '2027-01-19 18:00',
    deviceState: { proUnlocked: true },
    ...options,
    entities: { Workplace: [buildWorkplace()], ...options.entities },
  });
}

function buildWorkday() {
  return linkWatchCommands([
    buildWatchCommand('clockIn', '07:00'),
    buildWatchCommand('startBreak', '11:00'),
    buildWatchCommand('endBreak', '11:30'),
    buildWatchCommand('clockOut', '15:00'),
  ]);
}

const WORKDAY_SESSION = {
  state: 'review',
  startAt: at('07:00'),
  endAt: at('15:00'),
  breaks: [{ startAt: at('11:00'), endAt: at('11:30') }],
};

async function listUnapplied(context: TestContext) {
  return (await getUnappliedPunches(context)).punches.map(
    ({ action, status }) => `${action} ${status}`,
  );
}

async function listAcknowledgedIds(context: TestContext) {
  return (await getSnapshot(context)).watch.acknowledgedCommandIds;
}

test('late commands are applied at the time of the tap, and leave the session in review', async () => {
  const context = await createContext();
  await deliverCommands(context, ...buildWorkday());
  expect(await readEntities(context, 'Session')).toMatchObject([WORKDAY_SESSION]);
});

test('a Clock In links to the shift of its own time', async () => {
  const shift = buildShift({ date: '2027-01-18' });
  const context = await createContext({ entities: { Shift: [shift, buildShift()] } });
  await deliverCommands(context, buildWatchCommand('clockIn', '2027-01-18 08:55'));
  expect(await readEntities(context, 'Session')).toMatchObject([{ shiftId: shift.id }]);
});

test('a duplicate does nothing', async () => {
  const context = await createContext();
  const commands = buildWorkday();
  await deliverCommands(context, ...commands);
  await deliverCommands(context, commands[0]);
  expect(await readEntities(context, 'Session')).toMatchObject([WORKDAY_SESSION]);
  expect(await listUnapplied(context)).toEqual([]);
});

test('a punch is applied after Pro has lapsed', async () => {
  const context = await createContext({ deviceState: { proUnlocked: false } });
  await deliverCommands(context, ...buildWorkday());
  expect(await readEntities(context, 'Session')).toMatchObject([WORKDAY_SESSION]);
});

describe('a command that arrives before its predecessor', () => {
  test('is listed, and stays unacknowledged', async () => {
    const context = await createContext();
    await deliverCommands(context, buildWorkday()[3]);
    expect(await listUnapplied(context)).toEqual(['clockOut waiting']);
    expect(await listAcknowledgedIds(context)).toEqual([]);
  });

  test('is applied once the predecessor arrives', async () => {
    const context = await createContext();
    for (const command of buildWorkday().reverse()) await deliverCommands(context, command);
    expect(await readEntities(context, 'Session')).toMatchObject([WORKDAY_SESSION]);
  });

  test('is applied alone after an hour', async () => {
    const context = await createContext();
    const [clockInCommand, , , clockOutCommand] = buildWorkday();
    await deliverCommands(context, clockInCommand, clockOutCommand);
    context.time.advanceBy(MS_PER_HOUR);
    await applyWatchCommandsTask.run(context);
    expect(await readEntities(context, 'Session')).toMatchObject([
      { endAt: at('15:00'), breaks: [] },
    ]);
  });

  test('is tried again if the predecessor arrives after that hour', async () => {
    const context = await createContext();
    const [clockInCommand, ...laterCommands] = buildWorkday();
    await deliverCommands(context, ...laterCommands);
    context.time.advanceBy(MS_PER_HOUR);
    await applyWatchCommandsTask.run(context);
    await deliverCommands(context, clockInCommand);
    expect(await readEntities(context, 'Session')).toMatchObject([WORKDAY_SESSION]);
  });
});

describe('a Clock In that arrives after the phone clocked in', () => {
  async function createClockedInContext(time: string) {
    const context = await createContext();
    await clockIn(context, at(time));
    return context;
  }

  test('is listed with the running session', async () => {
    const context = await createClockedInContext('07:10');
    await deliverCommands(context, buildWatchCommand('clockIn', '07:00'));
    expect((await getUnappliedPunches(context)).punches).toMatchObject([
      { status: 'rejected', tappedAt: at('07:00'), session: { startAt: at('07:10') } },
    ]);
  });

  test('does not block the punches that follow it', async () => {
    const context = await createClockedInContext('07:10');
    await deliverCommands(context, ...buildWorkday());
    expect(await readEntities(context, 'Session')).toMatchObject([
      { ...WORKDAY_SESSION, startAt: at('07:10') },
    ]);
  });

  test('can become the start of the running session', async () => {
    const context = await createClockedInContext('07:10');
    const command = buildWatchCommand('clockIn', '07:00');
    await deliverCommands(context, command);
    await adoptWatchClockIn(context, command);
    expect(await readEntities(context, 'Session')).toMatchObject([
      { startAt: at('07:00'), clockInAt: at('07:10') },
    ]);
    expect(await listUnapplied(context)).toEqual([]);
  });

  test('cannot move the start of the running session across an earlier session', async () => {
    const context = await createClockedInContext('08:00');
    await clockOut(context, at('09:00'));
    await clockIn(context, at('10:00'));
    const command = buildWatchCommand('clockIn', '07:00');
    await deliverCommands(context, command);
    await adoptWatchClockIn(context, command);
    expect(await readEntities(context, 'Session')).toMatchObject([
      { startAt: at('08:00') },
      { startAt: at('10:00') },
    ]);
  });

  test('becomes a session of its own if its Clock Out precedes the phone’s session', async () => {
    const context = await createClockedInContext('17:00');
    for (const command of buildWorkday()) await deliverCommands(context, command);
    expect(await readEntities(context, 'Session')).toMatchObject([
      { state: 'running', startAt: at('17:00') },
      WORKDAY_SESSION,
    ]);
    expect(await listUnapplied(context)).toEqual([]);
  });
});

test('punches that overlap a saved session are listed, and change no hours', async () => {
  const session = buildSession();
  const context = await createContext({ entities: { Session: [session] } });
  await deliverCommands(context, ...buildWorkday());
  expect(await readEntities(context, 'Session')).toEqual([session]);
  expect((await getUnappliedPunches(context)).totalCount).toBe(4);
});

test('a dismissed punch does not return with its duplicate', async () => {
  const context = await createContext();
  const command = buildWatchCommand('clockOut', '15:00');
  await deliverCommands(context, command);
  await updateWatchCommandStatus(context, { id: command.id, status: 'dismissed' });
  await deliverCommands(context, command);
  expect(await listUnapplied(context)).toEqual([]);
});

test('a resent command is acknowledged again after 100 newer ones', async () => {
  const context = await createContext();
  const command = buildWatchCommand('clockOut', '07:00');
  await deliverCommands(context, command);
  context.time.advanceBy(1);
  await deliverCommands(
    context,
    ...Array.from({ length: 100 }, () => buildWatchCommand('clockOut', '08:00')),
  );
  context.time.advanceBy(1);
  await deliverCommands(context, command);
  expect((await listAcknowledgedIds(context))[0]).toBe(command.id);
});

test('a command that a full disk refused is applied by the next run', async () => {
  const context = await createContext();
  context.disk.isFull = true;
  await expect(deliverCommands(context, ...buildWorkday())).rejects.toThrow();
  context.disk.isFull = false;
  await applyWatchCommandsTask.run(context);
  expect(await readEntities(context, 'Session')).toMatchObject([WORKDAY_SESSION]);
});

test('only a command of an unknown version stays in the inbox', async () => {
  const context = await createContext();
  const newerCommand = { ...buildWatchCommand('clockOut', '15:00'), version: 2 };
  await deliverCommands(context, newerCommand, buildWatchCommand('clockIn', '07:00'));
  expect(await context.watch.readPendingCommands()).toEqual([JSON.stringify(newerCommand)]);
});
