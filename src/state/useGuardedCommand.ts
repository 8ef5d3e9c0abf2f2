import { useRef } from 'react';
import type { AppContext } from '../services/services';
import { useAppContext } from './useAppContext';
import { useCommand } from './useCommand';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * For buttons that replace each other, such as Clock In and Break. A command finishes between the
 * two taps of a double tap, so `useCommand` alone would run the second on the new button. The
 * returned function ignores a run during another, and for 600 ms after it.
 */
export function useGuardedCommand() {
  const { time } = useAppContext();
  const finishedAtRef = useRef(-Infinity);
  const { run } = useCommand(
    (context: AppContext, action: (context: AppContext) => Promise<void>) => action(context),
    {
      onSuccess() {
        finishedAtRef.current = time.getNow();
      },
    },
  );
  return <Result>(
    command: (context: AppContext) => Promise<Result>,
    onSuccess: (result: Result) => void,
  ) => {
    if (Math.abs(time.getNow() - finishedAtRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    run(async (context) => onSuccess(await command(context)));
  };
}
