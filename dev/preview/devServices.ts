import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { deviceFiles } from '../../src/adapters/deviceFiles';
import { deviceHaptics } from '../../src/adapters/deviceHaptics';
import { deviceLifecycle } from '../../src/adapters/deviceLifecycle';
import { deviceLocale } from '../../src/adapters/deviceLocale';
import { deviceTime } from '../../src/adapters/deviceTime';
import { openExpoSqlDriver } from '../../src/adapters/expoSqlDriver';
import { openDatabase } from '../../src/database/database';
import type { DeviceLocale } from '../../src/services/localeProvider';
import type { SqlDriver } from '../../src/services/sqlDriver';
import { createFakeServices } from '../fakes/createFakeServices';
import { loadScenario } from '../scenarios/loadScenario';
import { browserFiles } from './browserFiles';
import { launchOptions } from './launchOptions';
import { createServerServices } from './serverServices';

const DATABASE_NAME = 'shift-planner-dev.db';
const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL;
const { now, scenario, entities, deviceState, configure } = launchOptions;

/** Fields set here replace the device's, from the next return to the foreground. */
export const localeOverrides: Partial<DeviceLocale> = {};

async function openSqlDriver(): Promise<SqlDriver> {
  const driver = await openExpoSqlDriver(DATABASE_NAME);
  if (scenario) {
    const database = await openDatabase(driver, fakeServices.time);
    await loadScenario({ ...fakeServices, database }, scenario, { entities, deviceState });
  }
  return driver;
}

export const fakeServices = createFakeServices({
  openSqlDriver,
  createId: randomUUID,
  time: now === undefined ? deviceTime : { ...deviceTime, getNow: () => now },
  locale: { getLocale: () => ({ ...deviceLocale.getLocale(), ...localeOverrides }) },
});
deviceLifecycle.subscribeToForeground(() => fakeServices.lifecycle.enterForeground());
configure?.(fakeServices);

export const devServices = {
  ...fakeServices,
  ...(SERVER_URL && createServerServices(SERVER_URL, fakeServices.entitlements.store)),
  ...(Platform.OS === 'web'
    ? { files: browserFiles }
    : { files: deviceFiles, haptics: deviceHaptics }),
};
