import type { ChangeTopic } from '../database/database';
import type { AppContext } from '../services/services';

/** Background work. It runs at launch and after each of its triggers, and no screen waits for it. */
export interface Task {
  triggers: readonly (ChangeTopic | 'foreground')[];
  /** Must be idempotent: a run that changes a trigger topic causes one more run. */
  run: (context: AppContext) => Promise<void>;
  /** Adds an outside trigger, such as a service's event, and returns a function that removes it. */
  subscribe?: (context: AppContext, requestRun: () => void) => () => void;
}
