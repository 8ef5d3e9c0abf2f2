import { sumBy } from '../../domain/collections';
import { listLeaveDays, type LeaveDraft } from '../../domain/leave/leaveDraft';
import type { Shift } from '../../domain/records/shift';
import { formatLeavePay, getLeaveIdentity } from '../../i18n/leaveIdentity';
import { t } from '../../i18n/translate';
import { useToday } from '../../state/useNow';
import { IconTile } from '../../ui/IconTile';
import { SummaryCard } from '../../ui/SummaryCard';
import { useFormatter } from '../../ui/useFormatter';

interface LeaveSummaryProps {
  draft: LeaveDraft;
  replacedShifts: readonly Shift[];
  /** False while the dates of `draft` have an error, which leaves nothing to total. */
  isValid: boolean;
}

export function LeaveSummary({ draft, replacedShifts, isValid }: LeaveSummaryProps) {
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const { name, icon, colour } = getLeaveIdentity(draft.kind);
  const days = isValid ? listLeaveDays(draft, replacedShifts) : [];
  const paidMin = sumBy(days, (day) => day.paidMin);
  const dates = formatDateRange(draft, today);
  const caption =
    replacedShifts.length > 0
      ? t('leave.replacesShifts', { count: replacedShifts.length })
      : t('leave.replacesNoShift');
  return (
    <SummaryCard
      badge={<IconTile icon={icon} storedColour={colour} />}
      title={name}
      subtitle={isValid ? `${dates} · ${t('leave.dayCount', { count: days.length })}` : dates}
      figure={isValid ? formatLeavePay(paidMin) : t('leave.checkDates')}
      caption={isValid ? caption : undefined}
    />
  );
}
