import { readDeviceState } from '../database/deviceState';
import type { DeviceState } from '../domain/deviceState';
import type { AppContext } from '../services/services';

export function getDeviceState({ database }: AppContext): Promise<DeviceState> {
  return database.read(readDeviceState);
}
