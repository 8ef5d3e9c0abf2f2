import { MS_PER_DAY } from '../../src/domain/time/units';
import { createDeepLink } from '../../src/domain/wearables/deepLink';
import type {
  MessageCard,
  ShiftCard,
  Snapshot,
  TimelineEntry,
  TimerCard,
  WeekCard,
} from '../../src/domain/wearables/snapshot';
import { wearables } from '../../src/i18n/messages/wearables';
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
    idleTimerText: wearables.widgets.timer.idleTime,
  };
}

function createTimerProps(card: Snapshot['timer']): WidgetProps {
  return { ...createProps(card), colours: TIMER_COLOURS, titleColour: getTimerTitleColour(card) };
}

/** Reads the messages directly, because i18next is not available to initialLayout.ts. */
function createInitialCard({ title }: { title: string }): MessageCard {
  return { kind: 'expired', title, message: wearables.widgets.expired, url: createDeepLink('/') };
}

/** What each widget shows before the first snapshot, and while WidgetKit loads its entries. */
export const INITIAL_PROPS = {
  NextShift: createProps(createInitialCard(wearables.widgets.nextShift)),
  ClockTimer: createTimerProps(createInitialCard(wearables.widgets.timer)),
  Week: createProps(createInitialCard(wearables.widgets.week)),
};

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

/** The widgets by name, as plugins/withWearables.ts declares them. */
export function createIosWidgets({ publishedAt, nextShift, timer, week }: Snapshot) {
  return {
    NextShift: {
      initialProps: INITIAL_PROPS.NextShift,
      entries: createEntries(nextShift, createProps),
    },
    ClockTimer: {
      initialProps: INITIAL_PROPS.ClockTimer,
      entries: createEntries([{ fromAt: publishedAt, card: timer }], createTimerProps),
    },
    Week: {
      initialProps: INITIAL_PROPS.Week,
      entries: createEntries(week, createProps),
    },
  };
}
