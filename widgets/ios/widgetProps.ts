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

function createEntries(timeline: TimelineEntry<Card>[]) {
  return timeline.map(({ fromAt, card }) => ({ date: new Date(fromAt), props: createProps(card) }));
}

/**
 * The widgets by name, as plugins/withWearables.ts declares them. WidgetKit renders `initialProps`
 * as the placeholder while it loads `entries`; without them the widget function gets no props.
 */
export function createIosWidgets({ publishedAt, nextShift, timer, week }: Snapshot) {
  return {
    NextShift: {
      initialProps: createProps(createExpiredCard('nextShift')),
      entries: createEntries(nextShift),
    },
    ClockTimer: {
      initialProps: createTimerProps(createExpiredCard('timer')),
      entries: [{ date: new Date(publishedAt), props: createTimerProps(timer) }],
    },
    Week: { initialProps: createProps(createExpiredCard('week')), entries: createEntries(week) },
  };
}
