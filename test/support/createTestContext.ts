import { createNodeContext } from '../../dev/node/createNodeContext';
import { writeDeviceState } from '../../src/database/deviceState';
import { listEntities, saveEntitySet } from '../../src/database/entities';
import type { DeviceState } from '../../src/domain/deviceState';
import type { EntitySet, RecordType } from '../../src/domain/records/recordTypes';
import type { DeviceLocale } from '../../src/services/localeProvider';
import type { AppContext } from '../../src/services/services';
import type { SqlDriver } from '../../src/services/sqlDriver';
import { parseInstant } from '../builders/entities';

export interface TestContextOptions {
  /** `YYYY-MM-DD HH:mm` on the wall clock of `timezone`. */
  now?: string;
  timezone?: string;
  locale?: Partial<DeviceLocale>;
  entities?: EntitySet;
  deviceState?: Partial<DeviceState>;
  driver?: SqlDriver;
}

/** Fakes and a real SQLite database that holds `entities`, with onboarding completed. */
export async function createTestContext(options: TestContextOptions = {}) {
  const { now = '2027-01-19 09:00', timezone = 'UTC', locale, driver } = options;
  const context = await createNodeContext({
    now: parseInstant(now, timezone),
    timezone,
    locale,
    driver,
  });
  await context.database.write(async (writer) => {
    await saveEntitySet(writer, options.entities ?? {});
    await writeDeviceState(writer, { hasCompletedOnboarding: true, ...options.deviceState });
  });
  return context;
}

export function readEntities<Type extends RecordType>({ database }: AppContext, type: Type) {
  return database.read((reader) => listEntities(reader, type));
}
