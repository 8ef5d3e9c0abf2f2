import { removeTemplate } from '../../commands/removeTemplate';
import { t } from '../../i18n/translate';
import type { TemplateDetails } from '../../queries/getTemplate';
import { useCommand } from '../../state/useCommand';
import { useUndoToast } from '../../state/useUndoToast';
import { OverflowMenu } from '../../ui/overlays/OverflowMenu';

export function TemplateMenu({
  template,
  isInUse,
  onRemoved,
}: TemplateDetails & { onRemoved: () => void }) {
  const showUndoToast = useUndoToast();
  const remove = useCommand(removeTemplate, {
    onSuccess({ outcome, previous }) {
      showUndoToast(t(`templates.outcomes.${outcome}`, { name: template.name }), previous);
      onRemoved();
    },
  });
  if (isInUse && template.archived) return null;
  return (
    <OverflowMenu
      actions={[
        {
          label: t(isInUse ? 'templates.archive' : 'templates.delete'),
          description: isInUse ? t('templates.archiveHint') : undefined,
          icon: isInUse ? 'archive-outline' : 'trash-can-outline',
          isDestructive: !isInUse,
          onPress: () => remove.run(template.id),
        },
      ]}
    />
  );
}
