import type { Task } from './task';

export const syncRecordsTask: Task = { triggers: [], run: () => Promise.resolve() };
