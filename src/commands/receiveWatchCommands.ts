import type { Writer } from '../database/database';
import {
  findWatchCommand,
  listWatchCommands,
  setWatchCommandStatus,
  storeWatchCommand,
  type StoredWatchCommand,
} from '../database/watchCommands';
import { MS_PER_HOUR } from '../domain/time/units';
import type { WatchCommand } from '../domain/wearables/watchCommand';
import type { AppContext } from '../services/services';
import { applyWatchCommand } from './applyWatchCommand';
import { recoverWatchSession } from './recoverWatchSession';

/** A watch resends a command until it is acknowledged, so only a reset loses a predecessor. */
const PREDECESSOR_TIMEOUT_MS = MS_PER_HOUR;

async function isReady(writer: Writer, { previousId, updatedAt }: StoredWatchCommand) {
  if (previousId === null) return true;
  const previous = await findWatchCommand(writer, previousId);
  return previous
    ? previous.status !== 'waiting'
    : writer.now - updatedAt >= PREDECESSOR_TIMEOUT_MS;
}

/**
 * Stores the new `commands`, then applies in tap order each stored one whose predecessor has an
 * outcome. A command that was rejected before its predecessor arrived is tried again after it.
 * A command's id and its punch are committed together, so a duplicate never punches twice.
 */
export function receiveWatchCommands(
  context: AppContext,
  commands: readonly WatchCommand[],
): Promise<void> {
  return context.database.write(async (writer) => {
    for (const command of commands) await storeWatchCommand(writer, command);

    const attemptedIds = new Set<string>();
    for (const command of await listWatchCommands(writer, ['waiting', 'rejected'])) {
      const isDue =
        command.status === 'waiting'
          ? await isReady(writer, command)
          : command.previousId !== null && attemptedIds.has(command.previousId);
      if (!isDue) continue;
      attemptedIds.add(command.id);
      const isApplied =
        (await recoverWatchSession(context, writer, command)) ||
        (await applyWatchCommand(context, writer, command));
      await setWatchCommandStatus(writer, command.id, isApplied ? 'applied' : 'rejected');
    }
  });
}
