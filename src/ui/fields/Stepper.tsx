import { View } from 'react-native';
import { t } from '../../i18n/translate';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { RADIUS } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';

interface StepperProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, minimum, maximum, onChange }: StepperProps) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        size={20}
        label={t('common.decrease', { label })}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" weight="semibold" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        size={20}
        label={t('common.increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  value: { minWidth: 24 },
}));
