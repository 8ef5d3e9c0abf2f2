import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Animated, Platform, View } from 'react-native';
import { t } from '../../i18n/translate';
import { Icon } from '../../ui/Icon';
import { useLayout } from '../../ui/layout/useLayout';
import { useToastOffset } from '../../ui/overlays/useToastOffset';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';

export const TABS = [
  { routeName: 'index', href: '/', name: 'home', icon: 'clock-outline' },
  { routeName: 'calendar', href: '/calendar', name: 'calendar', icon: 'calendar-month-outline' },
  { routeName: 'report', href: '/report', name: 'report', icon: 'text-box-outline' },
  { routeName: 'insights', href: '/insights', name: 'insights', icon: 'chart-box-outline' },
  { routeName: 'settings', href: '/settings', name: 'settings', icon: 'cog-outline' },
] as const;

/** Points of the bottom inset that a tab may cover. Android's system buttons fill their inset. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : SPACING.sm;

/** The bottom bar of a phone, and the navigation rail of a tablet. */
export function TabBar({ state, descriptors, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const activeRoute = state.routes[state.index];
  const screenStyle = activeRoute && descriptors[activeRoute.key]?.options.tabBarStyle;
  // A screen sets `tabBarStyle` only to hide the bar.
  const offsetToast = useToastOffset(!isTablet && !screenStyle);
  const barStyle = isTablet
    ? [styles.rail, { paddingTop: insets.top + SPACING.lg, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, SPACING.xs) }];

  return (
    <Animated.View onLayout={offsetToast} style={screenStyle}>
      <View role="tablist" style={barStyle}>
        {TABS.map(({ routeName, href, name, icon }) => {
          const isActive = routeName === activeRoute?.name;
          const color = isActive ? 'primary' : 'textSecondary';
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isActive}
              onPress={() => router.navigate(href)}
              style={[styles.tab, !isTablet && styles.barTab]}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon name={icon} size={23} color={color} />
              </View>
              <Text variant="micro" weight={isActive ? 'semibold' : 'medium'} color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  rail: {
    flexGrow: 1,
    gap: SPACING.md,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    alignItems: 'center',
    gap: 2,
    minWidth: 84,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  barTab: { flex: 1, minWidth: 0 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
  activeIndicator: { backgroundColor: colors.primaryContainer },
}));
