import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';

/** A short fact on a card. Unlike a `Chip`, it cannot be pressed. */
export function Tag({ label, isAccent = false }: { label: string; isAccent?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, isAccent && styles.accent]}>
      <Text variant="caption" weight="medium" color={isAccent ? 'primary' : 'textSecondary'}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceVariant,
  },
  accent: { backgroundColor: colors.primaryContainer },
}));
