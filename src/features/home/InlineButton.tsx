import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';

interface InlineButtonProps extends ComponentProps<typeof Touchable> {
  icon: IconName;
  iconSize: number;
}

/** A value without a background, followed by the `icon` that shows that it can be changed. */
export function InlineButton({ icon, iconSize, style, children, ...props }: InlineButtonProps) {
  return (
    <Touchable {...props} style={[styles.button, style]}>
      {children}
      <Icon name={icon} size={iconSize} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
