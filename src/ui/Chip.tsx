import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/metrics';
import { useTheme } from './theme/theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconName;
  /** A stored shift colour for `icon`. */
  iconColour?: string;
  trailingIcon?: IconName;
  /** Makes the chip a choice, with `role` and a label that wraps. */
  isSelected?: boolean;
  role?: 'radio' | 'checkbox';
  /** True on a card or in a dialog, where the default fill would not show. */
  isOnSurface?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  iconColour,
  trailingIcon,
  isSelected,
  role = 'radio',
  isOnSurface,
}: ChipProps) {
  const { colors, getShiftColor } = useTheme();
  const isChoice = isSelected !== undefined;
  const color = isSelected ? 'primary' : 'text';
  const idleFill = isOnSurface ? colors.surfaceVariant : colors.surface;
  return (
    <Touchable
      label={accessibilityLabel}
      role={isChoice ? role : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: idleFill, borderColor: idleFill },
      ]}
    >
      {icon && (
        <Icon name={icon} size={18} color={color} tint={iconColour && getShiftColor(iconColour)} />
      )}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={isChoice ? undefined : 1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const BORDER_WIDTH = 1.5;

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.hero,
  },
  label: { flexShrink: 1 },
});
