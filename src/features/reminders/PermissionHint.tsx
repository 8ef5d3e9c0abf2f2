import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { Divider } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/theme/metrics';
import { useNotificationPermission } from './useNotificationPermission';

/** Follows a row of a `ListCard`. It renders nothing while reminders arrive on time. */
export function PermissionHint() {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <>
      <Divider isInset />
      <ListRow
        title={t(`reminders.hints.${permission}.title`)}
        subtitle={t(`reminders.hints.${permission}.message`)}
        leading={
          <IconTile
            icon={permission === 'inexact' ? 'bell-alert-outline' : 'bell-off-outline'}
            color="statusBreak"
          />
        }
      />
      <View style={styles.action}>
        <Button
          variant="tonal"
          size="small"
          label={t(`reminders.hints.${permission}.action`)}
          onPress={requestPermission}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
