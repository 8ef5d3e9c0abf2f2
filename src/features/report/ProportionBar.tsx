import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../ui/theme/metrics';

/** Decorative: the rows under it give the same figures as text. */
export function ProportionBar({ parts }: { parts: { weight: number; color: string }[] }) {
  return (
    <View aria-hidden style={styles.bar}>
      {parts.map(({ weight, color }, index) => (
        <View key={index} style={[styles.part, { flexGrow: weight, backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: RADIUS.full, overflow: 'hidden' },
  part: { flexBasis: 4, flexShrink: 1 },
});
