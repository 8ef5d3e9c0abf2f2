import { spawnSync } from 'node:child_process';

const BACKUP_PATH = 'test/fixtures/version1/backup.json';
const RANGE_ARGUMENTS = ['--from', '2027-01-19', '--to', '2027-01-19'];

function runReport(...args: string[]) {
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['run', '--silent', 'report', '--', ...args],
    { encoding: 'utf8' },
  );
  return { status, stdout, stderr };
}

test('the report command prints the totals as JSON', () => {
  expect(JSON.parse(runReport(BACKUP_PATH, ...RANGE_ARGUMENTS).stdout)).toMatchObject({
    scheduledMin: 450,
    workedMin: 480,
    unpaidBreakMin: 30,
    paidMin: 450,
    regularMin: 420,
    overtimeMin: 30,
    grossByCurrency: { USD: '155.00' },
  });
});

test('with --csv the report command prints the CSV export', () => {
  expect(runReport(BACKUP_PATH, ...RANGE_ARGUMENTS, '--csv').stdout.split('\r\n')[1]).toBe(
    '"2027-01-19","Hôpital Sainte-Anne","2027-01-19 09:00","2027-01-19 17:00",480,30,450,30,155.00,"USD","Handover, ""late"""',
  );
});

test.each([
  [['package.json', ...RANGE_ARGUMENTS], 'isn’t a Shift Planner backup'],
  [[BACKUP_PATH, '--from', '2027-02-30', '--to', '2027-03-01'], '--from must be a YYYY-MM-DD date'],
])('the report command refuses %j with its cause and exit status 1', (args, cause) => {
  expect(runReport(...args)).toEqual({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});
