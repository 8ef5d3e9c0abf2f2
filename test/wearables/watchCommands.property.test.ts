import * as fc from 'fast-check';
import { clockIn } from '../../src/commands/clockIn';
import { clockOut } from '../../src/commands/clockOut';
import { listWatchCommands } from '../../src/database/watchCommands';
import type { Session } from '../../src/domain/records/session';
import { doRangesOverlap } from '../../src/domain/time/instant';
import { MS_PER_MINUTE } from '../../src/domain/time/units';
import type { ClockAction, WatchCommand } from '../../src/domain/wearables/watchCommand';
import { getSnapshot } from '../../src/queries/getSnapshot';
import { parseInstant } from '../builders/entities';
import { buildWatchCommand, linkWatchCommands } from '../builders/watchCommands';
import { createTestContext, readEntities } from '../support/createTestContext';
import { deliverCommands, type TestContext } from './deliverCommands';

const RUN_OPTIONS = { seed: 6, numRuns: 60 };
const FIRST_TAP_AT = parseInstant('2027-01-17 06:00');

/** One to three sessions, each with up to two breaks. The last may be unfinished. */
const commandsArbitrary = fc
  .record({
    breakCounts: fc.array(fc.nat(2), { minLength: 1, maxLength: 3 }),
    omittedCount: fc.nat(1),
    intervalsMin: fc.array(fc.integer({ min: 2, max: 120 }), { minLength: 18, maxLength: 18 }),
  })
  .map(({ breakCounts, omittedCount, intervalsMin }) => {
    const actions: ClockAction[] = breakCounts.flatMap((breakCount) => [
      'clockIn',
      ...Array(breakCount).fill(['startBreak', 'endBreak']).flat(),
      'clockOut',
    ]);
    let tappedAt = FIRST_TAP_AT;
    const commands = actions.slice(0, actions.length - omittedCount).map((action, index) => {
      tappedAt += intervalsMin[index] * MS_PER_MINUTE;
      return buildWatchCommand(action, '00:00', { tappedAt });
    });
    return linkWatchCommands(commands);
  });

/** Every command at least once and up to twice, in any order, each after a delay. */
function createScheduleArbitrary(maxDelayMin: number) {
  return commandsArbitrary.chain((commands) =>
    fc.subarray(commands).chain((duplicates) => {
      const length = commands.length + duplicates.length;
      const exactLength = { minLength: length, maxLength: length };
      return fc.record({
        commands: fc.constant(commands),
        deliveries: fc.shuffledSubarray([...commands, ...duplicates], exactLength),
        delaysMin: fc.array(fc.nat(maxDelayMin), exactLength),
      });
    }),
  );
}

/** After a delay of 0, a command shares the next one's delivery. */
async function runSchedule(context: TestContext, { deliveries, delaysMin }) {
  for (const [index, command] of deliveries.entries()) {
    context.watch.deliverCommands([command]);
    if (delaysMin[index] > 0) await deliverCommands(context);
    context.time.advanceBy(delaysMin[index] * MS_PER_MINUTE);
  }
  await deliverCommands(context);
}

function describePunches(commands: Pick<WatchCommand, 'action' | 'tappedAt'>[]) {
  return commands.map(({ action, tappedAt }) => `${tappedAt} ${action}`).sort();
}

/** A break that Clock Out ended has no punch of its own at its end. */
function listRecordedPunches(sessions: Session[]) {
  return sessions
    .flatMap(({ startAt, endAt, breaks }) => [
      { action: 'clockIn', tappedAt: startAt },
      ...breaks.flatMap((item) => [
        { action: 'startBreak', tappedAt: item.startAt },
        { action: 'endBreak', tappedAt: item.endAt === endAt ? null : item.endAt },
      ]),
      { action: 'clockOut', tappedAt: endAt },
    ])
    .filter(({ tappedAt }) => tappedAt !== null);
}

test('duplicated, delayed and reordered commands record exactly the tapped punches', () =>
  fc.assert(
    // 36 deliveries of a minute each stay within the timeout for a missing predecessor.
    fc.asyncProperty(createScheduleArbitrary(1), async (schedule) => {
      const context = await createTestContext();
      await runSchedule(context, schedule);
      const punches = listRecordedPunches(await readEntities(context, 'Session'));
      expect(describePunches(punches)).toEqual(describePunches(schedule.commands));
    }),
    RUN_OPTIONS,
  ));

describe('with delays of hours and a session clocked on the phone', () => {
  /** The phone's punches are 30 s off the watch's, which keeps the two apart. */
  const phoneSessionArbitrary = fc
    .record({ offsetMin: fc.nat(1200), lengthMin: fc.option(fc.integer({ min: 1, max: 480 })) })
    .map(({ offsetMin, lengthMin }) => {
      const startAt = FIRST_TAP_AT + (offsetMin + 0.5) * MS_PER_MINUTE;
      return { startAt, endAt: lengthMin && startAt + lengthMin * MS_PER_MINUTE };
    });

  function checkProperty(
    assertOutcome: (context: TestContext, commands: WatchCommand[]) => Promise<void>,
  ) {
    return fc.assert(
      fc.asyncProperty(
        createScheduleArbitrary(180),
        phoneSessionArbitrary,
        async (schedule, { startAt, endAt }) => {
          const context = await createTestContext();
          await clockIn(context, startAt);
          if (endAt) await clockOut(context, endAt);
          await runSchedule(context, schedule);
          await assertOutcome(context, schedule.commands);
        },
      ),
      RUN_OPTIONS,
    );
  }

  test('each punch is either recorded once or listed for the user', () =>
    checkProperty(async (context, commands) => {
      const recordedPunches = listRecordedPunches(await readEntities(context, 'Session')).filter(
        ({ tappedAt }) => tappedAt % MS_PER_MINUTE === 0,
      );
      const listedPunches = await context.database.read((reader) =>
        listWatchCommands(reader, ['waiting', 'rejected']),
      );
      expect(describePunches([...recordedPunches, ...listedPunches])).toEqual(
        describePunches(commands),
      );
    }));

  test('no minute is in two sessions', () =>
    checkProperty(async (context) => {
      const ranges = (await readEntities(context, 'Session')).map(({ startAt, endAt }) => ({
        startAt,
        endAt: endAt ?? Infinity,
      }));
      const overlappingRanges = ranges.filter((range) =>
        ranges.some((other) => other !== range && doRangesOverlap(range, other)),
      );
      expect(overlappingRanges).toEqual([]);
    }));

  test('every command is acknowledged', () =>
    checkProperty(async (context, commands) => {
      const { acknowledgedCommandIds } = (await getSnapshot(context)).watch;
      expect(acknowledgedCommandIds.sort()).toEqual(commands.map(({ id }) => id).sort());
    }));
});
