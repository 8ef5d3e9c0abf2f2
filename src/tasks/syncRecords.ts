import { readSyncState } from '../database/syncState';
import type { AppContext } from '../services/services';
import { synchronizeRecords } from '../sync/synchronizeRecords';
import type { Task } from './task';

/** Keeps a timer at the sync state's `nextRunAt`, which a failure or the user's request sets. */
function subscribeToNextRun({ database, time }: AppContext, requestRun: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSubscribed = true;

  const unsubscribe = database.subscribe(async (topics) => {
    if (!topics.has('syncState')) return;
    const { nextRunAt } = await database.read(readSyncState);
    clearTimeout(timer);
    if (isSubscribed && nextRunAt !== null) {
      timer = setTimeout(requestRun, Math.max(nextRunAt - time.getNow(), 0));
    }
  });

  return () => {
    isSubscribed = false;
    clearTimeout(timer);
    unsubscribe();
  };
}

export const syncRecordsTask: Task = {
  triggers: ['foreground', 'records', 'syncEnabled', 'proUnlocked'],
  run: synchronizeRecords,
  subscribe: subscribeToNextRun,
};
