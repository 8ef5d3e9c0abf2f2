import { View } from 'react-native';
import type { Rotation } from '../../domain/records/rotation';
import type { Template } from '../../domain/records/template';
import { findById } from '../../domain/referenceData';
import { t } from '../../i18n/translate';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import { CycleTile } from './CycleTile';
import { getCycleColumnCount } from './getCycleColumnCount';

const TILE_SIZE = 40;

interface CycleGridProps {
  days: Rotation['days'];
  templates: readonly Template[];
  todayIndex: number | null;
  onPressDay: (index: number) => void;
}

/** The days of a cycle, inside a `CycleGridCard`. */
export function CycleGrid({ days, templates, todayIndex, onPressDay }: CycleGridProps) {
  const styles = useStyles();
  const columnCount = getCycleColumnCount(days.length);
  // The grid extends into the card's padding where the touch targets need the width.
  const minWidth = columnCount * MIN_TOUCH_SIZE + 1;
  // Just under 100% in all, so that rounding never wraps the last day of a row.
  const width = `${99.9 / columnCount}%` as const;
  return (
    <View style={[styles.grid, { minWidth }]}>
      {days.map((templateId, index) => {
        const template = findById(templates, templateId);
        const isToday = index === todayIndex;
        return (
          <View key={index} style={[styles.day, { width }]}>
            <Touchable
              label={t(`rotations.cycle.${isToday ? 'todayLabel' : 'dayLabel'}`, {
                day: index + 1,
                name: template?.name ?? t('common.dayOff'),
              })}
              onPress={() => onPressDay(index)}
              style={styles.tile}
            >
              <CycleTile template={template} size={TILE_SIZE} hasOffLabel />
            </Touchable>
            <View aria-hidden style={[styles.number, isToday && styles.todayNumber]}>
              <Text
                variant="micro"
                weight={isToday ? 'bold' : 'medium'}
                color={isToday ? 'onPrimary' : 'textSecondary'}
              >
                {index + 1}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    rowGap: SPACING.xs,
    marginVertical: -SPACING.xs,
  },
  day: { alignItems: 'center', paddingBottom: SPACING.xs },
  tile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
  },
  number: { paddingHorizontal: 7, paddingVertical: 1, borderRadius: RADIUS.full },
  todayNumber: { backgroundColor: colors.primary },
}));
