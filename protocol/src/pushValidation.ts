import { getRecordKey, type Envelope } from './envelope';
import { ApiError } from './errors';
import { PROTOCOL_LIMITS } from './limits';

const { pushRecordCount, recordBytes } = PROTOCOL_LIMITS;
const MAX_BYTES_PER_CODE_UNIT = 3;

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function serializeRecord(record: Envelope, index: number): string {
  let document: string;
  try {
    document = JSON.stringify(record);
  } catch (cause) {
    throw new ApiError('invalidRequest', `records/${index} is nested too deeply`, { cause });
  }
  const mayExceedLimit = document.length * MAX_BYTES_PER_CODE_UNIT > recordBytes;
  if (mayExceedLimit && countBytes(document) > recordBytes) {
    throw new ApiError('recordTooLarge', `records/${index} exceeds ${recordBytes} bytes`);
  }
  return document;
}

/** Returns the JSON text of each record, or throws if `records` break a limit of one push. */
export function serializePushedRecords(records: readonly Envelope[]): string[] {
  if (records.length > pushRecordCount) {
    throw new ApiError('tooManyRecords', `records has more than ${pushRecordCount} items`);
  }
  if (new Set(records.map(getRecordKey)).size < records.length) {
    throw new ApiError('invalidRequest', 'records has two items with the same type and id');
  }
  return records.map(serializeRecord);
}
