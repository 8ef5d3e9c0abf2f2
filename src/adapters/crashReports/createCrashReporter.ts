import type { CrashReporter } from '../../services/crashReporter';

export function createCrashReporter(): CrashReporter {
  return { setEnabled: () => undefined, reportError: () => undefined };
}
