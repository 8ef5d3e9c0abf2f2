import { usePathname } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SetToastAtTopContext } from './ToastProvider';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Null for an overlay outside the router, such as one on a failure screen. */
export const PathnameContext = createContext<string | null>(null);

/** Renders sheets and dialogs above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);
  const hasOverlay = overlayCount > 0;
  const pathname = usePathname();
  const setToastAtTop = use(SetToastAtTopContext);
  useEffect(() => setToastAtTop?.(hasOverlay), [hasOverlay, setToastAtTop]);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <PathnameContext value={pathname}>
        <Portal.Host>
          {/* A collapsable view would become native with `aria-hidden`, which reattaches every screen. */}
          <View collapsable={false} aria-hidden={hasOverlay} style={styles.content}>
            {children}
          </View>
        </Portal.Host>
      </PathnameContext>
    </SetOverlayCountContext>
  );
}

/** Moves `children` to the `OverlayHost`. Contexts between the two do not reach them. */
export function Overlay({ children }: { children: ReactNode }) {
  const setOverlayCount = use(SetOverlayCountContext);
  useEffect(() => {
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
