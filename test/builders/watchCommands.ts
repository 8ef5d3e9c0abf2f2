import { randomUUID } from 'node:crypto';
import type { ClockAction, WatchCommand } from '../../src/domain/wearables/watchCommand';
import { parseInstant } from './entities';

/** `time` is `HH:mm` on 2027-01-19, or `YYYY-MM-DD HH:mm`, in UTC. */
export function buildWatchCommand(
  action: ClockAction,
  time: string,
  overrides: Partial<WatchCommand> = {},
): WatchCommand {
  const tappedAt = parseInstant(time.length === 5 ? `2027-01-19 ${time}` : time);
  return { version: 1, id: randomUUID(), action, tappedAt, previousId: null, ...overrides };
}

/** Links `commands` as a watch does that gets no acknowledgement between the taps. */
export function linkWatchCommands(commands: readonly WatchCommand[]): WatchCommand[] {
  return commands.map((command, index) => ({
    ...command,
    previousId: commands[index - 1]?.id ?? null,
  }));
}
