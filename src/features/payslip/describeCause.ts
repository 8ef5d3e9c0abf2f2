import type { LikelyCause } from '../../domain/payslip/likelyCauses';
import type { Workplace } from '../../domain/records/workplace';
import { toLocalDate } from '../../domain/time/zonedTime';
import { formatHours } from '../../i18n/durations';
import type { Formatter } from '../../i18n/formatter';
import { formatHoursAtRate, getPayLineLabel } from '../../i18n/payLines';
import { t } from '../../i18n/translate';
import type { IconName } from '../../ui/Icon';

/** The causes that the workplace's rate or rules may explain. */
const RULE_CAUSES: LikelyCause['kind'][] = [
  'noRate',
  'sameHours',
  'rateChange',
  'previousRate',
  'rounding',
  'overtime',
];

const CAUSE_ICONS: Record<LikelyCause['kind'], IconName> = {
  noRate: 'cash-remove',
  noSessions: 'calendar-blank-outline',
  missedShifts: 'calendar-question',
  unsavedSessions: 'content-save-alert-outline',
  equalsLine: 'equal',
  equalsSession: 'equal',
  crossesPeriod: 'weather-night',
  rateChange: 'trending-up',
  previousRate: 'trending-up',
  centRounding: 'approximately-equal',
  breaksPaid: 'coffee-outline',
  breaksDeducted: 'coffee-outline',
  rounding: 'timer-outline',
  hours: 'clock-outline',
  overtime: 'clock-plus-outline',
  sameHours: 'cash',
  afterTax: 'bank-outline',
  extraPay: 'gift-outline',
};

/** The values that the messages of `cause` interpolate. Each message uses only some of them. */
function getMessageValues(cause: LikelyCause, currency: string, formatter: Formatter) {
  const { formatDate, formatMoney } = formatter;
  const values = { amount: '', count: 0, date: '', hours: '', name: '', rate: '', terms: '' };
  if ('count' in cause) values.count = cause.count;
  if ('shift' in cause) values.date = formatDate(cause.shift.date);
  if ('date' in cause) values.date = formatDate(cause.date, 'dayMonth');
  if ('differenceMin' in cause) values.hours = formatHours(Math.abs(cause.differenceMin));
  if ('amount' in cause) values.amount = formatMoney(cause.amount, currency);
  if ('row' in cause) {
    values.amount = formatMoney(cause.row.gross, currency);
    values.date = formatDate(toLocalDate(cause.row.session.startAt, cause.row.session.timezone));
  }
  if ('rate' in cause) values.rate = formatter.formatRate(cause.rate, currency);
  if ('lines' in cause) {
    values.name = cause.lines.map(getPayLineLabel)[0] ?? '';
    values.terms = cause.lines
      .map((line) => formatHoursAtRate(line, currency, formatter))
      .join(' + ');
  }
  return values;
}

function getTitleKey(cause: LikelyCause) {
  if (cause.kind !== 'hours' && cause.kind !== 'overtime') return `${cause.kind}.title` as const;
  return `${cause.kind}.${cause.differenceMin < 0 ? 'lower' : 'higher'}` as const;
}

/** The screen on which the user can check or fix `cause`. */
function getPath(cause: LikelyCause, workplaceId: string): string | null {
  if ('shift' in cause) return `/session/new?date=${cause.shift.date}&shiftId=${cause.shift.id}`;
  if ('row' in cause) return `/session/${cause.row.session.id}`;
  if ('session' in cause) {
    return cause.session.state === 'review' ? `/session/${cause.session.id}` : null;
  }
  return RULE_CAUSES.includes(cause.kind) ? `/workplaces/${workplaceId}` : null;
}

export function describeCause(cause: LikelyCause, workplace: Workplace, formatter: Formatter) {
  const values = getMessageValues(cause, workplace.currency, formatter);
  return {
    title: t(`payslip.causes.${getTitleKey(cause)}`, values),
    message: t(`payslip.causes.${cause.kind}.message`, values),
    icon: CAUSE_ICONS[cause.kind],
    path: getPath(cause, workplace.id),
  };
}
