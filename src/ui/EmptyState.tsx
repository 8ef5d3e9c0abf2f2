import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

interface EmptyStateProps {
  icon?: IconName;
  /** Drawn in place of `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, illustration, title, message, children }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>
        {illustration ?? (icon && <IconTile icon={icon} size={56} />)}
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.xxl },
  illustration: { alignItems: 'center' },
  actions: { alignSelf: 'center', width: '100%', maxWidth: 400, gap: SPACING.lg },
  texts: { gap: 6 },
});
