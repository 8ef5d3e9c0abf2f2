import { router, Stack, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { useDeviceState } from '../../state/useSharedData';
import { StackScreen } from '../../ui/layout/StackScreen';
import { ProOverview, useHasTwoPanes } from './ProOverview';
import { PurchaseActions } from './PurchaseActions';

/** A path inside the app. The router would open a URL with a scheme or a host in the browser. */
const nextPathSchema = z.string().regex(/^\/(?![/\\]|upgrade)/);

export function UpgradeScreen() {
  const { proUnlocked } = useDeviceState();
  const isFocused = useIsFocused();
  const hasTwoPanes = useHasTwoPanes();
  const nextPath = nextPathSchema.safeParse(useLocalSearchParams().next).data;

  useEffect(() => {
    if (proUnlocked && isFocused && nextPath) router.dismissTo(nextPath);
  }, [proUnlocked, isFocused, nextPath]);

  return (
    <StackScreen
      exit="close"
      isWide={hasTwoPanes}
      footer={<PurchaseActions closesOnUnlock={nextPath !== undefined} />}
    >
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <ProOverview />
    </StackScreen>
  );
}
