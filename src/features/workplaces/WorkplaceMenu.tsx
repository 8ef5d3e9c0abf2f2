import { deleteWorkplace } from '../../commands/deleteWorkplace';
import { setWorkplaceArchived } from '../../commands/setWorkplaceArchived';
import { findById } from '../../domain/referenceData';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { useReferenceData } from '../../state/useSharedData';
import { useUndoToast } from '../../state/useUndoToast';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { OverflowMenu, type MenuAction } from '../../ui/overlays/OverflowMenu';
import { useWorkplaceEditor } from './useWorkplaceEditor';

/** Archiving is stored at once, and leaves the unsaved edits as they are. */
function useArchive() {
  const { id } = useWorkplaceEditor().workplace;
  const isArchived = findById(useReferenceData().workplaces, id)?.archived ?? false;
  const { run } = useCommand(setWorkplaceArchived);
  return { isArchived, setArchived: (archived: boolean) => run({ id, archived }) };
}

export function ArchivedNotice() {
  const { isArchived, setArchived } = useArchive();
  if (!isArchived) return null;
  return (
    <Notice
      tone="info"
      icon="archive-outline"
      title={t('workplaces.menu.archivedTitle')}
      message={t('workplaces.menu.archivedMessage')}
    >
      <Button
        variant="tonal"
        size="small"
        label={t('workplaces.menu.restore')}
        onPress={() => setArchived(false)}
      />
    </Notice>
  );
}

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
