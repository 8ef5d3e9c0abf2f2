import { createWatchSnapshot } from '../domain/wearables/watchSnapshot';
import { getSnapshot } from '../queries/getSnapshot';
import type { Task } from './task';

export const publishSnapshotTask: Task = {
  triggers: ['records', 'watchCommands', 'proUnlocked', 'foreground'],
  async run(context) {
    const snapshot = await getSnapshot(context);
    await Promise.all([
      context.widgets.publishSnapshot(snapshot),
      context.watch.publishSnapshot(createWatchSnapshot(snapshot)),
    ]);
  },
};
