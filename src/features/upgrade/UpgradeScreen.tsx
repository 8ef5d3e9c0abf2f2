import { router, Stack, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { useDeviceState } from '../../state/useSharedData';
import { StackScreen } from '../../ui/layout/StackScreen';
import { useLayout } from '../../ui/layout/useLayout';
import { ProOverview } from './ProOverview';
import { PurchaseActions } from './PurchaseActions';

/** A path inside the app. The router would open a URL with a scheme or a host in the browser. */
const nextPathSchema = z.string().regex(/^\/(?![/\\]|upgrade)/);

export function UpgradeScreen() {
  const { proUnlocked } = useDeviceState();
  const isFocused = useIsFocused();
  const { isTabletLandscape } = useLayout();
  const nextPath = nextPathSchema.safeParse(useLocalSearchParams().next).data;

  useEffect(() => {
    if (proUnlocked && isFocused && nextPath) router.dismissTo(nextPath);
  }, [proUnlocked, isFocused, nextPath]);

  return (
    <StackScreen
      exit="close"
      isWide={isTabletLandscape}
      footer={<PurchaseActions closesOnUnlock={nextPath !== undefined} />}
    >
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <ProOverview />
    </StackScreen>
  );
}
