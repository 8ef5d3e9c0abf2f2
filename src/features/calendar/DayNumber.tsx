import { View } from 'react-native';
import type { LocalDate } from '../../domain/time/localDate';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';

interface DayNumberProps {
  date: LocalDate;
  isToday: boolean;
  /** A day of the previous or next month. */
  isOutside?: boolean;
  /** The diameter of today's circle, in points. */
  size?: number;
}

export function DayNumber({ date, isToday, isOutside, size = 24 }: DayNumberProps) {
  const styles = useStyles();
  const idleColor = isOutside ? 'textSecondary' : 'text';
  return (
    <View style={[styles.circle, { minWidth: size, height: size }, isToday && styles.today]}>
      <Text
        variant="caption"
        weight={isOutside && !isToday ? 'regular' : 'semibold'}
        color={isToday ? 'onPrimary' : idleColor}
        maxScale={1.2}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  today: { paddingHorizontal: 3, backgroundColor: colors.primary },
}));
