import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { RADIUS, SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/theme';
import { Touchable } from './Touchable';

interface LinkCardProps {
  /** What a screen reader announces for the whole card. */
  label: string;
  onPress: () => void;
  leading?: ReactNode;
  /** The lines of text between `leading` and the chevron. */
  titles: ReactNode;
  /** Under the header, at the full width of the card. */
  children?: ReactNode;
}

/** A card that opens the record that it summarises. */
export function LinkCard({ label, onPress, leading, titles, children }: LinkCardProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>{titles}</View>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 1 },
}));
