import { t } from '../../i18n/translate';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Touchable } from '../Touchable';

interface ValueButtonProps {
  label: string;
  text: string;
  hasError?: boolean;
  onPress: () => void;
}

/** Shows a field's value, and opens its picker. A screen reader hears "Start time, 07:00". */
export function ValueButton({ label, text, hasError, onPress }: ValueButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={t('common.labelWithValue', { label, value: text })}
      onPress={onPress}
      style={[styles.button, hasError && styles.invalid]}
    >
      <Text weight="semibold">{text}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md - 2,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  invalid: { borderColor: colors.error },
}));
