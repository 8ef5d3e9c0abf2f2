import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useLayout } from './useLayout';

interface TwoPaneProps {
  primary: ReactNode;
  secondary: ReactNode;
}

/** Two columns of cards on a tablet. On a phone, `secondary` follows `primary`. */
export function TwoPane({ primary, secondary }: TwoPaneProps) {
  const { isTablet } = useLayout();
  const paneStyle = [styles.column, isTablet && styles.pane];
  return (
    <View style={isTablet ? styles.row : styles.column}>
      <View style={paneStyle}>{primary}</View>
      <View style={paneStyle}>{secondary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xl },
  column: { gap: SPACING.md },
  pane: { flex: 1 },
});
