import { getDeviceState } from '../queries/getDeviceState';
import type { Task } from './task';

export const configureCrashReportsTask: Task = {
  triggers: ['crashReportsEnabled'],
  async run(context) {
    const { crashReportsEnabled } = await getDeviceState(context);
    await context.crashReporter.setEnabled(crashReportsEnabled);
  },
};
