import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/overlays/Dialog';
import { SPACING } from '../../ui/theme/metrics';

interface TurnOffSyncDialogProps {
  onKeepCopy: () => void;
  onEraseCopy: () => void;
  onClose: () => void;
}

export function TurnOffSyncDialog({ onKeepCopy, onEraseCopy, onClose }: TurnOffSyncDialogProps) {
  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <Dialog title={t('sync.turnOff.title')} message={t('sync.turnOff.message')} onClose={onClose}>
      <View style={styles.buttons}>
        <Button label={t('sync.turnOff.keep')} onPress={() => closeAndRun(onKeepCopy)} />
        <Button
          variant="dangerText"
          label={t('sync.turnOff.erase')}
          onPress={() => closeAndRun(onEraseCopy)}
        />
        <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
