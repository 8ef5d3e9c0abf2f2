import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

const TONES = {
  info: { color: 'primary', icon: 'information-outline' },
  success: { color: 'statusRunning', icon: 'check' },
  warning: { color: 'statusBreak', icon: 'alert-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  icon?: IconName;
  title: string;
  message?: string;
  /** Usually a `ButtonRow` of small buttons. */
  children?: ReactNode;
}

/** A card that needs the user's attention. */
export function Notice({ tone, icon, title, message, children }: NoticeProps) {
  return (
    <Card>
      <View role={tone === 'error' ? 'alert' : undefined} style={styles.header}>
        <IconTile icon={icon ?? TONES[tone].icon} color={TONES[tone].color} />
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          {message && (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
