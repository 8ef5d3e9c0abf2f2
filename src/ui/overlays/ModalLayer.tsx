import { useEffect, type ReactNode } from 'react';
import { BackHandler, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface ModalLayerProps {
  label: string;
  /** Called by the backdrop, the Android back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The backdrop and dismissal behaviour that sheets and dialogs share. */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps) {
  const { colors } = useTheme();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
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
