import { randomUUID } from 'expo-crypto';
import type { Services } from '../services/services';
import { createCrashReporter } from './crashReports/createCrashReporter';
import { deviceFiles } from './deviceFiles';
import { deviceHaptics } from './deviceHaptics';
import { deviceLifecycle } from './deviceLifecycle';
import { deviceLocale } from './deviceLocale';
import { deviceTime } from './deviceTime';
import { createEntitlementService } from './entitlements/createEntitlementService';
import { expoIapStore } from './entitlements/expoIapStore';
import { openExpoSqlDriver } from './expoSqlDriver';
import { createNotificationService } from './notifications/createNotificationService';
import { deviceServerClient } from './server/deviceServerClient';
import { readDatabaseFile } from './readDatabaseFile';
import { createSyncService } from './sync/createSyncService';
import { createWatchService } from './watch/createWatchService';
import { createWidgetService } from './widgets/createWidgetService';

const DATABASE_NAME = 'shift-planner.db';

export function createProductionServices(): Services {
  return {
    openSqlDriver: () => openExpoSqlDriver(DATABASE_NAME),
    readDatabaseFile: () => readDatabaseFile(DATABASE_NAME),
    createId: randomUUID,
    time: deviceTime,
    locale: deviceLocale,
    lifecycle: deviceLifecycle,
    haptics: deviceHaptics,
    files: deviceFiles,
    notifications: createNotificationService(),
    entitlements: createEntitlementService(expoIapStore, deviceServerClient),
    sync: createSyncService(deviceServerClient),
    widgets: createWidgetService(),
    watch: createWatchService(),
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  };
}
