import { buildSession, buildWorkplace, WORKPLACE_ID } from '../../test/builders/entities';
import { createTestContext } from '../../test/support/createTestContext';
import { encodeRecord } from '../domain/records/envelope';
import { deleteEntities, findEntity, saveEntities } from './entities';
import { findVersionsByKey, loadRecords } from './records';

async function readEnvelope({ database }, type, id) {
  const records = await database.read(async (reader) =>
    loadRecords(reader, await findVersionsByKey(reader, [{ type, id }])),
  );
  return encodeRecord(records[0]);
}

test('a saved entity reads back unchanged', async () => {
  const session = buildSession({ note: `Robert'); DROP TABLE sessions; --` });
  const { database } = await createTestContext({ entities: { Session: [session] } });

  expect(await database.read((reader) => findEntity(reader, 'Session', session.id))).toEqual(
    session,
  );
});

test('an edit is stamped after the previous version when the clock has moved back', async () => {
  const context = await createTestContext({
    now: '2027-01-19 09:00',
    entities: { Workplace: [buildWorkplace()] },
  });
  context.time.setNow(Date.parse('2027-01-01T00:00Z'));

  await context.database.write((writer) => saveEntities(writer, 'Workplace', [buildWorkplace()]));

  expect((await readEnvelope(context, 'Workplace', WORKPLACE_ID)).updatedAt).toBe(
    '2027-01-19T09:00:00.001Z',
  );
});

test('the tombstone of a session keeps only its state', async () => {
  const session = buildSession({ state: 'review', note: 'Private' });
  const context = await createTestContext({ entities: { Session: [session] } });

  await context.database.write((writer) => deleteEntities(writer, 'Session', [session.id]));

  const { deleted, data } = await readEnvelope(context, 'Session', session.id);
  expect({ deleted, data }).toEqual({ deleted: true, data: { state: 'review' } });
});

test('an invalid entity rolls back the whole transaction', async () => {
  const { database } = await createTestContext();

  const write = database.write(async (writer) => {
    await saveEntities(writer, 'Workplace', [buildWorkplace()]);
    await saveEntities(writer, 'Session', [buildSession({ endAt: null })]);
  });

  await expect(write).rejects.toThrow('must be after startAt');
  expect(await database.read((reader) => findEntity(reader, 'Workplace', WORKPLACE_ID))).toBeNull();
});

test('concurrent writes run one after the other', async () => {
  const { database } = await createTestContext({
    entities: { Workplace: [buildWorkplace({ name: 'A' })] },
  });
  const appendToName = (suffix) =>
    database.write(async (writer) => {
      const workplace = await findEntity(writer, 'Workplace', WORKPLACE_ID);
      await saveEntities(writer, 'Workplace', [{ ...workplace, name: workplace.name + suffix }]);
    });

  await Promise.all([appendToName('B'), appendToName('C')]);

  expect(
    await database.read((reader) => findEntity(reader, 'Workplace', WORKPLACE_ID)),
  ).toMatchObject({ name: 'ABC' });
});
