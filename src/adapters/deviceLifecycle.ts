import { AppState } from 'react-native';
import type { LifecycleService } from '../services/lifecycleService';
import { deviceTime } from './deviceTime';

/**
 * A phone that sets its zone automatically can change it in the foreground. expo-localization
 * reports that only through a hook, and on Android not at all, so the zone is polled.
 */
const TIMEZONE_POLL_INTERVAL_MS = 15_000;

const listeners = new Set<() => void>();
let stopObserving: (() => void) | undefined;

function startObserving(): () => void {
  let timezone = deviceTime.getTimezone();

  function notifyListeners() {
    timezone = deviceTime.getTimezone();
    for (const listener of [...listeners]) listener();
  }

  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') notifyListeners();
  });
  const interval = setInterval(() => {
    if (deviceTime.getTimezone() !== timezone) notifyListeners();
  }, TIMEZONE_POLL_INTERVAL_MS);
  return () => {
    subscription.remove();
    clearInterval(interval);
  };
}

export const deviceLifecycle: LifecycleService = {
  subscribeToForeground(listener) {
    if (listeners.size === 0) stopObserving = startObserving();
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) stopObserving?.();
    };
  },
};
