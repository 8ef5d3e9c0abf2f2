import type { PayLine } from '../domain/pay/totalPay';
import { formatHours } from './durations';
import type { Formatter } from './formatter';
import { t } from './translate';

/** `Base`, the premium's name, `Overtime extra` or `Paid leave`. */
export function getPayLineLabel({ kind, name }: Pick<PayLine, 'kind' | 'name'>): string {
  return name ?? t(`report.lines.${kind}`);
}

/** `32:00 × $40.00` */
export function formatHoursAtRate(line: PayLine, currency: string, formatter: Formatter): string {
  return `${formatHours(line.durationMin)}\u00A0×\u00A0${formatter.formatRate(line.rate, currency)}`;
}
