import type { Writer } from './database';
import { ENTITY_TABLES } from './schema/entities';
import { recordVersions } from './schema/recordVersions';

/** Removes every record outright. It leaves no tombstone, so no other device is affected. */
export async function deleteAllRecords(writer: Writer): Promise<void> {
  for (const table of [...Object.values(ENTITY_TABLES), recordVersions]) {
    await writer.orm.delete(table);
  }
  writer.changedTopics.add('records');
}
