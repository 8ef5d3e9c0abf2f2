import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from './Card';
import { useLayout } from './layout/useLayout';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

interface SummaryCardProps {
  /** A `ShiftBadge` or an `IconTile`. */
  badge: ReactNode;
  title: string;
  subtitle: string;
  figure: string;
  caption?: string;
  /** Puts the figure beside the titles. */
  isWide?: boolean;
}

/** The head of an editor: what saving the form will store. */
export function SummaryCard({ badge, title, subtitle, figure, caption, isWide }: SummaryCardProps) {
  const { isNarrow } = useLayout();
  return (
    <HeroCard style={isWide && styles.wideCard}>
      <View style={[styles.header, isWide && styles.wideHeader]}>
        {badge}
        <View style={styles.titles}>
          <Text weight="semibold" maxScale={1.5}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" maxScale={1.5}>
            {subtitle}
          </Text>
        </View>
      </View>
      <View style={isWide && styles.wideFigure}>
        <Text variant={isNarrow ? 'figure' : 'title'} weight="bold">
          {figure}
        </Text>
        {caption && (
          <Text variant="caption" color="textSecondary" align={isWide ? 'right' : undefined}>
            {caption}
          </Text>
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  wideCard: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xxl },
  wideHeader: { flex: 1 },
  wideFigure: { flex: 1, alignItems: 'flex-end' },
});
