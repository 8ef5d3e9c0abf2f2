import { View } from 'react-native';
import { SHIFT_COLOURS } from '../../domain/shiftColours';
import { HeroCard } from '../../ui/Card';
import { useLayout } from '../../ui/layout/useLayout';
import { ShiftBadge } from '../../ui/ShiftBadge';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';

export const DAY_SHIFT = { icon: 'white-balance-sunny', colour: SHIFT_COLOURS.orange.light };
export const NIGHT_SHIFT = { icon: 'weather-night', colour: SHIFT_COLOURS.indigo.light };

/** Two days, two nights and four off: each week starts the cycle one day later. */
const CYCLE = [DAY_SHIFT, DAY_SHIFT, NIGHT_SHIFT, NIGHT_SHIFT, null, null, null, null];
const WEEK_INDEXES = [0, 1, 2, 3, 4];
const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const CELL_GAP = 6;
const SHORT_WINDOW_HEIGHT = 700;
const TALL_WINDOW_HEIGHT = 840;

/** As many weeks as leave room for the text under them. */
function getWeekCount({ height, isLargeText }: ReturnType<typeof useLayout>): number {
  if (isLargeText) return 2;
  if (height < SHORT_WINDOW_HEIGHT) return 3;
  return height < TALL_WINDOW_HEIGHT ? 4 : 5;
}

function DayOff({ size }: { size: number }) {
  const styles = useStyles();
  return <View style={[styles.dayOff, { width: size, height: size, borderRadius: size * 0.3 }]} />;
}

/** Weeks of a rotation, worked and then planned. `width` is that of the card. */
export function RosterIllustration({ width }: { width: number }) {
  const styles = useStyles();
  const weekCount = getWeekCount(useLayout());
  const size = Math.floor((width - 2 * SPACING.xl + CELL_GAP) / DAY_INDEXES.length) - CELL_GAP;
  return (
    <HeroCard style={styles.card}>
      {WEEK_INDEXES.slice(0, weekCount).map((weekIndex) => (
        <View key={weekIndex} aria-hidden style={styles.week}>
          {DAY_INDEXES.map((dayIndex) => {
            const identity = CYCLE[(weekIndex * DAY_INDEXES.length + dayIndex) % CYCLE.length];
            const kind = weekIndex < weekCount / 2 ? 'worked' : 'planned';
            return identity ? (
              <ShiftBadge key={dayIndex} identity={identity} kind={kind} size={size} />
            ) : (
              <DayOff key={dayIndex} size={size} />
            );
          })}
        </View>
      ))}
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: CELL_GAP, paddingVertical: SPACING.xxl },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  dayOff: { backgroundColor: colors.surfaceVariant, opacity: 0.55 },
}));
