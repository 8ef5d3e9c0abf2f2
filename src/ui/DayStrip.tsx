import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme/theme';

/** One bar a day, in its stored colour, or grey where that is null. Screen readers skip it. */
export function DayStrip({ colours }: { colours: readonly (string | null)[] }) {
  const { colors, getShiftColor } = useTheme();
  return (
    <View aria-hidden style={styles.strip}>
      {colours.map((colour, index) => (
        <View
          key={index}
          style={[styles.day, { backgroundColor: colour ? getShiftColor(colour) : colors.divider }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, maxWidth: 18, height: 8, borderRadius: 3 },
});
