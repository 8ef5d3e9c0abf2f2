import type { CrashReporter } from '../../src/services/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  isEnabled: boolean;
  /** Every reported error, whether or not reports are enabled. */
  errors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reporter: FakeCrashReporter = {
    isEnabled: false,
    errors: [],
    setEnabled(isEnabled) {
      reporter.isEnabled = isEnabled;
      return Promise.resolve();
    },
    reportError(error) {
      reporter.errors.push(error);
    },
  };
  return reporter;
}
