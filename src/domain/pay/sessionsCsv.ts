import Papa from 'papaparse';
import { z } from 'zod';
import type { Workplace } from '../records/workplace';
import { findById } from '../referenceData';
import type { Instant } from '../time/instant';
import { toLocalDate, toLocalTime } from '../time/zonedTime';
import type { Report, SessionRow } from './report';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

/** papaparse's default pattern misses a formula in a cell that has several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const dateTimeCell = z.string().regex(/^\d{4}-\d{2}-\d{2} \d{2}:\d{2}$/);
const minutesCell = z.int().min(0);

/** The key order is the column order. */
const csvRowSchema = z.object({
  date: z.iso.date(),
  workplace: z.string(),
  start: dateTimeCell,
  end: dateTimeCell,
  worked_min: minutesCell,
  unpaid_break_min: minutesCell,
  paid_min: minutesCell,
  overtime_min: minutesCell,
  est_gross: z.string().regex(/^\d+(\.\d+)?$/),
  currency: z.string().regex(/^[A-Z]{3}$/),
  note: z.string(),
});

const COLUMNS = Object.keys(csvRowSchema.shape);
const IS_TEXT_COLUMN = COLUMNS.map((name) => !name.endsWith('_min') && name !== 'est_gross');

function toCsvRow(row: SessionRow, workplaces: readonly Workplace[]) {
  const { session, minutes } = row;
  const formatDateTime = (instant: Instant) =>
    `${toLocalDate(instant, session.timezone)} ${toLocalTime(instant, session.timezone)}`;
  return csvRowSchema.parse({
    date: toLocalDate(row.startAt, session.timezone),
    workplace: findById(workplaces, session.workplaceId)?.name ?? '',
    start: formatDateTime(row.startAt),
    end: formatDateTime(row.endAt),
    worked_min: minutes.workedMin,
    unpaid_break_min: minutes.unpaidBreakMin,
    paid_min: minutes.paidMin,
    overtime_min: minutes.overtimeMin,
    est_gross: row.gross,
    currency: row.currency,
    note: session.note,
  } satisfies z.input<typeof csvRowSchema>);
}

/** An RFC 4180 file with a header and one row for each session of `report`, oldest first. */
export function createSessionsCsv(report: Report, workplaces: readonly Workplace[]): string {
  const rows = report.sessionRows.map((row) => toCsvRow(row, workplaces));
  const body = Papa.unparse(rows, {
    columns: COLUMNS,
    header: false,
    newline: LINE_BREAK,
    quotes: IS_TEXT_COLUMN,
    escapeFormulae: FORMULA_PATTERN,
  });
  const header = BYTE_ORDER_MARK + COLUMNS.join(',') + LINE_BREAK;
  return rows.length === 0 ? header : header + body + LINE_BREAK;
}
