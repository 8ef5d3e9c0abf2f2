import type { Envelope } from '@shift-planner/protocol';

/** Positive if `first` has precedence: a saved session first, and then the later `updatedAt`. */
function compareWrites(first: Envelope, second: Envelope): number {
  const getRank = ({ data }: Envelope) => Number(data.state === 'saved');
  return (
    getRank(first) - getRank(second) || Date.parse(first.updatedAt) - Date.parse(second.updatedAt)
  );
}

/** Discarding an unsaved session counts: the device that saved it answers with its own version. */
function isEdit({ type, deleted, data }: Envelope): boolean {
  return !deleted || (type === 'Session' && data.state !== 'saved');
}

/** The simulation's oracle. It shares no code with the merge that it checks. */
export function createWriteHistory() {
  /** `pendingWrites` are those that no purged deletion has superseded. */
  const histories = new Map<string, { writes: Envelope[]; pendingWrites: Envelope[] }>();

  return {
    listIds: () => [...histories.keys()],

    addWrite(write: Envelope) {
      const history = histories.get(write.id) ?? { writes: [], pendingWrites: [] };
      // Sending a known version again is no new edit, and excuses no resurrection.
      if (history.writes.some((other) => JSON.stringify(other) === JSON.stringify(write))) return;
      history.writes.push(write);
      history.pendingWrites.push(write);
      histories.set(write.id, history);
    },

    /** After the purge of `id`'s tombstone, only an unacknowledged write can bring it back. */
    addPurge(id: string, unacknowledgedWrites: Envelope[]) {
      const history = histories.get(id);
      if (history) history.pendingWrites = unacknowledgedWrites.filter((write) => write.id === id);
    },

    /** The `data` that `id` may have once every device has synced. Null stands for deleted. */
    listAllowedData(id: string): (Envelope['data'] | null)[] {
      const { writes = [], pendingWrites = [] } = histories.get(id) ?? {};
      if (!pendingWrites.some(isEdit)) return [null];
      return writes
        .filter((write) => pendingWrites.every((other) => compareWrites(write, other) >= 0))
        .map(({ deleted, data }) => (deleted ? null : data));
    },
  };
}
