import { dateTimeSchema, envelopeSchema, getRecordKey } from '@shift-planner/protocol';
import { z } from 'zod';
import { processInChunks, type ProgressListener } from '../progress';
import { decodeRecord, type DecodedRecord } from '../records/envelope';
import { SETTINGS_ID } from '../records/settings';
import { BackupError } from './backupError';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES, type Backup } from './backupFile';

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ version: z.int().min(1) });
const bodySchema = z.object({
  exportedAt: dateTimeSchema,
  records: z.array(z.unknown()),
});

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file that is cut inside a character still decodes, and fails as damaged.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError({ code: 'notUtf8' });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({
      code: text.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'notBackup',
    });
  }
}

function parseFields<Fields>(schema: z.ZodType<Fields>, json: unknown): Fields {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new BackupError({
    code: 'invalidField',
    field: issue?.path.join('.') ?? '',
    reason: issue?.message ?? '',
  });
}

function parseRecord(value: unknown, index: number): DecodedRecord {
  const createError = (field: string, reason: string) =>
    new BackupError({ code: 'invalidRecord', recordNumber: index + 1, field, reason });

  const envelope = envelopeSchema.safeParse(value);
  if (!envelope.success) {
    const [issue] = envelope.error.issues;
    throw createError(['record', ...(issue?.path ?? [])].join('.'), issue?.message ?? '');
  }
  const { type, id } = envelope.data;
  if (type === 'Settings' && id !== SETTINGS_ID)
    throw createError('Settings.id', `must be "${SETTINGS_ID}"`);
  const result = decodeRecord(envelope.data);
  if (result.isValid) return result.record;
  throw createError(
    `${result.code === 'unknownType' ? 'record' : type}.${result.path}`,
    result.message,
  );
}

interface BackupSource {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Validates the whole file. Throws a `BackupError` that names the first problem. */
export async function parseBackup(
  file: BackupSource,
  onProgress?: ProgressListener,
): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError({ code: 'tooLarge' });
  const json = parseJson(decodeText(await file.readBytes()));

  if (!formatSchema.safeParse(json).success) throw new BackupError({ code: 'notBackup' });
  // A newer version may have another body, so `version` is checked first.
  if (parseFields(versionSchema, json).version > BACKUP_VERSION) {
    throw new BackupError({ code: 'newerVersion' });
  }
  const body = parseFields(bodySchema, json);

  const newestRecords = new Map<string, DecodedRecord>();
  function addRecords(values: unknown[], startIndex: number) {
    for (const [offset, value] of values.entries()) {
      const record = parseRecord(value, startIndex + offset);
      const previous = newestRecords.get(getRecordKey(record));
      if (!previous || record.updatedAt >= previous.updatedAt)
        newestRecords.set(getRecordKey(record), record);
    }
  }
  await processInChunks(body.records, addRecords, onProgress);

  return {
    exportedAt: Date.parse(body.exportedAt),
    records: [...newestRecords.values()].filter(({ entity }) => entity !== null),
  };
}
