import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { useLayout } from '../../ui/layout/useLayout';
import { SPACING } from '../../ui/theme/metrics';

/** Holds a `CycleGrid`. On a narrow screen, seven touch targets also need the screen's margins. */
export function CycleGridCard({ children }: { children: ReactNode }) {
  return <Card style={useLayout().isNarrow && styles.fullWidth}>{children}</Card>;
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -SPACING.lg, borderRadius: 0 } });
