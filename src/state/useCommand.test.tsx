import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createTestContext } from '../../test/support/createTestContext';
import { ToastProvider } from '../ui/overlays/ToastProvider';
import { createQueryClient } from './queryClient';
import { AppContextContext } from './useAppContext';
import { useCommand } from './useCommand';

/** The command takes 100 ms, and `runAndWait` runs it and advances the clock by `durationMs`. */
async function renderCommand(options?: Parameters<typeof useCommand>[1]) {
  const context = await createTestContext();
  const queryClient = createQueryClient(context);
  const command = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const { result } = await renderHook(() => useCommand(command, options), {
    wrapper: ({ children }) => (
      <AppContextContext value={context}>
        <QueryClientProvider client={queryClient}>
          <ToastProvider>{children}</ToastProvider>
        </QueryClientProvider>
      </AppContextContext>
    ),
  });
  const runAndWait = (durationMs: number) =>
    act(async () => {
      result.current.run(undefined);
      await jest.advanceTimersByTimeAsync(durationMs);
    });
  return { command, runAndWait };
}

beforeEach(() => jest.useFakeTimers());

test('a run is ignored while another is pending', async () => {
  const { command, runAndWait } = await renderCommand();
  await runAndWait(50);
  await runAndWait(200);
  expect(command).toHaveBeenCalledTimes(1);
});

test('a run is accepted after the previous one has ended', async () => {
  const { command, runAndWait } = await renderCommand();
  await runAndWait(200);
  await runAndWait(200);
  expect(command).toHaveBeenCalledTimes(2);
});

test('allowsConcurrentRuns accepts a run while another is pending', async () => {
  const { command, runAndWait } = await renderCommand({ allowsConcurrentRuns: true });
  await runAndWait(50);
  await runAndWait(200);
  expect(command).toHaveBeenCalledTimes(2);
});
