import { useRef, type ReactNode } from 'react';
import type { AccessibilityProps, Insets, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { getTint } from './theme/colors';
import { useTheme } from './theme/theme';

interface TouchableProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-selected' | 'aria-expanded' | 'aria-busy' | 'accessibilityHint'
> {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  hitSlop?: Insets | number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  onPress,
  children,
  ...props
}: TouchableProps) {
  const { colors } = useTheme();
  const isPressHandledRef = useRef(false);

  // A busy JavaScript thread receives both taps of a double tap in one task, before React renders.
  function handlePress() {
    if (isPressHandledRef.current) return;
    isPressHandledRef.current = true;
    void Promise.resolve().then(() => {
      isPressHandledRef.current = false;
    });
    onPress();
  }

  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={isDisabled}
      rippleColor={getTint(colors.textSecondary)}
      onPress={handlePress}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
