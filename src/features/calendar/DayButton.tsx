import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getTint } from '../../ui/theme/colors';
import { RADIUS } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import type { DayProps } from './gridProps';
import { useDayLabel } from './useDayLabel';

interface DayButtonProps extends Pick<DayProps, 'day' | 'isToday' | 'isHighlighted' | 'onPress'> {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * `children` are a drawing of the day, in abbreviations. The button lies over them, so that its
 * ripple does not clip them, and its label says the same in full.
 */
export function DayButton({
  day,
  isToday,
  isHighlighted,
  onPress,
  style,
  children,
}: DayButtonProps) {
  const styles = useStyles();
  const label = useDayLabel(day, isToday);
  return (
    <View style={[styles.day, isHighlighted && styles.highlighted]}>
      <View aria-hidden style={[styles.content, style]}>
        {children}
      </View>
      <Touchable label={label} onPress={() => onPress(day.date)} style={styles.button}>
        {null}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { borderRadius: RADIUS.small },
  highlighted: { backgroundColor: getTint(colors.outline) },
  content: { alignItems: 'center' },
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADIUS.small,
  },
}));
