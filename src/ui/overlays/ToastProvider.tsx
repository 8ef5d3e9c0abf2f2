import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Pressable } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { HERO_COLORS } from '../theme/colors';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles, HERO_THEME, ThemeContext } from '../theme/theme';
import { useRequiredContext } from '../useRequiredContext';
import { SetToastOffsetContext } from './useToastOffset';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 4000;
/** For an error or an action, which take longer to read and to reach. */
const LONG_DURATION_MS = 10_000;

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** While a sheet or a dialog is open, a toast shows at the top, clear of its buttons. */
export const SetToastAtTopContext = createContext<((isAtTop: boolean) => void) | null>(null);

/** Returns a function that shows a toast, which outlives the screen that called it. */
export function useToast() {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

interface ToastViewProps {
  toast: Toast;
  /** The height of the focused screen's bottom bars, which include the bottom inset. */
  offset: number;
  isAtTop: boolean;
  onDismiss: () => void;
}

/** A tap anywhere but on its action dismisses it. */
function ToastView({ toast, offset, isAtTop, onDismiss }: ToastViewProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { message, isError, action } = toast;

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      onDismiss,
      toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, onDismiss]);

  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={[
        styles.container,
        isAtTop ? { top: top + SPACING.sm } : { bottom: Math.max(offset, bottom) + SPACING.sm },
      ]}
    >
      <ThemeContext value={HERO_THEME}>
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.toast}>
          {isError && <Icon name="alert-circle-outline" color="error" />}
          <Text role="alert" weight="medium" maxScale={1.5} style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button
              variant="text"
              size="small"
              label={action.label}
              style={styles.action}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          )}
        </Pressable>
      </ThemeContext>
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [offset, setOffset] = useState(0);
  const [isAtTop, setIsAtTop] = useState(false);
  const dismissToast = useCallback(() => setToast(null), []);
  return (
    <ToastContext value={setToast}>
      <SetToastOffsetContext value={setOffset}>
        <SetToastAtTopContext value={setIsAtTop}>{children}</SetToastAtTopContext>
      </SetToastOffsetContext>
      {toast && (
        <ToastView toast={toast} offset={offset} isAtTop={isAtTop} onDismiss={dismissToast} />
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(() => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: HERO_COLORS.surfaceVariant,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: { marginRight: -SPACING.md },
}));
