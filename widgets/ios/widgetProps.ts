import type {
  MessageCard,
  ShiftCard,
  Snapshot,
  TimerCard,
  WeekCard,
} from '../../src/domain/wearables/snapshot';
import { formatTimer } from '../../src/i18n/durations';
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

function createEntry(fromAt: number, card: Card, overrides: Partial<WidgetProps> = {}) {
  const props: WidgetProps = {
    card,
    colours: CARD_COLOURS,
    symbols: SYMBOLS,
    messageIcons: MESSAGE_ICONS,
    idleTimerText: formatTimer(0),
    ...overrides,
  };
  return { date: new Date(fromAt), props };
}

/** The WidgetKit timelines by widget name, as plugins/withWearables.ts declares them. */
export function createIosTimelines({ publishedAt, nextShift, timer, week }: Snapshot) {
  const timerStyle = { colours: TIMER_COLOURS, titleColour: getTimerTitleColour(timer) };
  return {
    NextShift: nextShift.map(({ fromAt, card }) => createEntry(fromAt, card)),
    ClockTimer: [createEntry(publishedAt, timer, timerStyle)],
    Week: week.map(({ fromAt, card }) => createEntry(fromAt, card)),
  };
}
