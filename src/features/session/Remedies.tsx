import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme/metrics';

export interface Remedy {
  label: string;
  onPress: () => void;
}

/** One-tap fixes, under the error of a `FieldRow`. */
export function Remedies({ remedies }: { remedies: Remedy[] }) {
  if (remedies.length === 0) return null;
  return (
    <View style={styles.remedies}>
      {remedies.map(({ label, onPress }) => (
        <Button key={label} variant="tonal" size="small" label={label} onPress={onPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  remedies: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
