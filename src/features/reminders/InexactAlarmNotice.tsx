import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Android 14 denies exact alarms by default, and its notification prompt does not say so. Without
 * this notice, a user who turned reminders on would first learn of it from a late one.
 */
export function InexactAlarmNotice() {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission !== 'inexact') return null;
  return (
    <Notice
      tone="warning"
      icon="bell-alert-outline"
      title={t('reminders.hints.inexact.title')}
      message={t('reminders.hints.inexact.message')}
    >
      <Button
        variant="tonal"
        size="small"
        label={t('reminders.hints.inexact.action')}
        onPress={requestPermission}
      />
    </Notice>
  );
}
