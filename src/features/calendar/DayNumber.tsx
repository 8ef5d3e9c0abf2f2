import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import type { DayProps } from './gridProps';

const SIZES = {
  regular: { diameter: 24, variant: 'caption', maxScale: 1.15 },
  small: { diameter: 19, variant: 'micro', maxScale: 1 },
} as const;

interface DayNumberProps extends Pick<DayProps, 'day' | 'isToday' | 'isHighlighted'> {
  /** A day of the previous or next month. */
  isOutside?: boolean;
  size?: keyof typeof SIZES;
}

export function DayNumber(props: DayNumberProps) {
  const { day, isToday, isHighlighted, isOutside, size = 'regular' } = props;
  const styles = useStyles();
  const { diameter, variant, maxScale } = SIZES[size];
  const idleColor = isOutside ? 'textSecondary' : 'text';
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter },
        isHighlighted && styles.highlighted,
        isToday && styles.today,
      ]}
    >
      <Text
        variant={variant}
        weight={isOutside && !isToday ? 'regular' : 'semibold'}
        color={isToday ? 'onPrimary' : idleColor}
        maxScale={maxScale}
        style={styles.number}
      >
        {Number(day.date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  highlighted: { borderWidth: 1.5, borderColor: colors.primary },
  today: { backgroundColor: colors.primary },
  // Two tabular digits would touch the circle.
  number: { fontVariant: ['proportional-nums'] },
}));
