import type { Task } from './task';

export const configureCrashReportsTask: Task = { triggers: [], run: () => Promise.resolve() };
