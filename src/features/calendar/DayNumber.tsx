import { View } from 'react-native';
import type { LocalDate } from '../../domain/time/localDate';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';

export const DAY_NUMBER_SIZE = 24;

interface DayNumberProps {
  date: LocalDate;
  isToday: boolean;
  /** A day of the previous or next month. */
  isOutside?: boolean;
}

export function DayNumber({ date, isToday, isOutside }: DayNumberProps) {
  const styles = useStyles();
  const idleColor = isOutside ? 'textSecondary' : 'text';
  return (
    <View style={[styles.circle, isToday && styles.today]}>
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
    width: DAY_NUMBER_SIZE,
    height: DAY_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  today: { backgroundColor: colors.primary },
}));
