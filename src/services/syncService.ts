import type { Envelope, PullResponse, PushOptions, PushResponse } from '@shift-planner/protocol';

/** The buyer's records on the server. Every method rejects with an `ApiError` when refused. */
export interface SyncService {
  /** `cursor` is the latest one received, and tells the server which epoch the device is in. */
  push(records: readonly Envelope[], cursor: string, options?: PushOptions): Promise<PushResponse>;
  /** Returns the page of changes that follows the cursor `since`, or the first page for null. */
  pull(since: string | null): Promise<PullResponse>;
  /** Erases every record, and starts a new epoch. */
  erase(): Promise<void>;
}
