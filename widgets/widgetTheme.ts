import type { MessageCard, Snapshot } from '../src/domain/wearables/snapshot';
import { DARK_COLORS, HERO_COLORS, LIGHT_COLORS, type Colors } from '../src/ui/theme/colors';

export type ColourScheme = 'light' | 'dark';

function selectColours({ surface, surfaceVariant, text, textSecondary, primary }: Colors) {
  return { surface, surfaceVariant, text, textSecondary, primary };
}

export const CARD_COLOURS = {
  light: selectColours(LIGHT_COLORS),
  dark: selectColours(DARK_COLORS),
};

/** The timer widget looks like Home's hero card. */
export const TIMER_COLOURS = {
  light: selectColours({ ...HERO_COLORS, surface: LIGHT_COLORS.heroSurface }),
  dark: selectColours({ ...HERO_COLORS, surface: DARK_COLORS.heroSurface }),
};

/** Material Community icon names. */
export const MESSAGE_ICONS: Record<MessageCard['kind'], string> = {
  empty: 'calendar-plus',
  locked: 'lock-outline',
  expired: 'refresh',
};

export function getTimerTitleColour({ kind }: Snapshot['timer']): string {
  if (kind === 'running') return HERO_COLORS.statusRunning;
  return kind === 'onBreak' ? HERO_COLORS.statusBreak : HERO_COLORS.textSecondary;
}
