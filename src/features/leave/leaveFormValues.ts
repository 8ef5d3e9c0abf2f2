import { sumReplacedMin, type LeaveDraft, type PaidDayRule } from '../../domain/leave/leaveDraft';
import type { Shift } from '../../domain/records/shift';

const DEFAULT_PAID_MIN = 480;

export interface LeaveFormValues extends Omit<LeaveDraft, 'pay' | 'note'> {
  isPaid: boolean;
  /** Null until the user chooses; the default then follows the planned shifts. */
  rule: PaidDayRule | null;
  dailyPaidMin: number | null;
}

/** One day is paid a number of hours. A range is paid as planned, or without shifts on weekdays. */
export function resolveLeavePay(
  values: LeaveFormValues,
  replacedShifts: readonly Shift[],
): LeaveDraft['pay'] {
  if (!values.isPaid) return null;
  const hasShifts = replacedShifts.length > 0;
  if (values.fromDate === values.toDate) {
    const defaultMin = hasShifts ? sumReplacedMin(replacedShifts) : DEFAULT_PAID_MIN;
    return { rule: 'everyDay', dailyPaidMin: values.dailyPaidMin ?? defaultMin };
  }
  return {
    rule: values.rule ?? (hasShifts ? 'planned' : 'weekdays'),
    dailyPaidMin: values.dailyPaidMin ?? DEFAULT_PAID_MIN,
  };
}
