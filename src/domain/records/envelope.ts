import type { Envelope } from '@shift-planner/protocol';
import type { z } from 'zod';
import type { Instant } from '../time/instant';
import { RECORD_SCHEMAS, type EntityOf, type RecordType } from './recordTypes';

/** A record as the database stores it. */
export interface DecodedRecord {
  type: RecordType;
  id: string;
  updatedAt: Instant;
  /** Null for a tombstone. */
  entity: EntityOf<RecordType> | null;
  /** The fields of `data` outside `entity`: unknown fields, or a session tombstone's `state`. */
  extraData: Record<string, unknown> | null;
}

export type DecodeResult =
  | { isValid: true; record: DecodedRecord }
  | { isValid: false; code: 'unknownType' | 'invalidData'; path: string; message: string };

function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(RECORD_SCHEMAS, type);
}

function getExtraData(data: Envelope['data'], knownFields: object): DecodedRecord['extraData'] {
  const entries = Object.entries(data).filter(([key]) => !Object.hasOwn(knownFields, key));
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

export function decodeRecord({ type, id, updatedAt, deleted, data }: Envelope): DecodeResult {
  if (!isRecordType(type)) {
    return { isValid: false, code: 'unknownType', path: 'type', message: `"${type}" is unknown` };
  }
  const header = { type, id, updatedAt: Date.parse(updatedAt) };
  if (deleted) {
    return {
      isValid: true,
      record: { ...header, entity: null, extraData: getExtraData(data, {}) },
    };
  }
  const schema = RECORD_SCHEMAS[type];
  const result = schema.safeParse(data);
  if (!result.success) {
    const [issue] = result.error.issues;
    const path = issue?.path.join('.') ?? '';
    return { isValid: false, code: 'invalidData', path, message: issue?.message ?? '' };
  }
  const extraData = getExtraData(data, schema.shape);
  return { isValid: true, record: { ...header, entity: { ...result.data, id }, extraData } };
}

/** Throws a `ZodError` when `entity` violates the schema of `type`. */
export function encodeEntity(type: RecordType, entity: EntityOf<RecordType>): Envelope['data'] {
  const schema: z.ZodType<unknown, Envelope['data']> = RECORD_SCHEMAS[type];
  return schema.encode(entity);
}

export function encodeRecord({ type, id, updatedAt, entity, extraData }: DecodedRecord): Envelope {
  return {
    type,
    id,
    updatedAt: new Date(updatedAt).toISOString(),
    deleted: entity === null,
    data: { ...extraData, ...(entity && encodeEntity(type, entity)) },
  };
}
