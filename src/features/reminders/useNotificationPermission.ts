import type { AppContext } from '../../services/services';
import { useAppQuery } from '../../state/useAppQuery';
import { useCommand } from '../../state/useCommand';

async function requestMissingPermission({ notifications }: AppContext): Promise<void> {
  const permission = await notifications.getPermission();
  if (permission === 'askable') await notifications.requestPermission();
  if (permission === 'inexact') await notifications.requestExactAlarms();
  if (permission === 'blocked') await notifications.openSystemSettings();
}

/** `permission` is undefined until it has loaded. */
export function useNotificationPermission() {
  const { data: permission, refetch } = useAppQuery(
    ['notificationPermission'],
    ({ notifications }) => notifications.getPermission(),
  );
  const request = useCommand(requestMissingPermission, { onSuccess: () => void refetch() });
  return { permission, requestPermission: () => request.run() };
}
