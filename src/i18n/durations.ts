import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '../domain/time/units';
import { t } from './translate';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `7:30`, or `−0:15` for a negative `durationMin`. */
export function formatHours(durationMin: number): string {
  const absoluteMin = Math.abs(durationMin);
  const hours = Math.floor(absoluteMin / MINUTES_PER_HOUR);
  return `${durationMin < 0 ? '−' : ''}${hours}:${padTwoDigits(absoluteMin % MINUTES_PER_HOUR)}`;
}

/** `4:26:08` */
export function formatTimer(durationMs: number): string {
  const elapsedMs = Math.max(0, durationMs);
  const seconds = Math.floor((elapsedMs % MS_PER_MINUTE) / MS_PER_SECOND);
  return `${formatHours(Math.floor(elapsedMs / MS_PER_MINUTE))}:${padTwoDigits(seconds)}`;
}

/** `42 min`, `3 h 36 min`, or from two days on, `2 days 3 h`. */
export function formatDurationInWords(durationMin: number): string {
  const days = durationMin < 2 * MINUTES_PER_DAY ? 0 : Math.floor(durationMin / MINUTES_PER_DAY);
  const hours = Math.floor((durationMin - days * MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = days > 0 ? 0 : durationMin % MINUTES_PER_HOUR;
  const parts = [
    days > 0 && t('common.duration.days', { count: days }),
    hours > 0 && t('common.duration.hours', { count: hours }),
    (minutes > 0 || durationMin === 0) && t('common.duration.minutes', { count: minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}
