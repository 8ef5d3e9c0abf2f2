import type { Database } from '../database/database';
import type { CrashReporter } from './crashReporter';
import type { EntitlementService } from './entitlementService';
import type { FileService } from './fileService';
import type { HapticsService } from './hapticsService';
import type { LifecycleService } from './lifecycleService';
import type { LocaleProvider } from './localeProvider';
import type { NotificationService } from './notificationService';
import type { SqlDriver } from './sqlDriver';
import type { SyncService } from './syncService';
import type { TimeProvider } from './timeProvider';
import type { WatchService } from './watchService';
import type { WidgetService } from './widgetService';

/** Everything outside the app. An entry point hands in device adapters or fakes. */
export interface Services {
  openSqlDriver: () => Promise<SqlDriver>;
  /** The database file as it is on disk, for when it cannot be opened. */
  readDatabaseFile: () => Promise<Uint8Array>;
  /** Returns a random UUID. */
  createId: () => string;
  time: TimeProvider;
  locale: LocaleProvider;
  lifecycle: LifecycleService;
  haptics: HapticsService;
  files: FileService;
  notifications: NotificationService;
  entitlements: EntitlementService;
  sync: SyncService;
  widgets: WidgetService;
  watch: WatchService;
  crashReporter: CrashReporter;
}

/** The first parameter of every command, query and task. */
export interface AppContext extends Services {
  database: Database;
}
