import { restoreEntities } from '../commands/restoreEntities';
import type { EntitySet } from '../domain/records/recordTypes';
import { t } from '../i18n/translate';
import { useToast } from '../ui/overlays/ToastProvider';
import { useCommand } from './useCommand';

/** Returns a function that shows `message` with an Undo button, which stores `previousEntities` again. */
export function useUndoToast(): (message: string, previousEntities: EntitySet) => void {
  const showToast = useToast();
  const restore = useCommand(restoreEntities);
  return (message, previousEntities) => {
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => restore.run(previousEntities) },
    });
  };
}
