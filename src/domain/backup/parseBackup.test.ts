import { buildWorkplace } from '../../../test/builders/entities';
import { MAX_BACKUP_BYTES } from './backupFile';
import { parseBackup } from './parseBackup';

function buildEnvelope(overrides = {}) {
  const { id, ...data } = buildWorkplace({ name: 'Café 東京' });
  return {
    type: 'Workplace',
    id,
    updatedAt: '2027-01-01T00:00:00Z',
    deleted: false,
    data,
    ...overrides,
  };
}

function buildBackupText(overrides = {}, indent = 0) {
  const file = {
    format: 'shift-planner-backup',
    version: 1,
    exportedAt: '2027-01-19T08:00:00Z',
    records: [buildEnvelope()],
  };
  return JSON.stringify({ ...file, ...overrides }, null, indent);
}

function parseContent(content: string | Buffer) {
  const bytes = Buffer.from(content);
  return parseBackup({ byteCount: bytes.length, readBytes: async () => bytes });
}

test.each([
  ['a byte order mark', `\uFEFF${buildBackupText()}`],
  ['indentation and CRLF line endings', buildBackupText({}, 4).replaceAll('\n', '\r\n')],
  ['+00:00 in place of Z', buildBackupText().replaceAll('Z"', '+00:00"')],
  ['escaped characters', buildBackupText().replace('é', '\\u00e9')],
  ['surrounding white space', `\n\t ${buildBackupText()}\n\n`],
])('a backup with %s reads like the original', async (_variant, content) => {
  expect(await parseContent(content)).toEqual(await parseContent(buildBackupText()));
});

test.each([
  ['an empty file', '', 'notBackup'],
  ['a CSV file', 'date,workplace\n2027-01-19,Ward', 'notBackup'],
  ['JSON of another format', '{"format": "other", "version": 1}', 'notBackup'],
  ['a file that is cut short', buildBackupText().slice(0, -20), 'damaged'],
  [
    'a file that is cut inside a character',
    Buffer.from(buildBackupText().replace(/京.*/, '')).subarray(0, -1),
    'damaged',
  ],
  ['a Latin-1 file', Buffer.from(buildBackupText(), 'latin1'), 'notUtf8'],
  ['an export date in words', buildBackupText({ exportedAt: 'today' }), 'invalidField'],
  [
    'a space in place of T',
    buildBackupText({ exportedAt: '2027-01-19 08:00:00Z' }),
    'invalidField',
  ],
  ['a version in quotes', buildBackupText({ version: '1' }), 'invalidField'],
  ['a newer version', buildBackupText({ version: 2, records: undefined }), 'newerVersion'],
])('%s is refused', async (_variant, content, code) => {
  await expect(parseContent(content)).rejects.toMatchObject({ problem: { code } });
});

test('an invalid record is named by its number and field', async () => {
  const invalidEnvelope = buildEnvelope({ data: { ...buildEnvelope().data, currency: 'dollars' } });

  await expect(
    parseContent(buildBackupText({ records: [buildEnvelope(), invalidEnvelope] })),
  ).rejects.toMatchObject({
    problem: { code: 'invalidRecord', recordNumber: 2, field: 'Workplace.currency' },
  });
});

test('a file over the limit is refused without being read', async () => {
  const readBytes = () => Promise.reject(new Error('readBytes was called'));

  await expect(parseBackup({ byteCount: MAX_BACKUP_BYTES + 1, readBytes })).rejects.toMatchObject({
    problem: { code: 'tooLarge' },
  });
});

test('of two versions of one record the newer is kept', async () => {
  const records = [buildEnvelope({ updatedAt: '2027-01-02T00:00:00Z' }), buildEnvelope()];

  expect((await parseContent(buildBackupText({ records }))).records).toMatchObject([
    { updatedAt: Date.parse('2027-01-02') },
  ]);
});

test('tombstones are left out', async () => {
  const records = [buildEnvelope({ deleted: true, data: {} })];

  expect((await parseContent(buildBackupText({ records }))).records).toEqual([]);
});
