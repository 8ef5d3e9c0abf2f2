import { setImmediate as waitForTasks } from 'node:timers/promises';
import { createTestContext } from '../../test/support/createTestContext';
import { updateDeviceState } from '../commands/updateDeviceState';
import { startTasks } from './startTasks';
import type { Task } from './task';

/** Starts one task, and waits for its run at launch unless `run` keeps it pending. */
async function startTestTask(triggers: Task['triggers'], run = jest.fn(async () => undefined)) {
  const context = await createTestContext();
  const stopTasks = startTasks(context, [{ triggers, run }]);
  await waitForTasks();
  return { context, run, stopTasks };
}

test('a task runs at launch', async () => {
  const { run } = await startTestTask([]);
  expect(run).toHaveBeenCalledTimes(1);
});

test('a write to a trigger topic runs the task', async () => {
  const { context, run } = await startTestTask(['appearance']);
  await updateDeviceState(context, { appearance: 'dark' });
  expect(run).toHaveBeenCalledTimes(2);
});

test('a write to another topic does not run the task', async () => {
  const { context, run } = await startTestTask(['records']);
  await updateDeviceState(context, { appearance: 'dark' });
  expect(run).toHaveBeenCalledTimes(1);
});

test('triggers during a run cause one further run, after it', async () => {
  const firstRun = Promise.withResolvers<undefined>();
  const { context, run } = await startTestTask(
    ['foreground'],
    jest.fn(() => firstRun.promise),
  );

  context.lifecycle.enterForeground();
  context.lifecycle.enterForeground();
  expect(run).toHaveBeenCalledTimes(1);
  firstRun.resolve(undefined);
  await waitForTasks();

  expect(run).toHaveBeenCalledTimes(2);
});

test('a failed run is reported', async () => {
  const error = new Error('run failed');
  const { context } = await startTestTask([], jest.fn().mockRejectedValue(error));
  expect(context.crashReporter.errors).toEqual([error]);
});

test('a task runs again after a failed run', async () => {
  const { context, run } = await startTestTask(
    ['foreground'],
    jest.fn().mockRejectedValueOnce(new Error('run failed')),
  );
  context.lifecycle.enterForeground();
  expect(run).toHaveBeenCalledTimes(2);
});

test('a stopped task ignores its triggers', async () => {
  const { context, run, stopTasks } = await startTestTask(['foreground']);
  stopTasks();
  context.lifecycle.enterForeground();
  expect(run).toHaveBeenCalledTimes(1);
});
