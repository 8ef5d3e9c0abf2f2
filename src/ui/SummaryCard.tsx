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
}

/** The head of an editor: what saving the form will store. */
export function SummaryCard({ badge, title, subtitle, figure, caption }: SummaryCardProps) {
  const { isNarrow } = useLayout();
  return (
    <HeroCard>
      <View style={styles.header}>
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
      <View>
        <Text variant={isNarrow ? 'figure' : 'title'} weight="bold">
          {figure}
        </Text>
        {caption && (
          <Text variant="caption" color="textSecondary">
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
});
