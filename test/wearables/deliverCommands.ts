import { applyWatchCommandsTask } from '../../src/tasks/applyWatchCommands';
import type { createTestContext } from '../support/createTestContext';

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** One delivery from the watch, and the run of the task that it triggers. */
export function deliverCommands(context: TestContext, ...commands: { id: string }[]) {
  context.watch.deliverCommands(commands);
  return applyWatchCommandsTask.run(context);
}
