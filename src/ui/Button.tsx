import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { useLayout } from './layout/useLayout';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/metrics';
import { useTheme } from './theme/theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  neutral: { background: 'surfaceVariant', foreground: 'text' },
  contrast: { background: 'text', foreground: 'onAccent' },
  running: { background: 'statusRunning', foreground: 'onAccent' },
  break: { background: 'statusBreak', foreground: 'onAccent' },
  danger: { background: 'error', foreground: 'onAccent' },
  text: { background: null, foreground: 'primary' },
  dangerText: { background: null, foreground: 'error' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

const SIZES = {
  small: { minHeight: MIN_TOUCH_SIZE, textVariant: 'body', iconSize: 18 },
  medium: { minHeight: 52, textVariant: 'heading', iconSize: 20 },
  large: { minHeight: 60, textVariant: 'heading', iconSize: 22 },
} as const;

interface ButtonProps {
  label: string;
  /** For a screen reader, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. Only for work that takes longer than a local write. */
  isLoading?: boolean;
  /** Overrides the label's limit on enlargement. */
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled = false,
  isLoading = false,
  maxScale,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  // Large text needs the icon's room.
  const hasIcon = !useLayout().isLargeText && !isLoading && icon !== undefined;
  const { background, foreground } = VARIANTS[variant];
  const { minHeight, textVariant, iconSize } = SIZES[size];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        { minHeight },
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={iconSize} color={colors[foreground]} />}
      {hasIcon && <Icon name={icon} size={iconSize} color={foreground} />}
      <Text
        variant={textVariant}
        weight="semibold"
        color={foreground}
        align="center"
        maxScale={maxScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
