import type { Task } from './task';

export const applyWatchCommandsTask: Task = { triggers: [], run: () => Promise.resolve() };
