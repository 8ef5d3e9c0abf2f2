import { updateDeviceState } from '../../src/commands/updateDeviceState';
import { getSnapshot } from '../../src/queries/getSnapshot';
import { buildShift, buildTemplate, buildWorkplace, parseInstant } from '../builders/entities';
import { buildWatchCommand } from '../builders/watchCommands';
import { createTestContext } from '../support/createTestContext';
import { deliverCommands } from './deliverCommands';

const FIRST_COMMAND_ID = '00000000-0000-4000-8000-00000000000a';

/** A Pro user at 05:00, with a Day shift from 07:00 to 15:00. */
export function createFixtureContext() {
  const template = buildTemplate();
  const shift = buildShift({
    templateId: template.id,
    startAt: parseInstant('2027-01-19 07:00'),
    endAt: parseInstant('2027-01-19 15:00'),
  });
  return createTestContext({
    now: '2027-01-19 05:00',
    deviceState: { proUnlocked: true },
    entities: { Workplace: [buildWorkplace()], Template: [template], Shift: [shift] },
  });
}

/** The phone's snapshot in the state that each file in watch/fixtures/snapshots stands for. */
export const SNAPSHOT_BUILDERS = {
  async idle() {
    return getSnapshot(await createFixtureContext());
  },
  async running() {
    const context = await createFixtureContext();
    context.time.setNow(parseInstant('2027-01-19 07:00'));
    await deliverCommands(context, buildWatchCommand('clockIn', '06:58', { id: FIRST_COMMAND_ID }));
    return getSnapshot(context);
  },
  async rejected() {
    const context = await createFixtureContext();
    await deliverCommands(
      context,
      buildWatchCommand('clockOut', '04:00', { id: FIRST_COMMAND_ID }),
    );
    return getSnapshot(context);
  },
  async locked() {
    const context = await createFixtureContext();
    await updateDeviceState(context, { proUnlocked: false });
    return getSnapshot(context);
  },
};
