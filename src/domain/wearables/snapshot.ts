import type { Instant } from '../time/instant';
import type { ClockAction } from './watchCommand';

/** Raised when a field that a watch reads is removed or changes its meaning. */
export const SNAPSHOT_VERSION = 1;

export interface ThemedColour {
  light: string;
  dark: string;
}

interface CardBase {
  title: string;
  /** The deep link that a tap on the widget opens. */
  url: string;
}

/** Replaces a widget's content when it has none, lacks Pro, or has outlived the snapshot. */
export interface MessageCard extends CardBase {
  kind: 'empty' | 'locked' | 'expired';
  message: string;
}

export interface ShiftCard extends CardBase {
  kind: 'shift';
  startAt: Instant;
  name: string;
  workplaceName: string;
  /** A Material Community icon name. */
  icon: string;
  colour: ThemedColour;
  /** `Today`, `Tomorrow` or a date, as of the timeline entry. */
  dayText: string;
  startText: string;
  endText: string;
  timeRangeText: string;
}

export interface TimerCard extends CardBase {
  kind: 'idle' | 'running' | 'onBreak';
  /** Where the ticking timer starts: the session's start, or the break's. Absent when idle. */
  startAt?: Instant;
  message: string;
  button: { label: string; url: string };
}

export interface DayTile {
  label: string;
  /** What a screen reader says for the day. */
  description: string;
  /** Absent on a day off. */
  work?: { icon: string; colour: ThemedColour; isWorked: boolean };
}

export interface WeekCard extends CardBase {
  kind: 'week';
  figures: { label: string; value: string }[];
  days: DayTile[];
}

/** A card is current from its `fromAt` until the next entry's. The first also covers earlier times. */
export interface TimelineEntry<Card> {
  fromAt: Instant;
  card: Card;
}

/** Never empty. The last card is a `MessageCard`, which stays until the next snapshot. */
type Timeline<Card> = TimelineEntry<Card | MessageCard>[];

export interface WatchData {
  clock: { state: TimerCard['kind']; startAt?: Instant; breakStartAt?: Instant; endsText?: string };
  /** The commands whose outcome `clock` already reflects. The watch stops sending them. */
  acknowledgedCommandIds: string[];
  noticeText?: string;
  labels: {
    actions: Record<ClockAction, string>;
    idle: string;
    running: string;
    onBreak: string;
    /** The watch replaces `%d` with the remaining minutes. */
    startsIn: string;
    waiting: string;
    lockedTitle: string;
    lockedMessage: string;
  };
}

/**
 * All that widgets and watches know, formatted and translated. It holds neither null nor
 * undefined, because iOS stores widget props in a property list.
 */
export interface Snapshot {
  version: typeof SNAPSHOT_VERSION;
  publishedAt: Instant;
  isPro: boolean;
  nextShift: Timeline<ShiftCard>;
  timer: TimerCard | MessageCard;
  week: Timeline<WeekCard>;
  watch: WatchData;
}

export function findCurrentCard<Card>(
  timeline: TimelineEntry<Card>[],
  now: Instant,
): Card | undefined {
  return (timeline.filter(({ fromAt }) => fromAt <= now).at(-1) ?? timeline[0])?.card;
}
