import { randomUUID } from 'node:crypto';
import { openDatabase } from '../../src/database/database';
import type { Instant } from '../../src/domain/time/instant';
import type { DeviceLocale } from '../../src/services/localeProvider';
import type { SqlDriver } from '../../src/services/sqlDriver';
import { createFakeServices } from '../fakes/createFakeServices';
import { openNodeSqlDriver } from './nodeSqlDriver';

interface NodeContextOptions {
  now: Instant;
  timezone: string;
  locale?: Partial<DeviceLocale>;
  driver?: SqlDriver;
}

const DEFAULT_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  currency: 'USD',
  uses24HourClock: true,
};

/** An `AppContext` on fakes and a stopped clock, with an in-memory database unless `driver` is set. */
export async function createNodeContext(options: NodeContextOptions) {
  const { now, timezone, locale, driver = openNodeSqlDriver() } = options;
  const services = createFakeServices({
    openSqlDriver: () => Promise.resolve(driver),
    createId: randomUUID,
    time: { getNow: () => now, getTimezone: () => timezone },
    locale: { getLocale: () => ({ ...DEFAULT_LOCALE, ...locale }) },
  });
  return {
    ...services,
    database: await openDatabase(await services.openSqlDriver(), services.time),
  };
}
