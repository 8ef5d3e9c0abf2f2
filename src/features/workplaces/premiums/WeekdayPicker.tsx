import { View } from 'react-native';
import type { Weekday } from '../../../domain/time/localDate';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/Touchable';
import { useFormatter } from '../../../ui/useFormatter';
import { useWeekdays } from '../useWeekdays';

interface WeekdayPickerProps {
  label: string;
  /** In ascending order. */
  value: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ label, value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const { formatWeekday } = useFormatter();
  const weekdays = useWeekdays();

  function toggleWeekday(weekday: Weekday) {
    const others = value.filter((other) => other !== weekday);
    onChange(value.includes(weekday) ? others : [...others, weekday].sort((a, b) => a - b));
  }

  return (
    <>
      <Text aria-hidden variant="caption" weight="medium" color="textSecondary">
        {label}
      </Text>
      <View role="group" aria-label={label} style={styles.row}>
        {weekdays.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Text
                variant="caption"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'text'}
                maxScale={1.15}
              >
                {formatWeekday(weekday)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    maxWidth: '19%',
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
