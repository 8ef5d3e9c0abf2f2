import { deleteWorkplace } from '../../commands/deleteWorkplace';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { useUndoToast } from '../../state/useUndoToast';
import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { OverflowMenu, type MenuAction } from '../../ui/overlays/OverflowMenu';
import { useArchive } from './useArchive';
import { useWorkplaceEditor } from './useWorkplaceEditor';

export function WorkplaceMenu({ onDeleted }: { onDeleted: () => void }) {
  const { initial } = useWorkplaceEditor();
  const { isArchived, setArchived } = useArchive();
  const confirm = useConfirm();
  const showUndoToast = useUndoToast();
  const deletion = useCommand(deleteWorkplace, {
    onSuccess(result) {
      if (result === 'inUse') {
        confirm({
          title: t('workplaces.menu.inUseTitle'),
          message: t('workplaces.menu.inUseMessage'),
          confirmLabel: t(isArchived ? 'workplaces.menu.keepArchived' : 'workplaces.menu.archive'),
          onConfirm: () => setArchived(true),
        });
      } else {
        onDeleted();
        showUndoToast(t('workplaces.menu.deleted'), result);
      }
    },
  });

  const archiveAction: MenuAction = {
    label: t(isArchived ? 'workplaces.menu.restore' : 'workplaces.menu.archive'),
    description: isArchived ? undefined : t('workplaces.menu.archiveHint'),
    icon: isArchived ? 'archive-arrow-up-outline' : 'archive-outline',
    onPress: () => setArchived(!isArchived),
  };
  const deleteAction: MenuAction = {
    label: t('workplaces.menu.delete'),
    description: t('workplaces.menu.deleteHint'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => deletion.run(initial.workplace.id),
  };
  return (
    <OverflowMenu
      actions={initial.hasPricedWork ? [archiveAction] : [archiveAction, deleteAction]}
    />
  );
}
