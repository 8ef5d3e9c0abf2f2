import { saveEntities } from '../database/entities';
import { readSettings } from '../database/settings';
import type { Settings } from '../domain/records/settings';
import type { AppContext } from '../services/services';

export function updateSettings(
  { database }: AppContext,
  changes: Partial<Omit<Settings, 'id'>>,
): Promise<void> {
  return database.write(async (writer) => {
    await saveEntities(writer, 'Settings', [{ ...(await readSettings(writer)), ...changes }]);
  });
}
