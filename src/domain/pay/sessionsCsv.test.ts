import Papa from 'papaparse';
import {
  buildBreak,
  buildLeave,
  buildSession,
  buildWorkplace,
} from '../../../test/builders/entities';
import { buildSessionAt, type PayInputOverrides } from '../../../test/builders/pay';
import { computeTestReport } from '../../../test/pay/computeTestReport';
import { createSessionsCsv } from './sessionsCsv';

const HEADER =
  '\uFEFFdate,workplace,start,end,worked_min,unpaid_break_min,paid_min,overtime_min,est_gross,currency,note\r\n';

function createCsv(input: PayInputOverrides) {
  return createSessionsCsv(computeTestReport(input), input.workplaces ?? [buildWorkplace()]);
}

function parseRows(input: PayInputOverrides) {
  return Papa.parse<Record<string, string>>(createCsv(input), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

test('the file has a byte order mark, a header, quoted text and unquoted numbers', () => {
  const sessions = [buildSession({ breaks: [buildBreak()], note: 'Café' })];
  expect(createCsv({ sessions })).toBe(
    `${HEADER}"2027-01-19","Riverside Hospital","2027-01-19 09:00","2027-01-19 17:00",480,30,450,0,150.00,"USD","Café"\r\n`,
  );
});

test('leave has no row', () => {
  expect(createCsv({ leaves: [buildLeave()] })).toBe(HEADER);
});

test('rows are oldest first', () => {
  const sessions = [buildSessionAt('2027-01-21 09:00-10:00'), buildSession()];
  expect(parseRows({ sessions }).map(({ date }) => date)).toEqual(['2027-01-19', '2027-01-21']);
});

test('times are rounded, clipped to the range, and in the zone of the session', () => {
  const sessions = [buildSessionAt('2027-01-17 22:00-06:04', { timezone: 'Asia/Tokyo' })];
  expect(parseRows({ policy: { roundingIntervalMin: 15 }, sessions })).toMatchObject([
    { date: '2027-01-18', start: '2027-01-18 00:00', end: '2027-01-18 06:00' },
  ]);
});

test('quotes, commas and line breaks in a note survive', () => {
  const note = 'Ward "B", late\nhandover';
  expect(parseRows({ sessions: [buildSession({ note })] })[0]?.note).toBe(note);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
  'a note of %j is escaped, so that no spreadsheet runs it',
  (note) => {
    expect(parseRows({ sessions: [buildSession({ note })] })[0]?.note).toBe(`'${note}`);
  },
);

test('a workplace name that looks like a formula is escaped', () => {
  const input = { workplaces: [buildWorkplace({ name: '@Home' })], sessions: [buildSession()] };
  expect(parseRows(input)[0]?.workplace).toBe("'@Home");
});
