import { receiveWatchCommands } from '../commands/receiveWatchCommands';
import { watchCommandSchema, type WatchCommand } from '../domain/wearables/watchCommand';
import type { AppContext } from '../services/services';
import type { Task } from './task';

/** An unreadable command stays in the inbox and on the watch, for a newer app to apply. */
function parseCommand({ crashReporter }: AppContext, json: string): WatchCommand[] {
  try {
    return [watchCommandSchema.parse(JSON.parse(json))];
  } catch (error) {
    crashReporter.reportError(error);
    return [];
  }
}

/** Runs without Pro too: a punch that was made before Pro lapsed is still the user's record. */
export const applyWatchCommandsTask: Task = {
  // Dismissing a command releases the one that waits for it.
  triggers: ['foreground', 'watchCommands'],
  subscribe: ({ watch }, requestRun) => watch.subscribeToCommands(requestRun),
  async run(context) {
    const pendingJson = await context.watch.readPendingCommands();
    const commands = pendingJson.flatMap((json) => parseCommand(context, json));
    await receiveWatchCommands(context, commands);
    // After the commit: if the app is killed in between, the next run finds duplicates.
    await context.watch.acknowledgeCommands(commands.map(({ id }) => id));
  },
};
