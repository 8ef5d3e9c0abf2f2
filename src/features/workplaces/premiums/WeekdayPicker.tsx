import { View } from 'react-native';
import type { Weekday } from '../../../domain/time/localDate';
import { DAYS_PER_WEEK } from '../../../domain/time/units';
import { useLayout } from '../../../ui/layout/useLayout';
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
  const { isNarrow } = useLayout();

  function toggleWeekday(weekday: Weekday) {
    const others = value.filter((other) => other !== weekday);
    onChange(value.includes(weekday) ? others : [...others, weekday].sort((a, b) => a - b));
  }

  return (
    <>
      <Text aria-hidden variant="caption" weight="medium" color="textSecondary">
        {label}
      </Text>
      <View role="group" aria-label={label} style={[styles.row, !isNarrow && styles.singleRow]}>
        {weekdays.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.target, isNarrow && styles.narrowTarget]}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Text
                  variant="caption"
                  weight="semibold"
                  color={isSelected ? 'onPrimary' : 'text'}
                  maxScale={1.15}
                >
                  {formatWeekday(weekday)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center', width: '100%' },
  // On a 360-point screen, seven touch targets extend into the card's padding.
  singleRow: { minWidth: DAYS_PER_WEEK * MIN_TOUCH_SIZE + 1 },
  target: { width: '14.28%', height: MIN_TOUCH_SIZE + 2, padding: 2, borderRadius: RADIUS.control },
  narrowTarget: { width: '25%' },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
