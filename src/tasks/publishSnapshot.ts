import type { Task } from './task';

export const publishSnapshotTask: Task = { triggers: [], run: () => Promise.resolve() };
