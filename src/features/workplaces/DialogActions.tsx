import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { SPACING } from '../../ui/theme/metrics';

interface DialogActionsProps {
  submitLabel: string;
  onSubmit: () => void;
  onCancel: () => void;
  removal?: { label: string; onPress: () => void };
}

export function DialogActions({ submitLabel, onSubmit, onCancel, removal }: DialogActionsProps) {
  return (
    <View style={styles.actions}>
      <ButtonRow>
        <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />
        <Button label={submitLabel} onPress={onSubmit} />
      </ButtonRow>
      {removal && <Button variant="dangerText" size="small" {...removal} />}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
