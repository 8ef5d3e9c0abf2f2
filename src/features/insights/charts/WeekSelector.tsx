import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { getTint } from '../../../ui/theme/colors';
import { RADIUS } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/theme';
import { MARKER_RADIUS, PLOT_INSETS } from './chartOptions';

interface WeekSelectorProps {
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
  chartWidth: number;
  weekCount: number;
}

/** Covers a weekly chart. A touch or a slide selects a week, and a second tap on it deselects. */
export function WeekSelector({
  chartWidth,
  weekCount,
  selectedIndex,
  onSelect,
}: WeekSelectorProps) {
  const styles = useStyles();
  const indexBeforeTouchRef = useRef<number | null>(null);
  const weekWidth = (chartWidth - PLOT_INSETS.right) / weekCount;

  function getTouchedIndex({ nativeEvent }: GestureResponderEvent) {
    return Math.min(Math.max(Math.floor(nativeEvent.locationX / weekWidth), 0), weekCount - 1);
  }

  return (
    <>
      {selectedIndex !== null && (
        <View style={styles.plot}>
          <View style={[styles.mask, { width: selectedIndex * weekWidth }]} />
          <View style={[styles.highlight, { width: weekWidth }]} />
          <View style={[styles.mask, styles.remainder]} />
        </View>
      )}
      <View
        testID="weekSelector"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) => {
          indexBeforeTouchRef.current = selectedIndex;
          onSelect(getTouchedIndex(event));
        }}
        onResponderMove={(event) => onSelect(getTouchedIndex(event))}
        onResponderRelease={(event) => {
          if (getTouchedIndex(event) === indexBeforeTouchRef.current) onSelect(null);
        }}
        // The scroll view took the touch, so it was not meant for the chart.
        onResponderTerminate={() => onSelect(indexBeforeTouchRef.current)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plot: {
    position: 'absolute',
    flexDirection: 'row',
    top: 0,
    left: 0,
    right: PLOT_INSETS.right,
    bottom: PLOT_INSETS.bottom - MARKER_RADIUS,
  },
  // Dimming the other weeks with a mask spares ECharts a render on every move of the finger.
  mask: { backgroundColor: colors.surface, opacity: 0.65 },
  remainder: { flex: 1 },
  highlight: { borderRadius: RADIUS.small, backgroundColor: getTint(colors.textSecondary) },
}));
