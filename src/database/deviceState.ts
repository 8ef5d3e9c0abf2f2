import { DEFAULT_DEVICE_STATE, type DeviceState } from '../domain/deviceState';
import type { Reader, Writer } from './database';
import { deviceStateEntries } from './schema/deviceState';

export async function readDeviceState(reader: Reader): Promise<DeviceState> {
  const entries = await reader.orm.select().from(deviceStateEntries);
  return {
    ...DEFAULT_DEVICE_STATE,
    ...Object.fromEntries(entries.map(({ key, value }) => [key, value])),
  };
}

export async function writeDeviceState(
  writer: Writer,
  changes: Partial<DeviceState>,
): Promise<void> {
  const current = await readDeviceState(writer);
  for (const key of Object.keys(changes) as (keyof DeviceState)[]) {
    const value = changes[key];
    if (value === current[key]) continue;
    await writer.orm
      .insert(deviceStateEntries)
      .values({ key, value })
      .onConflictDoUpdate({ target: deviceStateEntries.key, set: { value } });
    writer.changedTopics.add(key);
  }
}
