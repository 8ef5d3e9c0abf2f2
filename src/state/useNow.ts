import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import type { Instant } from '../domain/time/instant';
import type { LocalDate } from '../domain/time/localDate';
import { MS_PER_MINUTE } from '../domain/time/units';
import { toLocalDate } from '../domain/time/zonedTime';
import { useFormatter } from '../ui/useFormatter';
import { useAppContext } from './useAppContext';

/** Re-renders when `selectValue` changes, checked at each multiple of `intervalMs` while focused. */
function useClockValue<Value>(intervalMs: number, selectValue: (now: Instant) => Value): Value {
  const { time, lifecycle } = useAppContext();
  const isFocused = useIsFocused();

  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!isFocused) return () => undefined;
      let timeout: ReturnType<typeof setTimeout>;
      function scheduleTick() {
        timeout = setTimeout(
          () => {
            scheduleTick();
            onChange();
          },
          intervalMs - (time.getNow() % intervalMs),
        );
      }
      scheduleTick();
      const unsubscribe = lifecycle.subscribeToForeground(onChange);
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    },
    [intervalMs, isFocused, lifecycle, time],
  );
  return useSyncExternalStore(subscribe, () => selectValue(time.getNow()));
}

/** The current instant, truncated to `intervalMs`. Call it in the smallest component that shows it. */
export function useNow(intervalMs: number = MS_PER_MINUTE): Instant {
  return useClockValue(intervalMs, (now) => now - (now % intervalMs));
}

/** The device's local date. It re-renders only when the date changes. */
export function useToday(): LocalDate {
  const { timezone } = useFormatter();
  return useClockValue(MS_PER_MINUTE, (now) => toLocalDate(now, timezone));
}
