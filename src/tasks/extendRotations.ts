import type { Task } from './task';

export const extendRotationsTask: Task = { triggers: [], run: () => Promise.resolve() };
