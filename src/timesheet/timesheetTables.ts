import Fraction from 'fraction.js';
import { groupBy } from '../domain/collections';
import type { MinuteTotals } from '../domain/pay/minuteTotals';
import type { LeaveRow, Report, SessionRow } from '../domain/pay/report';
import type { CurrencyPay } from '../domain/pay/totalPay';
import { toLocalDate } from '../domain/time/zonedTime';
import { formatHours } from '../i18n/durations';
import type { Formatter } from '../i18n/formatter';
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
  formatRowDate: (date: string) => string;
}

function createTextColumn(title: string, weight: number): TableColumn {
  return { title, weight, align: 'left' };
}

function createNumberColumn(title: string, weight: number): TableColumn {
  return { title, weight, align: 'right' };
}

function formatMinutes({ workedMin, unpaidBreakMin, paidMin, overtimeMin }: MinuteTotals) {
  return [workedMin, unpaidBreakMin, paidMin, overtimeMin].map(formatHours);
}

export function createPayTable(pay: CurrencyPay[], { formatter }: TimesheetContext): Table {
  return {
    title: t('timesheet.pay'),
    columns: [
      createTextColumn(t('timesheet.columns.item'), 48),
      createNumberColumn(t('timesheet.columns.hours'), 12),
      createNumberColumn(t('timesheet.columns.rate'), 20),
      createNumberColumn(t('timesheet.columns.amount'), 20),
    ],
    rows: pay.flatMap(({ currency, gross, lines }): TableRow[] => [
      ...lines.map((line) => ({
        cells: [
          getPayLineLabel(line),
          formatHours(line.durationMin),
          `× ${formatter.formatRate(line.rate, currency)}`,
          formatter.formatMoney(line.amount, currency),
        ],
      })),
      {
        cells: [t('timesheet.gross', { currency }), '', '', formatter.formatMoney(gross, currency)],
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
  const grossTexts = [...groupBy(sessionRows, (row) => row.currency)].map(([currency, group]) => {
    const gross = group.reduce((sum, row) => sum.add(row.gross), new Fraction(0));
    return formatter.formatMoney(gross.toString(), currency);
  });
  const totalCells = [t('timesheet.total'), '', ...formatMinutes(totals), grossTexts.join(' + ')];
  return {
    title: t('timesheet.sessions'),
    columns: [
      createTextColumn(t('timesheet.columns.date'), 17),
      createTextColumn(t('timesheet.columns.times'), 24),
      createNumberColumn(t('common.figures.worked'), 10),
      createNumberColumn(t('timesheet.columns.breaks'), 11),
      createNumberColumn(t('common.figures.paid'), 11),
      createNumberColumn(t('common.figures.overtime'), 11),
      createNumberColumn(t('common.figures.gross'), 16),
    ],
    rows: [...rows, { cells: totalCells, isTotal: true }],
  };
}

export function createLeaveTable(leaveRows: LeaveRow[], context: TimesheetContext): Table {
  return {
    title: t('timesheet.leave'),
    columns: [
      createTextColumn(t('timesheet.columns.date'), 17),
      createTextColumn(t('timesheet.columns.kind'), 45),
      createNumberColumn(t('common.figures.paid'), 11),
      createNumberColumn(t('common.figures.gross'), 27),
    ],
    rows: leaveRows.map(({ leave, gross, currency }) => ({
      cells: [
        context.formatRowDate(leave.date),
        [t(`leave.kinds.${leave.kind}`), ...context.listWorkplaceFacts(leave.workplaceId)].join(
          ' · ',
        ),
        formatHours(leave.paidMin),
        context.formatter.formatMoney(gross, currency),
      ],
    })),
  };
}
