import { MS_PER_DAY } from '../../src/domain/time/units';
import type {
  MessageCard,
  ShiftCard,
  Snapshot,
  TimelineEntry,
  TimerCard,
  WeekCard,
} from '../../src/domain/wearables/snapshot';
import { formatTimer } from '../../src/i18n/durations';
import { createExpiredCard } from '../../src/queries/snapshot/messageCards';
import { CARD_COLOURS, getTimerTitleColour, MESSAGE_ICONS, TIMER_COLOURS } from '../widgetTheme';
import { SYMBOLS } from './symbols';

type Card = ShiftCard | TimerCard | WeekCard | MessageCard;

const RELOAD_DELAY_MS = 365 * MS_PER_DAY;

/** The widget function can import nothing, so its constants travel with each card. */
export interface WidgetProps {
  card: Card;
  colours: typeof CARD_COLOURS;
  /** Replaces the secondary text colour of the title. */
  titleColour?: string;
  symbols: typeof SYMBOLS;
  messageIcons: typeof MESSAGE_ICONS;
  idleTimerText: string;
}

function createProps(card: Card): WidgetProps {
  return {
    card,
    colours: CARD_COLOURS,
    symbols: SYMBOLS,
    messageIcons: MESSAGE_ICONS,
    idleTimerText: formatTimer(0),
  };
}

function createTimerProps(card: Snapshot['timer']): WidgetProps {
  return { ...createProps(card), colours: TIMER_COLOURS, titleColour: getTimerTitleColour(card) };
}

/**
 * expo-widgets has WidgetKit reload a timeline whose last date has passed, which spends the daily
 * reload budget on the same entries. So the last entry is repeated `RELOAD_DELAY_MS` later.
 */
function createEntries<EntryCard>(
  timeline: TimelineEntry<EntryCard>[],
  createCardProps: (card: EntryCard) => WidgetProps,
) {
  const repeatedEntries = timeline
    .slice(-1)
    .map(({ fromAt, card }) => ({ fromAt: fromAt + RELOAD_DELAY_MS, card }));
  return [...timeline, ...repeatedEntries].map(({ fromAt, card }) => ({
    date: new Date(fromAt),
    props: createCardProps(card),
  }));
}

/**
 * The widgets by name, as plugins/withWearables.ts declares them. WidgetKit renders `initialProps`
 * as the placeholder while it loads `entries`; without them the widget function gets no props.
 */
export function createIosWidgets({ publishedAt, nextShift, timer, week }: Snapshot) {
  return {
    NextShift: {
      initialProps: createProps(createExpiredCard('nextShift')),
      entries: createEntries(nextShift, createProps),
    },
    ClockTimer: {
      initialProps: createTimerProps(createExpiredCard('timer')),
      entries: createEntries([{ fromAt: publishedAt, card: timer }], createTimerProps),
    },
    Week: {
      initialProps: createProps(createExpiredCard('week')),
      entries: createEntries(week, createProps),
    },
  };
}
