import { asc, desc, eq, inArray, ne } from 'drizzle-orm';
import type { WatchCommand, WatchCommandStatus } from '../domain/wearables/watchCommand';
import type { Reader, Writer } from './database';
import { watchCommands } from './schema/watchCommands';

export type StoredWatchCommand = typeof watchCommands.$inferSelect;

/** Bounds the snapshot's size. A watch resends a command that it misses here, which lists it again. */
const MAX_ACKNOWLEDGED_COUNT = 100;

/** A duplicate keeps its status. If it has an outcome, it only returns to the acknowledged ids. */
export async function storeWatchCommand(
  writer: Writer,
  { id, action, tappedAt, previousId }: WatchCommand,
): Promise<void> {
  await writer.orm
    .insert(watchCommands)
    .values({ id, action, tappedAt, previousId, status: 'waiting', updatedAt: writer.now })
    .onConflictDoUpdate({
      target: watchCommands.id,
      set: { updatedAt: writer.now },
      setWhere: ne(watchCommands.status, 'waiting'),
    });
  writer.changedTopics.add('watchCommands');
}

export async function setWatchCommandStatus(
  writer: Writer,
  id: string,
  status: WatchCommandStatus,
): Promise<void> {
  await writer.orm
    .update(watchCommands)
    .set({ status, updatedAt: writer.now })
    .where(eq(watchCommands.id, id));
  writer.changedTopics.add('watchCommands');
}

/**
 * Overwrites every field but `id` with a constant. A watch that has missed the acknowledgement
 * resends the command, which without its id would count as new and bring a deleted punch back.
 */
export async function eraseWatchCommands(writer: Writer): Promise<void> {
  await writer.orm
    .update(watchCommands)
    .set({ status: 'erased', action: 'clockIn', tappedAt: 0, previousId: null, updatedAt: 0 });
  writer.changedTopics.add('watchCommands');
}

export async function findWatchCommand(
  reader: Reader,
  id: string,
): Promise<StoredWatchCommand | null> {
  const [command] = await reader.orm.select().from(watchCommands).where(eq(watchCommands.id, id));
  return command ?? null;
}

/** The commands that have one of `statuses`, in tap order. */
export function listWatchCommands(
  reader: Reader,
  statuses: readonly Extract<WatchCommandStatus, 'waiting' | 'rejected'>[],
): Promise<StoredWatchCommand[]> {
  return reader.orm
    .select()
    .from(watchCommands)
    .where(inArray(watchCommands.status, statuses))
    .orderBy(asc(watchCommands.tappedAt));
}

/** The ids of the latest commands that have an outcome, newest first. */
export async function listAcknowledgedCommandIds(reader: Reader): Promise<string[]> {
  const rows = await reader.orm
    .select({ id: watchCommands.id })
    .from(watchCommands)
    .where(ne(watchCommands.status, 'waiting'))
    .orderBy(desc(watchCommands.updatedAt))
    .limit(MAX_ACKNOWLEDGED_COUNT);
  return rows.map(({ id }) => id);
}
