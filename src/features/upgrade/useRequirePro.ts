import { router, useIsFocused, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useDeviceState } from '../../state/useSharedData';

/**
 * Returns a function that runs `action` at once with Pro. Without Pro it opens Upgrade, and runs
 * `action` when a purchase returns to this screen. A whole route uses `ProGate` instead.
 */
export function useRequirePro(): (action: () => void) => void {
  const { proUnlocked } = useDeviceState();
  const pathname = usePathname();
  const isFocused = useIsFocused();
  const deferredActionRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const deferredAction = deferredActionRef.current;
    deferredActionRef.current = null;
    if (proUnlocked) deferredAction?.();
  }, [isFocused, proUnlocked]);

  return (action) => {
    if (proUnlocked) {
      action();
      return;
    }
    deferredActionRef.current = action;
    router.navigate({ pathname: '/upgrade', params: { next: pathname } });
  };
}
