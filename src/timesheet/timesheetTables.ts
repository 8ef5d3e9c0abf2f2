import { groupBy } from '../domain/collections';
import type { MinuteTotals } from '../domain/pay/minuteTotals';
import { sumDecimals } from '../domain/pay/money';
import type { LeaveRow, Report, SessionRow } from '../domain/pay/report';
import type { CurrencyPay } from '../domain/pay/totalPay';
import type { LocalDate } from '../domain/time/localDate';
import { MINUTES_PER_HOUR } from '../domain/time/units';
import { toLocalDate } from '../domain/time/zonedTime';
import { formatHours } from '../i18n/durations';
import type { Formatter } from '../i18n/formatter';
import type { timesheet } from '../i18n/messages/timesheet';
import { getPayLineLabel } from '../i18n/payLines';
import { t } from '../i18n/translate';
import { describeSession } from './describeSession';
import type { Table, TableColumn, TableRow } from './timesheet';

export interface TimesheetContext {
  /** For the device's time zone. */
  formatter: Formatter;
  getZoneFormatter: (timezone: string) => Formatter;
  /** The workplace's name, or nothing when the timesheet covers only one. */
  listWorkplaceFacts: (workplaceId: string) => string[];
  /** Adds the year when the timesheet covers more than one. */
  formatRowDate: (date: LocalDate) => string;
}

/** A column's title, and its `weight`. */
type ColumnSpec = [name: keyof typeof timesheet.columns, weight: number];

/** Text is aligned left, and precedes the numbers, which are aligned right. */
function createColumns(textColumns: ColumnSpec[], numberColumns: ColumnSpec[]): TableColumn[] {
  return [...textColumns, ...numberColumns].map(([name, weight], index) => ({
    title: t(`timesheet.columns.${name}`),
    weight,
    align: index < textColumns.length ? 'left' : 'right',
  }));
}

function formatMinutes({ workedMin, unpaidBreakMin, paidMin, overtimeMin }: MinuteTotals) {
  return [workedMin, unpaidBreakMin, paidMin, overtimeMin].map(formatHours);
}

function addWorkplaceName(label: string, workplaceId: string, context: TimesheetContext): string {
  return [label, ...context.listWorkplaceFacts(workplaceId)].join(' · ');
}

export function createPayTable(pay: CurrencyPay[], context: TimesheetContext): Table {
  const { formatDecimal, formatMoney, formatRate } = context.formatter;
  return {
    title: t('timesheet.pay'),
    columns: createColumns(
      [['item', 44]],
      [
        ['hours', 10],
        ['decimalHours', 14],
        ['rate', 16],
        ['amount', 16],
      ],
    ),
    rows: pay.flatMap(({ currency, gross, lines }): TableRow[] => [
      ...lines.map((line) => ({
        cells: [
          addWorkplaceName(getPayLineLabel(line), line.workplaceId, context),
          formatHours(line.durationMin),
          formatDecimal((line.durationMin / MINUTES_PER_HOUR).toFixed(2)),
          `× ${formatRate(line.rate, currency)}`,
          formatMoney(line.amount, currency),
        ],
      })),
      {
        cells: [t('timesheet.gross', { currency }), '', '', '', formatMoney(gross, currency)],
        isTotal: true,
      },
    ]),
  };
}

export function createSessionRow(row: SessionRow, context: TimesheetContext): TableRow {
  const { timezone, workplaceId } = row.session;
  const formatter = context.getZoneFormatter(timezone);
  const facts = [
    ...context.listWorkplaceFacts(workplaceId),
    ...(timezone === context.formatter.timezone ? [] : [t('timesheet.timezone', { timezone })]),
  ];
  return {
    cells: [
      context.formatRowDate(toLocalDate(row.startAt, timezone)),
      formatter.formatTimeRange(row),
      ...formatMinutes(row.minutes),
      formatter.formatMoney(row.gross, row.currency),
    ],
    details: describeSession(row, facts, formatter),
  };
}

export function createSessionTable(
  rows: TableRow[],
  { totals, sessionRows }: Report,
  { formatter }: TimesheetContext,
): Table {
  const grossTexts = [...groupBy(sessionRows, (row) => row.currency)].map(([currency, group]) =>
    formatter.formatMoney(sumDecimals(group.map(({ gross }) => gross)), currency),
  );
  const totalCells = [t('timesheet.total'), '', ...formatMinutes(totals), grossTexts.join(' + ')];
  return {
    title: t('timesheet.sessions'),
    columns: createColumns(
      [
        ['date', 17],
        ['times', 24],
      ],
      [
        ['worked', 10],
        ['breaks', 11],
        ['paid', 11],
        ['overtime', 11],
        ['gross', 16],
      ],
    ),
    rows: [...rows, { cells: totalCells, isTotal: true }],
  };
}

export function createLeaveTable(leaveRows: LeaveRow[], context: TimesheetContext): Table {
  return {
    title: t('timesheet.leave'),
    columns: createColumns(
      [
        ['date', 17],
        ['kind', 45],
      ],
      [
        ['paid', 11],
        ['gross', 27],
      ],
    ),
    rows: leaveRows.map(({ leave, gross, currency }) => ({
      cells: [
        context.formatRowDate(leave.date),
        addWorkplaceName(t(`leave.kinds.${leave.kind}`), leave.workplaceId, context),
        formatHours(leave.paidMin),
        context.formatter.formatMoney(gross, currency),
      ],
    })),
  };
}
