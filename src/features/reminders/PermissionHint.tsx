import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import type { NotificationPermission } from '../../services/notificationService';
import type { AppContext } from '../../services/services';
import { useAppQuery } from '../../state/useAppQuery';
import { useCommand } from '../../state/useCommand';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { Divider } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/theme/metrics';

type LimitedPermission = Exclude<NotificationPermission, 'granted'>;

function requestAccess({ notifications }: AppContext, permission: LimitedPermission) {
  if (permission === 'askable') return notifications.requestPermission();
  if (permission === 'inexact') return notifications.requestExactAlarms();
  return notifications.openSystemSettings();
}

/** Follows a row of a `ListCard`. It renders nothing while reminders arrive on time. */
export function PermissionHint() {
  const { data: permission, refetch } = useAppQuery(
    ['notificationPermission'],
    ({ notifications }) => notifications.getPermission(),
  );
  const request = useCommand(requestAccess, { onSuccess: () => void refetch() });
  if (permission === undefined || permission === 'granted') return null;

  return (
    <>
      <Divider isInset />
      <ListRow
        title={t(`reminders.hints.${permission}.title`)}
        subtitle={t(`reminders.hints.${permission}.message`)}
        leading={
          <IconTile
            icon={permission === 'inexact' ? 'clock-alert-outline' : 'bell-off-outline'}
            color="statusBreak"
          />
        }
      />
      <View style={styles.action}>
        <Button
          variant="tonal"
          size="small"
          label={t(`reminders.hints.${permission}.action`)}
          onPress={() => request.run(permission)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
