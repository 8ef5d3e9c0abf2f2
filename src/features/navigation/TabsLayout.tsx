import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useDeviceState } from '../../state/useSharedData';
import { useLayout } from '../../ui/layout/useLayout';
import { TabBar, TABS } from './TabBar';

export function TabsLayout() {
  const { hasCompletedOnboarding } = useDeviceState();
  const { isTablet } = useLayout();
  if (!hasCompletedOnboarding) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
