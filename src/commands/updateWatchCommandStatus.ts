import {
  findWatchCommand,
  setWatchCommandStatus,
  type StoredWatchCommand,
} from '../database/watchCommands';
import type { AppContext } from '../services/services';

/** Dismisses a command, or undoes that. One that was applied in the meantime stays applied. */
export function updateWatchCommandStatus(
  { database }: AppContext,
  { id, status }: Pick<StoredWatchCommand, 'id' | 'status'>,
): Promise<void> {
  return database.write(async (writer) => {
    const command = await findWatchCommand(writer, id);
    if (command?.status !== 'applied') await setWatchCommandStatus(writer, id, status);
  });
}
