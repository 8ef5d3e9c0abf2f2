import type { AppContext } from '../services/services';
import type { Task } from './task';

/** Runs of one task never overlap: requests made during a run are served by one further run. */
function startTask(context: AppContext, task: Task): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested() {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      try {
        await task.run(context);
      } catch (error) {
        context.crashReporter.reportError(error);
      }
    }
    isRunning = false;
  }

  function requestRun() {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  }

  const unsubscribers = [
    context.database.subscribe((topics) => {
      if (task.triggers.some((trigger) => trigger !== 'foreground' && topics.has(trigger)))
        requestRun();
    }),
    context.lifecycle.subscribeToForeground(() => {
      if (task.triggers.includes('foreground')) requestRun();
    }),
    task.subscribe?.(context, requestRun),
  ];
  requestRun();

  return () => {
    isRequested = false;
    for (const unsubscribe of unsubscribers) unsubscribe?.();
  };
}

/** Returns a function that stops `tasks`. */
export function startTasks(context: AppContext, tasks: readonly Task[]): () => void {
  const stopFunctions = tasks.map((task) => startTask(context, task));
  return () => {
    for (const stopTask of stopFunctions) stopTask();
  };
}
