import type { Services } from '../../src/services/services';
import { createFakeCrashReporter } from './fakeCrashReporter';
import { withFakeDisk, type FakeDisk } from './fakeDisk';
import { createFakeEntitlementService } from './fakeEntitlementService';
import { createFakeFileService } from './fakeFileService';
import { createFakeLifecycle } from './fakeLifecycle';
import type { FakeNetwork } from './fakeNetwork';
import { createFakeNotificationService } from './fakeNotificationService';
import { createFakeSyncService } from './fakeSyncService';
import { createFakeTime } from './fakeTime';
import { createFakeWatchService } from './fakeWatchService';
import { createFakeWidgetService } from './fakeWidgetService';

/** What differs between the preview, the tests and the command-line tools. */
type HostServices = Pick<Services, 'openSqlDriver' | 'createId' | 'time' | 'locale'>;

const SQLITE_FILE_HEADER = 'SQLite format 3\0';

export function createFakeServices(host: HostServices) {
  const time = createFakeTime(host.time);
  const network: FakeNetwork = { isOnline: true };
  const disk: FakeDisk = { isFull: false, isCorrupt: false };
  const services = {
    openSqlDriver: async () => withFakeDisk(await host.openSqlDriver(), disk),
    readDatabaseFile: () => Promise.resolve(new TextEncoder().encode(SQLITE_FILE_HEADER)),
    createId: host.createId,
    time,
    locale: host.locale,
    lifecycle: createFakeLifecycle(),
    haptics: { play: () => undefined },
    files: createFakeFileService(),
    notifications: createFakeNotificationService(time),
    entitlements: createFakeEntitlementService(network),
    sync: createFakeSyncService(network),
    widgets: createFakeWidgetService(),
    watch: createFakeWatchService(),
    crashReporter: createFakeCrashReporter(),
  } satisfies Services;
  return { ...services, network, disk };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
