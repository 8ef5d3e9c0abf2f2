import { readFileSync } from 'node:fs';
import { createWatchSnapshot } from '../../src/domain/wearables/watchSnapshot';
import { getSnapshot } from '../../src/queries/getSnapshot';
import { deliverCommands } from './deliverCommands';
import { createFixtureContext, SNAPSHOT_BUILDERS } from './fixtureSnapshots';

// The Swift and Kotlin tests in watch/test read the same files.

function readFixture(path: string) {
  return JSON.parse(readFileSync(`watch/fixtures/${path}.json`, 'utf8'));
}

test.each(Object.entries(SNAPSHOT_BUILDERS))(
  'the phone publishes the %s snapshot',
  async (name, buildSnapshot) => {
    expect(createWatchSnapshot(await buildSnapshot())).toStrictEqual(
      readFixture(`snapshots/${name}`),
    );
  },
);

const idleStartScenarios = readFixture('scenarios').filter(({ events }) => {
  const snapshotNames = events.flatMap(({ snapshot }) => snapshot ?? []);
  return snapshotNames.join() === 'idle' && events.length > 1;
});

test.each(idleStartScenarios)(
  'the phone reaches the state that the watch shows: $name',
  async ({ now, expectedCommands, expectedScreen }) => {
    const context = await createFixtureContext();
    context.time.setNow(now);
    await deliverCommands(context, ...expectedCommands);
    const { timer } = await getSnapshot(context);
    expect([timer.kind, timer.startAt]).toEqual([expectedScreen.kind, expectedScreen.timerStartAt]);
  },
);
