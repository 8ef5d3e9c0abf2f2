import type { WatchSnapshot } from '../domain/wearables/watchSnapshot';

export interface WatchService {
  /** Replaces the watch's snapshot once the watch is reachable. Does nothing without a watch. */
  publishSnapshot(snapshot: WatchSnapshot): Promise<void>;
  /** The JSON text of each delivered, unacknowledged command, in no particular order. */
  readPendingCommands(): Promise<string[]>;
  /** Removes the commands from the phone's inbox. The watch learns of it from the snapshot. */
  acknowledgeCommands(ids: string[]): Promise<void>;
  /** Calls `listener` after each delivery, and returns a function that unsubscribes it. */
  subscribeToCommands(listener: () => void): () => void;
}
