import { removeWorkplaceShifts } from '../../commands/removeWorkplaceShifts';
import { setWorkplaceArchived } from '../../commands/setWorkplaceArchived';
import { undoRotationRemoval } from '../../commands/undoRotationRemoval';
import { findById } from '../../domain/referenceData';
import { t } from '../../i18n/translate';
import { getFutureShiftCount } from '../../queries/getFutureShiftCount';
import { useAppQuery } from '../../state/useAppQuery';
import { useCommand } from '../../state/useCommand';
import { useReferenceData } from '../../state/useSharedData';
import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { useToast } from '../../ui/overlays/ToastProvider';
import { useWorkplaceEditor } from './useWorkplaceEditor';

/** Archiving is stored at once, leaves the unsaved edits alone, and offers to remove future shifts. */
export function useArchive() {
  const { id } = useWorkplaceEditor().workplace;
  const isArchived = findById(useReferenceData().workplaces, id)?.archived ?? false;
  const confirm = useConfirm();
  const showToast = useToast();
  const { data: futureShiftCount = 0 } = useAppQuery(['futureShiftCount', id], (context) =>
    getFutureShiftCount(context, id),
  );

  const undo = useCommand(undoRotationRemoval);
  const removeShifts = useCommand(removeWorkplaceShifts, {
    onSuccess(removal) {
      showToast({
        message: t('workplaces.upcoming.removed', { count: removal.removedShifts.length }),
        action: { label: t('common.undo'), onPress: () => undo.run(removal) },
      });
    },
  });

  function confirmShiftRemoval() {
    confirm({
      title: t('workplaces.upcoming.title', { count: futureShiftCount }),
      message: t('workplaces.upcoming.message'),
      confirmLabel: t('workplaces.upcoming.confirm'),
      cancelLabel: t('workplaces.upcoming.keep'),
      isDestructive: true,
      onConfirm: () => removeShifts.run(id),
    });
  }

  const archive = useCommand(setWorkplaceArchived, {
    onSuccess(_result, { archived }) {
      if (archived && futureShiftCount > 0) confirmShiftRemoval();
    },
  });

  return {
    isArchived,
    futureShiftCount,
    setArchived: (archived: boolean) => archive.run({ id, archived }),
    confirmShiftRemoval,
  };
}
