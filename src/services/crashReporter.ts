export interface CrashReporter {
  /** While `isEnabled` is false, which is the initial state, nothing leaves the device. */
  setEnabled(isEnabled: boolean): Promise<void>;
  reportError(error: unknown): void;
}
