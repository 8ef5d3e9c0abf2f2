import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../layout/useLayout';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { FieldError } from './FieldError';

interface FieldRowProps {
  label?: string;
  /** Explains the field, under it. */
  hint?: string;
  error?: string;
  /** Controls such as `DateField` and `TimeField`. They move under `label` when they do not fit, and at large text sizes. */
  children: ReactNode;
}

/** A row of a `ListCard`, with a label, its controls and its error. */
export function FieldRow({ label, hint, error, children }: FieldRowProps) {
  const { isLargeText } = useLayout();
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {label && <Text style={isLargeText ? styles.stackedLabel : styles.label}>{label}</Text>}
        <View style={[styles.controls, !label && styles.label]}>{children}</View>
      </View>
      {hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  label: { flexGrow: 1, maxWidth: '100%' },
  stackedLabel: { width: '100%' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
});
