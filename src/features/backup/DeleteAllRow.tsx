import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteAllData } from '../../commands/deleteAllData';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { useDeviceState } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Dialog } from '../../ui/overlays/Dialog';
import { useToast } from '../../ui/overlays/ToastProvider';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { BackupButton } from './BackupButton';

function DeleteAllDialog({ onClose }: { onClose: () => void }) {
  const showToast = useToast();
  // Read once: a failed "everywhere" turns sync off, and must remain on offer for a retry.
  const [hasServerCopy] = useState(useDeviceState().syncEnabled);
  const deletion = useCommand(deleteAllData, {
    onSuccess(outcome) {
      if (outcome === 'serverUnavailable') {
        showToast({ isError: true, message: t('sync.eraseFailed') });
        return;
      }
      onClose();
      showToast({ message: t('backup.deleteAll.done') });
    },
  });

  return (
    <Dialog
      title={t('backup.deleteAll.title')}
      message={t('backup.deleteAll.message')}
      onClose={onClose}
    >
      {hasServerCopy && (
        <Text variant="caption" color="textSecondary">
          {t('backup.deleteAll.syncHint')}
        </Text>
      )}
      <View style={styles.buttons}>
        <BackupButton label={t('backup.deleteAll.backUpFirst')} />
        <Button
          variant="danger"
          label={t(`backup.deleteAll.${hasServerCopy ? 'thisDevice' : 'confirm'}`)}
          onPress={() => deletion.run('device')}
        />
        {hasServerCopy && (
          <Button
            variant="dangerText"
            label={t('backup.deleteAll.everywhere')}
            isLoading={deletion.isPending}
            onPress={() => deletion.run('everywhere')}
          />
        )}
        <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Dialog>
  );
}

export function DeleteAllRow() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('backup.deleteAll.label')}
        titleColor="error"
        leading={<IconTile icon="trash-can-outline" color="error" />}
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAllDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
