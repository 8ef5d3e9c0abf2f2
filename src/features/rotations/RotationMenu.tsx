import { deleteRotation } from '../../commands/deleteRotation';
import { removeFutureShifts, type RotationRemoval } from '../../commands/removeFutureShifts';
import { undoRotationRemoval } from '../../commands/undoRotationRemoval';
import type { Rotation } from '../../domain/records/rotation';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { OverflowMenu, type MenuAction } from '../../ui/overlays/OverflowMenu';
import { useToast } from '../../ui/overlays/ToastProvider';

interface RotationMenuProps {
  rotation: Rotation;
  onRemoved: () => void;
}

export function RotationMenu({ rotation, onRemoved }: RotationMenuProps) {
  const showToast = useToast();
  const undo = useCommand(undoRotationRemoval);

  function finishRemoval(messageKey: 'removedFuture' | 'deleted', removal: RotationRemoval) {
    const count = removal.removedShifts.length - removal.addedShifts.length;
    showToast({
      message: t(`rotations.${messageKey}`, { count }),
      action: { label: t('common.undo'), onPress: () => undo.run(removal) },
    });
    onRemoved();
  }
  const removeFuture = useCommand(removeFutureShifts, {
    onSuccess: (removal) => finishRemoval('removedFuture', removal),
  });
  const remove = useCommand(deleteRotation, {
    onSuccess: (removal) => finishRemoval('deleted', removal),
  });

  const removeFutureAction: MenuAction = {
    label: t('rotations.removeFuture'),
    description: t('rotations.removeFutureHint'),
    icon: 'calendar-remove-outline',
    onPress: () => removeFuture.run(rotation.id),
  };
  const deleteAction: MenuAction = {
    label: t('rotations.delete'),
    description: t('rotations.deleteHint'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => remove.run(rotation.id),
  };
  const isStopped = rotation.lastGeneratedDate === null;
  return <OverflowMenu actions={isStopped ? [deleteAction] : [removeFutureAction, deleteAction]} />;
}
