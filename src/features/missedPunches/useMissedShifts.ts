import { router } from 'expo-router';
import { deleteSessions } from '../../commands/deleteSessions';
import { markShiftsWorked } from '../../commands/markShiftsWorked';
import { skipShift } from '../../commands/skipShift';
import type { Shift } from '../../domain/records/shift';
import { t } from '../../i18n/translate';
import { useAppContext } from '../../state/useAppContext';
import { useCommand } from '../../state/useCommand';
import { useGuardedCommand } from '../../state/useGuardedCommand';
import { useNow } from '../../state/useNow';
import { useUndoToast } from '../../state/useUndoToast';
import { useToast } from '../../ui/overlays/ToastProvider';

export type MissedShifts = ReturnType<typeof useMissedShifts>;

/** The members of `openShifts` that have ended, newest first, and the two answers for them. */
export function useMissedShifts(openShifts: readonly Shift[]) {
  const { haptics } = useAppContext();
  const now = useNow();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const runCommand = useGuardedCommand();
  const undoWorked = useCommand(deleteSessions);

  function markWorked(shifts: readonly Shift[]) {
    const shiftIds = shifts.map(({ id }) => id);
    runCommand(
      (context) => markShiftsWorked(context, shiftIds),
      ({ workedCount: count, sessionIds, conflictingSessionIds }) => {
        const [conflictId] = conflictingSessionIds;
        if (count > 0) {
          haptics.play('success');
          showToast({
            message: t(conflictId ? 'home.missed.partialToast' : 'home.missed.savedToast', {
              count,
            }),
            action: { label: t('common.undo'), onPress: () => undoWorked.run(sessionIds) },
          });
        } else if (conflictId) {
          showToast({
            isError: true,
            message: t('home.missed.conflictToast', { count: conflictingSessionIds.length }),
            action: {
              label: t('home.missed.open'),
              onPress: () => router.navigate(`/session/${conflictId}`),
            },
          });
        }
      },
    );
  }

  function markSkipped(shift: Shift) {
    runCommand(
      (context) => skipShift(context, shift.id),
      (previousEntities) => showUndoToast(t('home.missed.skippedToast'), previousEntities),
    );
  }

  const shifts = openShifts.filter(({ endAt }) => endAt <= now).reverse();
  return { shifts, markWorked, markSkipped };
}
