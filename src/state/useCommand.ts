import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { t } from '../i18n/translate';
import type { AppContext } from '../services/services';
import { useToast } from '../ui/overlays/ToastProvider';
import { useAppContext } from './useAppContext';

interface CommandOptions<Input, Result> {
  /** Called after the visible screens have refreshed. */
  onSuccess?: (result: Result, input: Input) => void;
  /** By default a run is ignored while another is pending, so that a double tap acts once. */
  allowsConcurrentRuns?: boolean;
}

/** drizzle wraps the driver's error in one of its own. */
function isDiskFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (/disk is full|ENOSPC|No space left/i.test(error.message) || isDiskFullError(error.cause))
  );
}

/** Runs a command from a screen. A failure shows an error and leaves the screen as it is. */
export function useCommand<Result, Input = void>(
  command: (context: AppContext, input: Input) => Promise<Result>,
  { onSuccess, allowsConcurrentRuns = false }: CommandOptions<Input, Result> = {},
) {
  const context = useAppContext();
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => command(context, input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError(error) {
      showToast({
        isError: true,
        message: t(`common.errors.${isDiskFullError(error) ? 'diskFull' : 'writeFailed'}`),
      });
    },
    onSettled() {
      isRunningRef.current = false;
    },
  });

  const run = useCallback(
    (input: Input) => {
      if (isRunningRef.current && !allowsConcurrentRuns) return;
      isRunningRef.current = true;
      mutate(input);
    },
    [allowsConcurrentRuns, mutate],
  );
  return { run, isPending };
}
