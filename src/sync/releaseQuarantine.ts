import { splitIntoBatches } from '../database/batches';
import { listQuarantinedRecords } from '../database/syncRecords';
import { decodeRecord } from '../domain/records/envelope';
import { mergeRecords } from './mergeRecords';
import type { SyncRun } from './syncRun';

/** Merges the quarantined records that an update of the app has made readable. */
export async function releaseQuarantine(run: SyncRun): Promise<void> {
  const envelopes = await run.read(listQuarantinedRecords);
  const validEnvelopes = envelopes.filter((envelope) => decodeRecord(envelope).isValid);
  for (const batch of splitIntoBatches(validEnvelopes)) {
    await run.write((writer) => mergeRecords(writer, batch));
  }
}
