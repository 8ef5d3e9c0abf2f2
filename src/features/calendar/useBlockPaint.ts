import type { ViewStyle } from 'react-native';
import type { CalendarEntry } from '../../domain/calendar/calendarDay';
import { getTint } from '../../ui/theme/colors';
import { useTheme } from '../../ui/theme/theme';

export type BlockKind = 'planned' | 'worked' | 'skipped' | 'leave';

export function getBlockKind(entry: CalendarEntry): BlockKind {
  return entry.kind === 'planned' && entry.status === 'skipped' ? 'skipped' : entry.kind;
}

/** Planned is outlined, worked is filled, skipped is dashed and leave is shaded. */
export function useBlockPaint(kind: BlockKind, storedColour: string) {
  const { colors, getShiftColor } = useTheme();
  const color = getShiftColor(storedColour);
  const paints: Record<BlockKind, { frame: ViewStyle; textColor: string; iconColor: string }> = {
    planned: {
      frame: { borderColor: color, backgroundColor: colors.surface },
      textColor: color,
      iconColor: color,
    },
    worked: {
      frame: { borderColor: color, backgroundColor: color },
      textColor: colors.onAccent,
      iconColor: colors.onAccent,
    },
    skipped: {
      frame: { borderColor: colors.outline, borderStyle: 'dashed' },
      textColor: colors.textSecondary,
      iconColor: colors.textSecondary,
    },
    leave: {
      frame: { borderWidth: 0, backgroundColor: getTint(color) },
      textColor: colors.text,
      iconColor: color,
    },
  };
  return paints[kind];
}
