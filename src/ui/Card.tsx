import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from './theme/metrics';
import { createThemedStyles, HERO_THEME, ThemeContext } from './theme/theme';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ style, children }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]}>{children}</View>;
}

/** The dark card of a screen's main figure. Its content takes the hero colours in both themes. */
export function HeroCard({ style, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.hero, style]}>
      <ThemeContext value={HERO_THEME}>{children}</ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  hero: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.heroSurface,
    overflow: 'hidden',
  },
}));
