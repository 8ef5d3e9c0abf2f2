import { useRef } from 'react';
import type { AppContext } from '../services/services';
import { useAppContext } from './useAppContext';
import { useCommand } from './useCommand';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * For buttons that replace each other, such as Clock In and Break. A command can finish between the
 * two taps of a double tap, so `useCommand` alone would run the second on the new button. The
 * returned function ignores a call during a run, and for 600 ms after the previous call.
 */
export function useGuardedCommand() {
  const { time } = useAppContext();
  const tappedAtRef = useRef(-Infinity);
  const { run } = useCommand((context, action: (context: AppContext) => Promise<void>) =>
    action(context),
  );
  return <Result>(
    command: (context: AppContext) => Promise<Result>,
    onSuccess: (result: Result) => void,
  ) => {
    const now = time.getNow();
    // The difference is negative after the device's clock was set back.
    if (Math.abs(now - tappedAtRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    tappedAtRef.current = now;
    run(async (context) => onSuccess(await command(context)));
  };
}
