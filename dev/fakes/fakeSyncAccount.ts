import {
  checkCursor,
  createCursorBehindError,
  createEpochError,
  decodeCursor,
  encodeCursor,
  getRecordKey,
  PROTOCOL_LIMITS,
  serializePushedRecords,
  type Cursor,
  type Envelope,
  type PullResponse,
  type PushOptions,
  type PushResponse,
} from '@shift-planner/protocol';

/** One account's records, in memory. Fake services that share it are that buyer's devices. */
export function createFakeSyncAccount() {
  let eraseCount = 0;
  const head: Cursor = { epoch: '0', version: 0, purgedVersion: 0 };
  /** Iterates in version order, because a replaced entry is deleted and inserted again. */
  const entries = new Map<string, { version: number; record: Envelope }>();

  return {
    listRecords: () => [...entries.values()].map(({ record }) => record),

    push(records: readonly Envelope[], cursorText: string, options?: PushOptions): PushResponse {
      const cursor = decodeCursor(cursorText);
      const documents = serializePushedRecords(records);
      if (cursor.epoch !== head.epoch) throw createEpochError();

      const wasCurrent = cursor.version === head.version;
      if (options?.requiresCurrentCursor && !wasCurrent) throw createCursorBehindError();
      const retainedRecords: Envelope[] = [];
      for (const record of documents.map((document) => JSON.parse(document) as Envelope)) {
        const key = getRecordKey(record);
        const storedRecord = entries.get(key)?.record;
        if (storedRecord && Date.parse(storedRecord.updatedAt) >= Date.parse(record.updatedAt)) {
          retainedRecords.push(storedRecord);
        } else {
          head.version += 1;
          entries.delete(key);
          entries.set(key, { version: head.version, record });
        }
      }
      return { cursor: wasCurrent ? encodeCursor(head) : cursorText, records: retainedRecords };
    },

    pull(since: string | null): PullResponse {
      const cursor = since === null ? { ...head, version: 0 } : decodeCursor(since);
      checkCursor(cursor, head);
      const changes = [...entries.values()].filter(({ version }) => version > cursor.version);
      const page = changes.slice(0, PROTOCOL_LIMITS.pullRecordCount);
      const lastEntry = page.length < changes.length ? page.at(-1) : undefined;
      return {
        records: page.map(({ record }) => record),
        cursor: encodeCursor({ ...head, version: lastEntry?.version ?? head.version }),
        hasMore: lastEntry !== undefined,
        accountRecordCount: entries.size,
      };
    },

    erase() {
      eraseCount += 1;
      head.epoch = String(eraseCount);
      entries.clear();
    },

    /** Purges every tombstone, as the server does after 30 days. */
    purgeTombstones() {
      for (const [key, { version, record }] of entries) {
        if (!record.deleted) continue;
        head.purgedVersion = Math.max(head.purgedVersion, version);
        entries.delete(key);
      }
    },
  };
}

export type FakeSyncAccount = ReturnType<typeof createFakeSyncAccount>;
