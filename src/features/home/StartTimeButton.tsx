import type { Instant } from '../../domain/time/instant';
import { t } from '../../i18n/translate';
import { Text } from '../../ui/Text';
import { useFormatter } from '../../ui/useFormatter';
import { InlineButton } from './InlineButton';

export function StartTimeButton({ startAt, onPress }: { startAt: Instant; onPress: () => void }) {
  const time = useFormatter().formatTime(startAt);
  return (
    <InlineButton
      label={t('common.labelWithValue', { label: t('home.start.label'), value: time })}
      icon="pencil-outline"
      iconSize={16}
      onPress={onPress}
    >
      <Text variant="caption" color="textSecondary" maxScale={1.3}>
        {t('home.start.button', { time })}
      </Text>
    </InlineButton>
  );
}
