import { router } from 'expo-router';
import type { LeaveRow, SessionRow } from '../../domain/pay/report';
import { ROUNDING_INTERVALS_MIN } from '../../domain/records/payPolicy';
import { getDurationMin } from '../../domain/time/instant';
import type { LocalDate } from '../../domain/time/localDate';
import { toLocalDate } from '../../domain/time/zonedTime';
import { formatLeavePay, getLeaveIdentity } from '../../i18n/leaveIdentity';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { IconTile } from '../../ui/IconTile';
import { ShiftBadge } from '../../ui/ShiftBadge';
import { useFormatter } from '../../ui/useFormatter';
import { EarningRow } from './EarningRow';

const MAX_ROUNDING_LOSS_MIN = Math.max(...ROUNDING_INTERVALS_MIN);

/** What the rows of one report have in common. */
export interface RowFormat {
  formatRowDate: (date: LocalDate) => string;
  /** The rows belong to more than one workplace. */
  hasWorkplaceName: boolean;
}

export function SessionListRow({ row, format }: { row: SessionRow; format: RowFormat }) {
  const { formatTimeRange, timezone } = useFormatter();
  const { session, shift, minutes } = row;
  const identity = getShiftIdentity(
    { workplaceId: session.workplaceId, templateId: shift?.templateId ?? null },
    useReferenceData(),
  );
  const isPartial = getDurationMin(session) - minutes.workedMin > MAX_ROUNDING_LOSS_MIN;
  return (
    <EarningRow
      leading={<ShiftBadge identity={identity} kind="worked" />}
      title={format.formatRowDate(toLocalDate(row.startAt, timezone))}
      details={[
        formatTimeRange(row),
        ...(format.hasWorkplaceName ? [identity.workplaceName] : []),
        ...(isPartial ? [t('report.partOfSession')] : []),
      ]}
      pay={row}
      paidMin={minutes.paidMin}
      overtimeMin={minutes.overtimeMin}
      onPress={() => router.navigate(`/session/${session.id}`)}
    />
  );
}

export function LeaveListRow({ row, format }: { row: LeaveRow; format: RowFormat }) {
  const { id, date, kind, paidMin, workplaceId } = row.leave;
  const identity = getShiftIdentity({ workplaceId, templateId: null }, useReferenceData());
  const { name, icon, colour } = getLeaveIdentity(kind);
  return (
    <EarningRow
      leading={<IconTile icon={icon} storedColour={colour} />}
      title={format.formatRowDate(date)}
      details={[
        paidMin > 0 ? name : `${name} · ${formatLeavePay(paidMin)}`,
        ...(format.hasWorkplaceName ? [identity.workplaceName] : []),
      ]}
      pay={row}
      paidMin={paidMin}
      onPress={() => router.navigate(`/leave/${id}`)}
    />
  );
}
