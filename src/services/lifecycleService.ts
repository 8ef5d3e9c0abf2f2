export interface LifecycleService {
  /**
   * Calls `listener` on each return to the foreground, and when the time zone changes while the app
   * is there. Returns a function that unsubscribes.
   */
  subscribeToForeground: (listener: () => void) => () => void;
}
