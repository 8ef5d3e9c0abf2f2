import { toLocalDate } from '../../src/domain/time/zonedTime';
import type { LocalNotification } from '../../src/services/notificationService';
import { ListCard } from '../../src/ui/ListCard';
import { ListRow } from '../../src/ui/ListRow';
import { Section } from '../../src/ui/Section';
import { useFormatter } from '../../src/ui/useFormatter';
import { fakeServices } from '../preview/devServices';
import { PanelChoice } from './PanelChoice';

interface NotificationRowProps {
  label: string;
  notification: LocalNotification | undefined;
  onPress?: () => void;
}

function NotificationRow({ label, notification, onPress }: NotificationRowProps) {
  const { formatDate, formatTime, timezone } = useFormatter();
  if (!notification) return <ListRow title={label} value="None" />;
  const { fireAt, title, body } = notification;
  return (
    <ListRow
      title={`${label}: ${formatDate(toLocalDate(fireAt, timezone))}, ${formatTime(fireAt)}`}
      subtitle={`${title}\n${body}`}
      onPress={onPress}
    />
  );
}

export function NotificationControls() {
  const { notifications } = fakeServices;
  const pending = notifications.listPending();
  return (
    <>
      <PanelChoice
        title="Notification permission"
        options={{
          Granted: 'granted',
          'Not asked': 'askable',
          Denied: 'blocked',
          'No exact alarms': 'inexact',
        }}
        getValue={() => notifications.permission}
        onSelect={(permission) => Object.assign(notifications, { permission })}
      />
      <PanelChoice
        title="Answer to the permission prompt"
        options={{ Allow: 'granted', 'Don’t allow': 'blocked' }}
        getValue={() => notifications.promptOutcome}
        onSelect={(promptOutcome) => Object.assign(notifications, { promptOutcome })}
      />
      <Section title={`Notifications (${pending.length} pending when this panel opened)`}>
        <ListCard>
          <NotificationRow label="Next" notification={pending[0]} />
          <NotificationRow
            label="Last delivered"
            notification={notifications.listDelivered().at(-1)}
            onPress={() => notifications.tapNotification()}
          />
        </ListCard>
      </Section>
    </>
  );
}
