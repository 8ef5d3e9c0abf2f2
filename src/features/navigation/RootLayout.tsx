import { Stack } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from '../../ui/overlays/ConfirmProvider';
import { OverlayHost } from '../../ui/overlays/OverlayHost';
import { ToastProvider } from '../../ui/overlays/ToastProvider';
import { useReminderNavigation } from '../reminders/useReminderNavigation';
import { useOrientation } from './useOrientation';

// No screen is a native modal: on iOS one would cover the sheets, dialogs and toasts.
export function RootLayout() {
  useReminderNavigation();
  const orientation = useOrientation();
  return (
    <SafeAreaProvider>
      <ToastProvider>
        <OverlayHost>
          <ConfirmProvider>
            <Stack screenOptions={{ headerShown: false, orientation }} />
          </ConfirmProvider>
        </OverlayHost>
      </ToastProvider>
    </SafeAreaProvider>
  );
}
