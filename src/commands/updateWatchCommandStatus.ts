import {
  findWatchCommand,
  setWatchCommandStatus,
  type StoredWatchCommand,
} from '../database/watchCommands';
import type { AppContext } from '../services/services';

/** Dismisses a command, or undoes that. One that was applied or erased in the meantime stays so. */
export function updateWatchCommandStatus(
  { database }: AppContext,
  { id, status }: Pick<StoredWatchCommand, 'id' | 'status'>,
): Promise<void> {
  return database.write(async (writer) => {
    const command = await findWatchCommand(writer, id);
    if (command?.status === 'applied' || command?.status === 'erased') return;
    await setWatchCommandStatus(writer, id, status);
  });
}
