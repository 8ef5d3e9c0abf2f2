import { deleteRotation } from '../../commands/deleteRotation';
import { removeFutureShifts, type RotationRemoval } from '../../commands/removeFutureShifts';
import type { Rotation } from '../../domain/records/rotation';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { useUndoToast } from '../../state/useUndoToast';
import { OverflowMenu } from '../../ui/overlays/OverflowMenu';

interface RotationMenuProps {
  rotation: Rotation;
  onRemoved: () => void;
}

export function RotationMenu({ rotation, onRemoved }: RotationMenuProps) {
  const showUndoToast = useUndoToast();

  function finishRemoval(messageKey: 'removedFuture' | 'deleted', removal: RotationRemoval) {
    showUndoToast(t(`rotations.${messageKey}`, { count: removal.Shift.length }), removal);
    onRemoved();
  }
  const removeFuture = useCommand(removeFutureShifts, {
    onSuccess: (removal) => finishRemoval('removedFuture', removal),
  });
  const remove = useCommand(deleteRotation, {
    onSuccess: (removal) => finishRemoval('deleted', removal),
  });

  return (
    <OverflowMenu
      actions={[
        {
          label: t('rotations.removeFuture'),
          description: t('rotations.removeFutureHint'),
          icon: 'calendar-remove-outline',
          onPress: () => removeFuture.run(rotation.id),
        },
        {
          label: t('rotations.delete'),
          description: t('rotations.deleteHint'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => remove.run(rotation.id),
        },
      ]}
    />
  );
}
