import { DEFAULT_SETTINGS, SETTINGS_ID, type Settings } from '../domain/records/settings';
import type { Reader } from './database';
import { findEntity } from './entities';

/** Untouched settings have no record, so a restore or a first sync always replaces them. */
export async function readSettings(reader: Reader): Promise<Settings> {
  return (await findEntity(reader, 'Settings', SETTINGS_ID)) ?? DEFAULT_SETTINGS;
}
