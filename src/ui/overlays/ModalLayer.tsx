import { use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useBackButton } from '../layout/useBackButton';
import { MOTION_DURATION_MS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { useMotionDuration } from '../theme/useMotionDuration';
import { PathnameContext } from './OverlayHost';

const FADE_IN = { from: { opacity: 0 } };

interface ModalLayerProps {
  label: string;
  /** Called by the backdrop, the Android back button, the escape gesture and a change of route. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A link or a tapped notification can navigate while an overlay covers the screen. */
function useRouteChange(onChange: () => void) {
  const pathname = use(PathnameContext);
  const [initialPathname] = useState(pathname);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (pathname !== initialPathname) handleChange();
  }, [pathname, initialPathname]);
}

/** The backdrop and dismissal behaviour that sheets and dialogs share. */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps) {
  const { colors } = useTheme();
  const animationDuration = useMotionDuration();
  useBackButton(onDismiss);
  useRouteChange(onDismiss);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { animationName: FADE_IN, animationDuration }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      {children}
    </Animated.View>
  );
}
