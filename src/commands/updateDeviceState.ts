import { writeDeviceState } from '../database/deviceState';
import type { DeviceState } from '../domain/deviceState';
import type { AppContext } from '../services/services';

export function updateDeviceState(
  { database }: AppContext,
  changes: Partial<DeviceState>,
): Promise<void> {
  return database.write((writer) => writeDeviceState(writer, changes));
}
