import type { Task } from './task';

export const reconcileRemindersTask: Task = { triggers: [], run: () => Promise.resolve() };
