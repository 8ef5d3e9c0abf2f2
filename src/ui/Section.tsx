import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

interface SectionProps {
  title?: string;
  /** Explains the section, under its content. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title && (
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {children}
      {footnote && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  footnote: { paddingHorizontal: SPACING.xs },
});
