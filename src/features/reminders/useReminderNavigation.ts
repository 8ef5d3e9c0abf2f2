import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAppContext } from '../../state/useAppContext';

/** A tapped reminder opens Home. A tap that launches the app needs nothing: it starts on Home. */
export function useReminderNavigation(): void {
  const { notifications } = useAppContext();
  useEffect(
    () =>
      notifications.subscribeToTaps(() => {
        if (router.canDismiss()) router.dismissTo('/');
        else router.navigate('/');
      }),
    [notifications],
  );
}
