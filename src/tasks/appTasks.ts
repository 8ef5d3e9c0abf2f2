import { applyWatchCommandsTask } from './applyWatchCommands';
import { configureCrashReportsTask } from './configureCrashReports';
import { extendRotationsTask } from './extendRotations';
import { publishSnapshotTask } from './publishSnapshot';
import { reconcileRemindersTask } from './reconcileReminders';
import { refreshEntitlementTask } from './refreshEntitlement';
import { syncRecordsTask } from './syncRecords';
import type { Task } from './task';

export const APP_TASKS: readonly Task[] = [
  reconcileRemindersTask,
  extendRotationsTask,
  refreshEntitlementTask,
  syncRecordsTask,
  publishSnapshotTask,
  applyWatchCommandsTask,
  configureCrashReportsTask,
];
