import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DatabaseFailureScreen } from '../features/failures/DatabaseFailureScreen';
import { RecoveryBoundary } from '../features/failures/RecoveryBoundary';
import type { Services } from '../services/services';
import { AppContextContext } from '../state/useAppContext';
import { ThemeProvider } from '../ui/theme/ThemeProvider';
import { useAppFonts } from '../ui/theme/useAppFonts';
import { FormatterProvider } from './FormatterProvider';
import { SharedDataProvider } from './SharedDataProvider';
import { useStartup } from './useStartup';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the fonts and the database are ready. The splash screen covers the wait. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const areFontsReady = useAppFonts();
  const { startup, retryStartup } = useStartup(services);
  const isReady = areFontsReady && startup.status !== 'pending';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (startup.status === 'failed') {
    return (
      <ThemeProvider appearance="system">
        <DatabaseFailureScreen services={services} error={startup.error} onRetry={retryStartup} />
      </ThemeProvider>
    );
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <AppContextContext value={startup.context}>
          <QueryClientProvider client={startup.queryClient}>
            <FormatterProvider>
              <SharedDataProvider>
                <RecoveryBoundary>{children}</RecoveryBoundary>
              </SharedDataProvider>
            </FormatterProvider>
          </QueryClientProvider>
        </AppContextContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
