import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { useLayout } from './useLayout';

interface TabHeaderProps {
  /** An element replaces the standard title. */
  title: ReactNode;
  /** A line above the title. */
  overline?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline && (
          <Text variant="caption" weight="medium" color="textSecondary">
            {overline}
          </Text>
        )}
        {typeof title === 'string' ? (
          <Text role="heading" variant="title">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

/** The padding of a tab's content, for a tab that scrolls with a list of its own. */
export function useTabPadding() {
  const { isTablet } = useLayout();
  const { bottom } = useSafeAreaInsets();
  // On a phone the tab bar covers the bottom inset; the tablet's rail does not.
  return isTablet
    ? { paddingHorizontal: SPACING.xxl, paddingTop: SPACING.lg, paddingBottom: SPACING.lg + bottom }
    : { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg };
}

/** The background and safe area of a tab, without padding or scrolling. */
export function TabFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  return <View style={[styles.frame, { paddingTop: top, paddingRight: right }]}>{children}</View>;
}

/** A tab whose header and cards scroll together. */
export function TabScreen({ children, ...header }: TabHeaderProps & { children: ReactNode }) {
  const styles = useStyles();
  const padding = useTabPadding();
  return (
    <TabFrame>
      <ScrollView contentContainerStyle={[styles.content, padding]}>
        <TabHeader {...header} />
        {children}
      </ScrollView>
    </TabFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  titles: { maxWidth: '100%', paddingLeft: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
}));
