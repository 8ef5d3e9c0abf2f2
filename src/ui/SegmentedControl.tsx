import { View } from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Required in a row: unlike CSS, Yoga gives a view with growing children the row's whole width. */
  isCompact?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isCompact && styles.growingSegment]}
          >
            <View style={[styles.fill, isSelected && styles.selectedFill]}>
              <Text
                variant="caption"
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxScale={1.5}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control + TRACK_PADDING,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control + TRACK_PADDING,
  },
  growingSegment: { flexGrow: 1 },
  fill: {
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  selectedFill: { backgroundColor: colors.surfaceRaised },
}));
