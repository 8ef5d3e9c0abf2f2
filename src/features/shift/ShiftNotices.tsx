import type { Shift } from '../../domain/records/shift';
import type { Instant } from '../../domain/time/instant';
import { toLocalDate } from '../../domain/time/zonedTime';
import { getLeaveIdentity } from '../../i18n/leaveIdentity';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { getShiftConflicts, type ShiftConflictParams } from '../../queries/getShiftConflicts';
import { useAppQuery } from '../../state/useAppQuery';
import { useNow } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { useFormatter } from '../../ui/useFormatter';

export function SkippedNotice({ startAt, onRestore }: { startAt: Instant; onRestore: () => void }) {
  const hasStarted = useNow() >= startAt;
  return (
    <Notice
      tone="info"
      icon="cancel"
      title={t(hasStarted ? 'shift.skipped.title' : 'shift.skipped.cancelledTitle')}
      message={t('shift.skipped.message')}
    >
      <Button variant="tonal" size="small" label={t('shift.skipped.restore')} onPress={onRestore} />
    </Notice>
  );
}

/** Warnings only: neither a clash nor leave prevents saving. */
export function ShiftConflictNotices(params: ShiftConflictParams) {
  const { formatDate, formatTimeRange, timezone } = useFormatter();
  const referenceData = useReferenceData();
  const query = useAppQuery(['shiftConflicts', params], (context) =>
    getShiftConflicts(context, params),
  );

  function describeShift(shift: Shift): string {
    return t('shift.clash.line', {
      name: getShiftIdentity(shift, referenceData).name,
      date: formatDate(toLocalDate(shift.startAt, timezone)),
      times: formatTimeRange(shift),
    });
  }

  return (
    <QueryView query={query}>
      {({ overlappingShifts, leave }) => (
        <>
          {overlappingShifts.length > 0 && (
            <Notice
              tone="warning"
              title={t('shift.clash.title', { count: overlappingShifts.length })}
              message={[...overlappingShifts.map(describeShift), t('shift.clash.footer')].join(
                '\n',
              )}
            />
          )}
          {leave && (
            <Notice
              tone="info"
              icon={getLeaveIdentity(leave.kind).icon}
              title={t('shift.onLeave.title')}
              message={t('shift.onLeave.message')}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
