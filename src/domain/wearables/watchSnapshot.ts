import type { MessageCard, ShiftCard, Snapshot, TimelineEntry } from './snapshot';

type WatchCard =
  | Pick<MessageCard, 'message'>
  | (Pick<ShiftCard, 'startAt' | 'name' | 'workplaceName' | 'dayText' | 'timeRangeText'> & {
      colour: { dark: string };
    });

/** The fields that a watch reads. Wear OS can relay them through Google's servers. */
export interface WatchSnapshot extends Pick<
  Snapshot,
  'version' | 'publishedAt' | 'isPro' | 'watch'
> {
  /** Empty without Pro. */
  nextShift: TimelineEntry<WatchCard>[];
}

function createWatchCard(card: ShiftCard | MessageCard): WatchCard {
  if (card.kind !== 'shift') return { message: card.message };
  const { startAt, name, workplaceName, dayText, timeRangeText, colour } = card;
  return { startAt, name, workplaceName, dayText, timeRangeText, colour: { dark: colour.dark } };
}

/** A locked watch shows neither shifts nor the clock, so it gets neither. */
export function createWatchSnapshot(snapshot: Snapshot): WatchSnapshot {
  const { version, publishedAt, isPro, nextShift, watch } = snapshot;
  return {
    version,
    publishedAt,
    isPro,
    nextShift: isPro
      ? nextShift.map(({ fromAt, card }) => ({ fromAt, card: createWatchCard(card) }))
      : [],
    watch: isPro ? watch : { ...watch, clock: { state: 'idle' } },
  };
}
