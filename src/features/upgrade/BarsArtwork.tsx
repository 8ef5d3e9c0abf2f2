import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../ui/theme/theme';

const BAR_HEIGHTS_PERCENT = [76, 94, 90, 70, 100, 92, 56, 96, 86, 38, 88, 96];
const OVERTIME_BAR_INDEX = 8;
const MIN_OPACITY = 0.3;

interface BarsArtworkProps {
  /** Draws only this many of the last bars. */
  barCount?: number;
  style: StyleProp<ViewStyle>;
}

/** A decorative bar chart that brightens towards its end. */
export function BarsArtwork({ barCount = BAR_HEIGHTS_PERCENT.length, style }: BarsArtworkProps) {
  const { colors } = useTheme();
  const bars = BAR_HEIGHTS_PERCENT.map((percent, index) => ({
    height: `${percent}%` as const,
    backgroundColor: index === OVERTIME_BAR_INDEX ? colors.statusOvertime : colors.primary,
    opacity:
      index === OVERTIME_BAR_INDEX
        ? 1
        : MIN_OPACITY + ((1 - MIN_OPACITY) * index) / BAR_HEIGHTS_PERCENT.length,
  }));
  return (
    <View aria-hidden style={[styles.bars, style]}>
      {bars.slice(-barCount).map((bar, index) => (
        <View key={index} style={[styles.bar, bar]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: { flex: 1, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
});
