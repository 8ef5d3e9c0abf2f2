import type { Template } from '../domain/records/template';
import { isOvernight } from '../domain/roster/templateShift';
import type { Formatter } from './formatter';

/** `22:00 – 06:00 +1` */
export function formatTemplateTimes(
  times: Pick<Template, 'startTime' | 'endTime'>,
  { formatLocalTime }: Formatter,
): string {
  const mark = isOvernight(times) ? '\u00A0+1' : '';
  return `${formatLocalTime(times.startTime)} – ${formatLocalTime(times.endTime)}${mark}`;
}
