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
  let interval: ReturnType<typeof setInterval> | undefined;

  function notifyListeners() {
    timezone = deviceTime.getTimezone();
    for (const listener of [...listeners]) listener();
  }

  // Timers also run while a watch or a widget keeps the app awake in the background.
  function updatePolling(state: typeof AppState.currentState) {
    clearInterval(interval);
    if (state === 'background') return;
    interval = setInterval(() => {
      if (deviceTime.getTimezone() !== timezone) notifyListeners();
    }, TIMEZONE_POLL_INTERVAL_MS);
  }

  updatePolling(AppState.currentState);
  const subscription = AppState.addEventListener('change', (state) => {
    updatePolling(state);
    if (state === 'active') notifyListeners();
  });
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
