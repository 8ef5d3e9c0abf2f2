import { t } from '../../i18n/translate';
import type { SharedShift } from '../../queries/getSharedShifts';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { ShiftBadge } from '../../ui/ShiftBadge';
import { useFormatter } from '../../ui/useFormatter';

const PREVIEW_SHIFT_COUNT = 8;

export function CalendarFilePreview({ shifts }: { shifts: SharedShift[] }) {
  const { formatDate, formatTimeRange } = useFormatter();
  const remainingCount = shifts.length - PREVIEW_SHIFT_COUNT;
  return (
    <ListCard>
      <ListRow
        title={t('share.shiftCount', { count: shifts.length })}
        subtitle={t('share.calendarFileHint')}
        leading={<IconTile icon="calendar-export" />}
      />
      {shifts.slice(0, PREVIEW_SHIFT_COUNT).map((shift) => (
        <ListRow
          key={shift.id}
          title={shift.identity.description}
          subtitle={`${formatDate(shift.date)} · ${formatTimeRange(shift)}\n${shift.note}`.trim()}
          leading={<ShiftBadge identity={shift.identity} kind="planned" />}
        />
      ))}
      {remainingCount > 0 && (
        <ListRow
          title={t('share.moreShifts', { count: remainingCount })}
          titleColor="textSecondary"
        />
      )}
    </ListCard>
  );
}
