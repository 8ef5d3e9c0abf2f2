import type { Envelope } from '@shift-planner/protocol';
import { splitIntoBatches } from '../../src/database/batches';
import type { SyncService } from '../../src/services/syncService';

/** Follows the pages after `since` to the last one. */
export async function pullAllPages(service: SyncService, since: string | null = null) {
  let page = await service.pull(since);
  const records = [...page.records];
  while (page.hasMore) {
    page = await service.pull(page.cursor);
    records.push(...page.records);
  }
  return { records, cursor: page.cursor };
}

export async function readServerRecords(service: SyncService): Promise<Envelope[]> {
  return (await pullAllPages(service)).records;
}

/** Pushes any number of `records`, as another device of the account would. */
export async function pushToServer(service: SyncService, records: Envelope[]): Promise<void> {
  const { cursor } = await service.pull(null);
  for (const batch of splitIntoBatches(records)) await service.push(batch, cursor);
}
