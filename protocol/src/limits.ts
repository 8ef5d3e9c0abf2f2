const KIB = 1024;
const MIB = 1024 * KIB;

/** Byte counts refer to UTF-8 JSON. */
export const PROTOCOL_LIMITS = {
  pushRecordCount: 500,
  pushBytes: 2 * MIB,
  pullRecordCount: 500,
  pullBytes: 2 * MIB,
  recordBytes: 64 * KIB,
  /** Tombstones count until they are purged. */
  accountRecordCount: 200_000,
  /** The body of any request other than a push. */
  requestBytes: 128 * KIB,
  tombstoneRetentionDays: 30,
  refundRetentionDays: 90,
} as const;
