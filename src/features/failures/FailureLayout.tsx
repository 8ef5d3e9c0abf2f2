import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';

interface FailureLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/** A whole screen that needs neither the router nor the database. */
export function FailureLayout({ icon, title, message, children }: FailureLayoutProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { isTablet } = useLayout();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}>
        <View style={[styles.summary, !isTablet && styles.phoneSummary]}>
          <IconTile icon={icon} color="statusBreak" size={80} />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  // On a phone the buttons stay within reach of the thumb.
  phoneSummary: { flexGrow: 1 },
  summary: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
}));
