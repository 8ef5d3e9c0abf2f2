import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

interface CardGridProps {
  hasTwoColumns: boolean;
  /** A card with `flexGrow: 1` takes the height of the card beside it. */
  children: ReactNode;
}

export function CardGrid({ hasTwoColumns, children }: CardGridProps) {
  return (
    <View style={styles.grid}>
      {Children.map(children, (card) => (
        <View style={[styles.cell, hasTwoColumns && styles.halfCell]}>{card}</View>
      ))}
    </View>
  );
}

const CELL_PADDING = SPACING.md / 2;

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -CELL_PADDING,
  },
  cell: { width: '100%', paddingHorizontal: CELL_PADDING },
  halfCell: { width: '50%' },
});
