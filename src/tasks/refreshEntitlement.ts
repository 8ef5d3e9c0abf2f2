import type { Task } from './task';

export const refreshEntitlementTask: Task = { triggers: [], run: () => Promise.resolve() };
