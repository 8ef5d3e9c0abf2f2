import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme/metrics';

export interface QuickFix {
  label: string;
  onPress: () => void;
}

/** One-tap fixes, under the error of a `FieldRow`. */
export function QuickFixes({ quickFixes }: { quickFixes: QuickFix[] }) {
  if (quickFixes.length === 0) return null;
  return (
    <View style={styles.quickFixes}>
      {quickFixes.map(({ label, onPress }) => (
        <Button key={label} variant="tonal" size="small" label={label} onPress={onPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  quickFixes: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
