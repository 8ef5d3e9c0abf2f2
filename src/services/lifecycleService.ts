export interface LifecycleService {
  /** Calls `listener` on each return to the foreground, and returns a function that unsubscribes. */
  subscribeToForeground: (listener: () => void) => () => void;
}
