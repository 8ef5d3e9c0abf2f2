import { StyleSheet } from 'react-native';
import type { Instant } from '../../domain/time/instant';
import { t } from '../../i18n/translate';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../../ui/useFormatter';

export function StartTimeButton({ startAt, onPress }: { startAt: Instant; onPress: () => void }) {
  const time = useFormatter().formatTime(startAt);
  return (
    <Touchable
      label={t('common.labelWithValue', { label: t('home.start.label'), value: time })}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="caption" color="textSecondary" maxScale={1.3}>
        {t('home.start.button', { time })}
      </Text>
      <Icon name="pencil-outline" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
