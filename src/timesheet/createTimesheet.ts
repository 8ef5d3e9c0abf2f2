import { getOrInsert } from '../domain/collections';
import type { Report } from '../domain/pay/report';
import { processInChunks, type ProgressListener } from '../domain/progress';
import type { Workplace } from '../domain/records/workplace';
import { findById } from '../domain/referenceData';
import type { LocalDate } from '../domain/time/localDate';
import { formatHours } from '../i18n/durations';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { t } from '../i18n/translate';
import { isCountedAsRecorded } from './describeSession';
import type { TableRow, Timesheet } from './timesheet';
import {
  createLeaveTable,
  createPayTable,
  createSessionRow,
  createSessionTable,
  type TimesheetContext,
} from './timesheetTables';

/** The regions that print on US Letter. */
const LETTER_REGION_PATTERN = /-(US|CA|MX|PH)\b/;

/** About 50 ms of formatting on an engine without a JIT. */
const ROWS_PER_CHUNK = 100;

function listFigures({ totals }: Report): Timesheet['figures'] {
  const minutesByName = [
    ['scheduled', totals.scheduledMin],
    ['worked', totals.workedMin],
    ['unpaidBreaks', totals.unpaidBreakMin],
    ['paid', totals.paidMin],
    ['regular', totals.regularMin],
    ['overtime', totals.overtimeMin],
  ] as const;
  // Without a roster, 0:00 scheduled would read as if none of the work had been due.
  const figures = totals.scheduledMin > 0 ? minutesByName : minutesByName.slice(1);
  return figures.map(([name, minutes]) => ({
    label: t(`common.figures.${name}`),
    value: formatHours(minutes),
  }));
}

interface TimesheetInput {
  report: Report;
  workplaces: readonly Workplace[];
  formatter: Formatter;
  today: LocalDate;
}

export async function createTimesheet(
  { report, workplaces, formatter, today }: TimesheetInput,
  onProgress: ProgressListener,
): Promise<Timesheet> {
  const { range, sessionRows, leaveRows } = report;
  const { formatDate, timezone, languageTag } = formatter;
  const getName = (id: string) => findById(workplaces, id)?.name ?? t('common.unknownWorkplace');
  const workplaceIds = new Set([
    ...sessionRows.map(({ session }) => session.workplaceId),
    ...leaveRows.map(({ leave }) => leave.workplaceId),
  ]);
  const isOneYear = range.fromDate.slice(0, 4) === range.toDate.slice(0, 4);
  const formattersByZone = new Map([[timezone, formatter]]);
  const context: TimesheetContext = {
    formatter,
    getZoneFormatter: (zone) =>
      getOrInsert(formattersByZone, zone, () => createFormatter(formatter, zone)),
    listWorkplaceFacts: (id) => (workplaceIds.size > 1 ? [getName(id)] : []),
    formatRowDate: (date) => formatDate(date, isOneYear ? 'short' : 'dayMonthYear'),
  };

  const rows: TableRow[] = [];
  await processInChunks(
    sessionRows,
    (chunk) => void rows.push(...chunk.map((row) => createSessionRow(row, context))),
    onProgress,
    ROWS_PER_CHUNK,
  );
  const tables = [
    createPayTable(
      report.pay.filter(({ lines }) => lines.length > 0),
      context,
    ),
    createSessionTable(rows, report, context),
    createLeaveTable(leaveRows, context),
  ];

  return {
    subject: [...workplaceIds].map(getName).join(', '),
    dates: [...new Set([range.fromDate, range.toDate])]
      .map((date) => formatDate(date, 'dayMonthYear'))
      .join(' – '),
    createdText: t('timesheet.created', { date: formatDate(today, 'dayMonthYear') }),
    paperSize: LETTER_REGION_PATTERN.test(languageTag) ? 'LETTER' : 'A4',
    figures: listFigures(report),
    tables: tables.filter((table) => table.rows.length > 0),
    footnotes: [
      t('timesheet.footnotes.estimate'),
      t('timesheet.footnotes.units', { timezone }),
      ...(sessionRows.every(isCountedAsRecorded) ? [] : [t('timesheet.footnotes.recorded')]),
    ],
  };
}
