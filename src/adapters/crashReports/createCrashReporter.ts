import type { ReactNativeOptions } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { CrashReporter } from '../../services/crashReporter';
import { sanitizeEvent } from './sanitizeEvent';

type SentrySdk = typeof import('@sentry/react-native');

/** The SDK is evaluated only after the user has opted in, and never without a `dsn`. */
export function createCrashReporter(
  destination: Pick<ReactNativeOptions, 'dsn' | 'transport'>,
): CrashReporter {
  let sdk: SentrySdk | null = null;
  let isOptedIn = false;

  return {
    async setEnabled(isEnabled) {
      isOptedIn = isEnabled;
      if (!isEnabled || !destination.dsn || sdk) return;
      sdk = await import('@sentry/react-native');
      sdk.init({
        ...destination,
        release: Constants.expoConfig?.version,
        initialScope: {
          contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
        },
        // A native crash report would bypass `beforeSend`.
        enableNative: false,
        enableAutoSessionTracking: false,
        sendClientReports: false,
        maxBreadcrumbs: 0,
        beforeSend: (event) => (isOptedIn ? sanitizeEvent(event) : null),
      });
    },

    reportError(error) {
      sdk?.captureException(error);
    },
  };
}
