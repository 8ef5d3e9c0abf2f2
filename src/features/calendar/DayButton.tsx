import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getTint } from '../../ui/theme/colors';
import { RADIUS } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import type { DayProps } from './gridProps';
import { useDayLabel } from './useDayLabel';

interface DayButtonProps extends Omit<DayProps, 'width' | 'height'> {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * `children` draw the day in abbreviations that depend on its width, and the label says the same
 * in full. They lie over the button, because a label must repeat any text inside it verbatim.
 * With `pointerEvents: 'none'`, the hit tests of iOS and Android skip them and reach the button.
 */
export function DayButton(props: DayButtonProps) {
  const { day, isToday, isHighlighted, onPress, style, children } = props;
  const styles = useStyles();
  return (
    <View>
      <Touchable
        label={useDayLabel(day, isToday)}
        onPress={() => onPress(day.date)}
        style={[styles.button, isHighlighted && styles.highlighted]}
      >
        {null}
      </Touchable>
      <View aria-hidden style={[styles.drawing, style]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { position: 'absolute', inset: 0, borderRadius: RADIUS.small },
  highlighted: { backgroundColor: getTint(colors.outline) },
  drawing: { alignItems: 'center', pointerEvents: 'none' },
}));
