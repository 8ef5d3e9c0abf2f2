import type { CrashReporter } from '../../services/crashReporter';

/** The SDK is evaluated only after the user has opted in, and never without a `dsn`. */
export function createCrashReporter(dsn: string | undefined, sendRequest = fetch): CrashReporter {
  let captureError: CrashReporter['reportError'] | null = null;
  let isOptedIn = false;

  return {
    async setEnabled(isEnabled) {
      isOptedIn = isEnabled;
      if (!isEnabled || !dsn) return;
      const { startSentry } = await import('./startSentry');
      captureError ??= startSentry({ dsn, sendRequest, isOptedIn: () => isOptedIn });
    },

    reportError(error) {
      captureError?.(error);
    },
  };
}
