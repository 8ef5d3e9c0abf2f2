import {
  findCurrentCard,
  type MessageCard,
  type ShiftCard,
  type Snapshot,
  type WeekCard,
} from '../../src/domain/wearables/snapshot';
import type { Instant } from '../../src/domain/time/instant';
import { createExpiredCard } from '../../src/queries/snapshot/messageCards';
import type { ColourScheme } from '../widgetTheme';
import { MessageWidget } from './MessageWidget';
import { NextShiftWidget } from './NextShiftWidget';
import { WeekWidget } from './WeekWidget';

/** The widgets that are drawn from TypeScript. The timer widget is Kotlin, in widgets/timer. */
export const ANDROID_WIDGET_NAMES = ['NextShift', 'Week'];

export function renderAndroidWidget(widgetName: string, snapshot: Snapshot | null, now: Instant) {
  const key = widgetName === 'Week' ? 'week' : 'nextShift';
  const card =
    findCurrentCard<ShiftCard | WeekCard | MessageCard>(snapshot?.[key] ?? [], now) ??
    createExpiredCard(key);

  function renderCard(scheme: ColourScheme) {
    if (card.kind === 'shift') return <NextShiftWidget card={card} scheme={scheme} />;
    if (card.kind === 'week') return <WeekWidget card={card} scheme={scheme} />;
    return <MessageWidget card={card} scheme={scheme} />;
  }

  return { light: renderCard('light'), dark: renderCard('dark') };
}
