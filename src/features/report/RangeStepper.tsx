import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';

/** The most that the system's text size enlarges the dates, which share a row with two buttons. */
export const MAX_STEPPER_TEXT_SCALE = 1.5;

interface StepButton {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

interface RangeStepperProps {
  dates: string;
  /** Sets `dates` in smaller type. */
  isCompact?: boolean;
  caption?: string;
  /** Makes the dates a button, whose action `caption` names. */
  onPressDates?: () => void;
  previous: StepButton;
  next: StepButton;
  style?: StyleProp<ViewStyle>;
}

/** The dates of a range between Previous and Next. */
export function RangeStepper({
  dates,
  isCompact,
  caption,
  onPressDates,
  previous,
  next,
  style,
}: RangeStepperProps) {
  const textProps = { align: 'center', maxScale: MAX_STEPPER_TEXT_SCALE } as const;
  const texts = (
    <>
      <Text
        {...textProps}
        variant={isCompact ? 'caption' : 'body'}
        weight="semibold"
        aria-live="polite"
      >
        {dates}
      </Text>
      {caption && (
        <Text {...textProps} variant="micro" color={onPressDates ? 'primary' : 'textSecondary'}>
          {caption}
        </Text>
      )}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      <IconButton icon="chevron-left" {...previous} />
      {onPressDates ? (
        <Touchable label={[dates, caption].join(', ')} onPress={onPressDates} style={styles.dates}>
          {texts}
        </Touchable>
      ) : (
        <View style={styles.dates}>{texts}</View>
      )}
      <IconButton icon="chevron-right" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  dates: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
  },
});
