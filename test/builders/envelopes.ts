import type { Envelope } from '@shift-planner/protocol';
import { randomUUID } from 'node:crypto';

/** A live record that the app decodes as a calendar. */
export function buildEnvelope(overrides: Partial<Envelope> = {}): Envelope {
  return {
    type: 'CalendarGroup',
    id: randomUUID(),
    updatedAt: '2027-01-19T08:00:00.000Z',
    deleted: false,
    data: overrides.deleted ? {} : { name: 'On call', colour: '#8A36CF' },
    ...overrides,
  };
}

export function buildEnvelopes(count: number, overrides: Partial<Envelope> = {}): Envelope[] {
  return Array.from({ length: count }, () => buildEnvelope(overrides));
}
