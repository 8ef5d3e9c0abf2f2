import { useState } from 'react';
import type { ProgressListener } from '../domain/progress';
import type { AppContext } from '../services/services';
import { useCommand } from './useCommand';

/** `useCommand` for a long job. `progress` is null unless the job is running and has reported. */
export function useProgressCommand<Result, Input = void>(
  command: (context: AppContext, onProgress: ProgressListener, input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
) {
  const [progress, setProgress] = useState<number | null>(null);
  const { run } = useCommand(
    (context, input: Input) =>
      command(context, setProgress, input).finally(() => setProgress(null)),
    { onSuccess },
  );
  return { run, progress };
}
