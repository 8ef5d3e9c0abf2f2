import { buildSession } from '../../../test/builders/entities';
import type { DecodedRecord } from '../records/envelope';
import type { Session } from '../records/session';
import { resolveConflict } from './resolveConflict';

const EDITED = { isDirty: true, restoredAt: null };

function buildRecord(state: Session['state'], updatedAt: number): DecodedRecord {
  const entity = buildSession({ id: 'session', state });
  return { type: 'Session', id: 'session', updatedAt, entity, extraData: null };
}

function buildTombstone(state: Session['state'], updatedAt: number): DecodedRecord {
  return { ...buildRecord(state, updatedAt), entity: null, extraData: { state } };
}

describe.each([
  ['running session', buildRecord('running', 2000)],
  ['session in review', buildRecord('review', 2000)],
  ['discard', buildTombstone('running', 2000)],
])('rule 9: against a newer %s', (_, unsaved) => {
  const saved = buildRecord('saved', 1000);

  test("the server's Save wins", () => {
    expect(resolveConflict(unsaved, saved, EDITED)).toBe(saved);
  });

  test.each([true, false])(
    "the device's Save wins with a new stamp, when isDirty is %s",
    (isDirty) => {
      expect(resolveConflict(saved, unsaved, { isDirty, restoredAt: null })).toEqual({
        ...saved,
        updatedAt: 2001,
      });
    },
  );
});

test("rule 9: the server's deletion of a saved session wins over a newer unsaved version", () => {
  const tombstone = buildTombstone('saved', 1000);
  expect(resolveConflict(buildRecord('review', 2000), tombstone, EDITED)).toBe(tombstone);
});

test("rule 9: the device's deletion of a saved session wins over a newer unsaved version", () => {
  const tombstone = buildTombstone('saved', 1000);
  expect(resolveConflict(tombstone, buildRecord('review', 2000), EDITED)).toEqual({
    ...tombstone,
    updatedAt: 2001,
  });
});
