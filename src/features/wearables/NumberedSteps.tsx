import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';

export function NumberedSteps({ steps }: { steps: readonly string[] }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <View style={styles.number}>
            <Text variant="caption" weight="semibold" maxScale={1.3}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.md, padding: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  number: {
    width: 28,
    height: 28,
    // Centres the number under an IconTile.
    marginHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
}));
