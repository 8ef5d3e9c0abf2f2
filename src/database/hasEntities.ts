import type { RecordType } from '../domain/records/recordTypes';
import type { Reader } from './database';
import { ENTITY_TABLES } from './schema/entities';

export async function hasEntities(reader: Reader, type: RecordType): Promise<boolean> {
  const table = ENTITY_TABLES[type];
  return (await reader.orm.select({ id: table.id }).from(table).limit(1)).length > 0;
}
