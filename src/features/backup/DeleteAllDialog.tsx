import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteAllData, type DeletionScope } from '../../commands/deleteAllData';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/fields/FieldError';
import { Dialog } from '../../ui/overlays/Dialog';
import { useToast } from '../../ui/overlays/ToastProvider';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useSyncStatus } from '../sync/useSyncStatus';
import { BackupButton } from './BackupButton';

/** At a larger text size the labels wrap, and push Cancel out of view. */
const MAX_BUTTON_SCALE = 1.5;

export function DeleteAllDialog({ onClose }: { onClose: () => void }) {
  const showToast = useToast();
  const { status } = useSyncStatus();
  // Read once: a failed "everywhere" turns sync off, and must remain on offer for a retry.
  const [hasServerCopy] = useState(status.kind !== 'off' || status.hasServerCopy);
  const [scope, setScope] = useState<DeletionScope | null>(null);
  const [error, setError] = useState<string>();
  const deletion = useCommand(deleteAllData, {
    onSuccess(outcome) {
      if (outcome === 'serverUnavailable') {
        setError(t('backup.deleteAll.serverUnavailable'));
        return;
      }
      onClose();
      showToast({ message: t('backup.deleteAll.done') });
    },
  });
  // The request cannot be cancelled. If the dialog closed, a later punch would be deleted too.
  const isErasing = deletion.isPending && scope === 'everywhere';

  function startDeletion(chosenScope: DeletionScope) {
    setScope(chosenScope);
    setError(undefined);
    deletion.run(chosenScope);
  }

  return (
    <Dialog
      title={t('backup.deleteAll.title')}
      message={t('backup.deleteAll.message')}
      onClose={() => {
        if (!isErasing) onClose();
      }}
    >
      {hasServerCopy && !error && (
        <Text variant="caption" color="textSecondary">
          {t('backup.deleteAll.syncHint')}
        </Text>
      )}
      <FieldError error={error} />
      <View style={styles.buttons}>
        <BackupButton
          maxScale={MAX_BUTTON_SCALE}
          label={t('backup.deleteAll.backUpFirst')}
          isDisabled={isErasing}
        />
        <Button
          variant="danger"
          maxScale={MAX_BUTTON_SCALE}
          label={t(`backup.deleteAll.${hasServerCopy ? 'thisDevice' : 'confirm'}`)}
          isDisabled={isErasing}
          onPress={() => startDeletion('device')}
        />
        {hasServerCopy && (
          <Button
            variant="dangerText"
            maxScale={MAX_BUTTON_SCALE}
            label={t('backup.deleteAll.everywhere')}
            isLoading={isErasing}
            onPress={() => startDeletion('everywhere')}
          />
        )}
        <Button
          variant="neutral"
          maxScale={MAX_BUTTON_SCALE}
          label={t('common.cancel')}
          isDisabled={isErasing}
          onPress={onClose}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
