import type { Leave } from '../domain/records/leave';
import { SHIFT_COLOURS } from '../domain/shiftColours';
import { formatHours } from './durations';
import { t } from './translate';

const LEAVE_STYLES = {
  vacation: { icon: 'beach', colour: SHIFT_COLOURS.green.light },
  sick: { icon: 'medical-bag', colour: SHIFT_COLOURS.red.light },
  other: { icon: 'calendar-remove-outline', colour: SHIFT_COLOURS.gray.light },
} as const;

/** How leave is named and coloured wherever it appears. `colour` is a stored, light-theme colour. */
export function getLeaveIdentity(kind: Leave['kind']) {
  return { ...LEAVE_STYLES[kind], name: t(`leave.kinds.${kind}`) };
}

/** `7:30 paid` or `Unpaid`. */
export function formatLeavePay(paidMin: number): string {
  return paidMin > 0 ? t('leave.paidHours', { hours: formatHours(paidMin) }) : t('leave.unpaid');
}
