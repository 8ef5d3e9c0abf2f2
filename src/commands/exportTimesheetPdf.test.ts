/**
 * The Node build of unicode-properties, which PDFKit loads, needs `import.meta`, and Jest lacks it.
 * @jest-environment-options {"customExportConditions": ["browser"]}
 */
import { readFontFiles } from '../../dev/node/readFontFiles';
import {
  buildBreak,
  buildLeave,
  buildPayPolicy,
  buildSession,
  buildWorkplace,
  parseInstant,
} from '../../test/builders/entities';
import { buildSessionAt, parseTimes } from '../../test/builders/pay';
import { createTestContext } from '../../test/support/createTestContext';
import { readPdfPages } from '../../test/support/readPdfPages';
import type { EntitySet } from '../domain/records/recordTypes';
import { listDates } from '../domain/time/localDate';
import { exportTimesheetPdf } from './exportTimesheetPdf';

const RANGE = { fromDate: '2027-01-01', toDate: '2027-03-01' };
const DAILY_SESSIONS = listDates(RANGE).map((date) =>
  buildSessionAt(`${date} 09:00-17:00`, { note: `note-${date}` }),
);

/** One 09:00–17:00 session at 20.00, unless `entities` replace it. */
async function exportPdf(entities: EntitySet = {}, languageTag = 'en-US') {
  const context = await createTestContext({
    locale: { languageTag },
    entities: {
      Workplace: [buildWorkplace()],
      PayPolicy: [buildPayPolicy()],
      Session: [buildSession()],
      ...entities,
    },
  });
  context.files.fonts = readFontFiles();
  const fractions: number[] = [];
  const outcome = await exportTimesheetPdf(context, (fraction) => fractions.push(fraction), {
    range: RANGE,
  });
  return { outcome, fractions, sharedFiles: context.files.sharedFiles };
}

async function exportPages(entities?: EntitySet, languageTag?: string) {
  const [file] = (await exportPdf(entities, languageTag)).sharedFiles;
  return readPdfPages(file?.content as Uint8Array);
}

async function exportText(entities?: EntitySet) {
  return (await exportPages(entities)).join(' ');
}

test('a range without sessions shares nothing', async () => {
  expect(await exportPdf({ Session: [] })).toMatchObject({
    outcome: 'noSessions',
    sharedFiles: [],
  });
});

test('a session is listed with its figures and its break', async () => {
  const text = await exportText({ Session: [buildSession({ breaks: [buildBreak()] })] });

  expect(text).toContain(
    'Tue, Jan 19 09:00 – 17:00 8:00 0:30 7:30 0:00 $150.00 Unpaid break 12:00 – 12:30',
  );
});

test('the hours × rate lines add up to the gross', async () => {
  const text = await exportText({ PayPolicy: [buildPayPolicy({ dailyOTThresholdMin: 360 })] });

  expect(text).toContain(
    'Base 8:00 8.00 × $20.00 $160.00 Overtime extra 2:00 2.00 × $10.00 $20.00 Estimated gross (USD) $180.00',
  );
});

test('with two workplaces, each line names its own', async () => {
  const text = await exportText({
    Workplace: [buildWorkplace(), buildWorkplace({ id: 'cafe', name: 'Corner Café' })],
    PayPolicy: [buildPayPolicy(), buildPayPolicy({ workplaceId: 'cafe' })],
    Session: [buildSession(), buildSessionAt('2027-01-20 09:00-11:20', { workplaceId: 'cafe' })],
  });

  expect(text).toMatch(/Base · Riverside Hospital 8:00 .* Base · Corner Café 2:20 2.33/);
});

test('a corrected session shows its original punches', async () => {
  const session = buildSession({
    source: 'clock',
    clockInAt: parseInstant('2027-01-19 08:52'),
    clockOutAt: parseInstant('2027-01-20 06:10'),
  });

  expect(await exportText({ Session: [session] })).toContain(
    'Original punches: in 08:52, out Wed, Jan 20 06:10',
  );
});

test('a rounded session also shows its recorded times', async () => {
  const text = await exportText({
    PayPolicy: [buildPayPolicy({ roundingIntervalMin: 15 })],
    Session: [buildSessionAt('2027-01-19 08:55-17:04')],
  });

  expect(text).toMatch(/09:00 – 17:00 8:00 .* Recorded as 08:55 – 17:04/);
});

test('a break that lies after the last date is not listed', async () => {
  const breaks = [buildBreak(parseTimes('2027-03-02 02:00-02:30'))];
  const Session = [buildSessionAt('2027-03-01 22:00-06:00', { breaks })];

  expect(await exportText({ Session })).not.toContain('Unpaid break 02:00');
});

test('the signature shares its page with the total', async () => {
  const pages = await exportPages({ Session: DAILY_SESSIONS.slice(0, 8) });

  expect(pages.at(-1)).toMatch(/^Sessions \(continued\) .* Total .* Signature/);
});

test('a session from another zone keeps its own times', async () => {
  const Session = [buildSessionAt('2027-01-19 09:00-17:00', { timezone: 'Asia/Tokyo' })];

  expect(await exportText({ Session })).toMatch(/09:00 – 17:00 .* Times in Asia\/Tokyo/);
});

test('leave has its own table', async () => {
  const text = await exportText({ Leave: [buildLeave({ date: '2027-01-20', kind: 'sick' })] });

  expect(text).toMatch(/Wed, Jan 20 Sick\D* 8:00 \$160\.00/);
});

test('accented, Greek and Cyrillic text is kept', async () => {
  const name = 'Café Łódź Νοσοκομείο Больница';

  expect(await exportText({ Workplace: [buildWorkplace({ name })] })).toContain(name);
});

test('characters that the font lacks are marked and explained', async () => {
  const text = await exportText({ Session: [buildSession({ note: 'Ward 病院 مشفى 🙂' })] });

  expect(text).toMatch(/Note: Ward □□ □□□□ □ .* □ stands for a character/);
});

test('a device in Japanese gets dates that the font can draw', async () => {
  const [page] = await exportPages({}, 'ja-JP');

  expect(page).toContain('Tue, Jan 19');
});

test('a note of 250 lines stays on one page', async () => {
  const Session = [buildSession({ note: 'a\n'.repeat(250) })];

  expect(await exportPages({ Session })).toHaveLength(1);
});

describe('with 60 sessions', () => {
  let pages: string[];
  beforeAll(async () => {
    pages = await exportPages({ Session: DAILY_SESSIONS });
  });

  test('each session appears once, oldest first', () => {
    expect(pages.join(' ').match(/note-\S+/g)).toEqual(DAILY_SESSIONS.map(({ note }) => note));
  });

  test('a later page repeats the column titles and has its number', () => {
    expect(pages[1]).toMatch(/^Sessions \(continued\) Date Start – end .* Page 2 of 5$/);
  });

  test('the reported progress moves by at most 15% at a time', async () => {
    const { fractions } = await exportPdf({ Session: DAILY_SESSIONS });
    const steps = fractions.map((fraction, index) => fraction - (fractions[index - 1] ?? 0));

    expect(Math.max(...steps)).toBeLessThanOrEqual(0.15);
  });

  test('the reported progress rises to 1', async () => {
    const { fractions } = await exportPdf({ Session: DAILY_SESSIONS });

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });
});
