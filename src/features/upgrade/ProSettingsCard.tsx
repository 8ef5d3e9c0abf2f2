import { router } from 'expo-router';
import { View } from 'react-native';
import { t } from '../../i18n/translate';
import { useDeviceState } from '../../state/useSharedData';
import { HeroCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { useLayout } from '../../ui/layout/useLayout';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import { BarsArtwork } from './BarsArtwork';

const BAR_PITCH = 17;

const openUpgrade = () => router.navigate('/upgrade');

export function ProSettingsCard() {
  const { proUnlocked } = useDeviceState();
  const styles = useStyles();
  const { isLargeText, isNarrow } = useLayout();
  if (proUnlocked) {
    return (
      <ListCard>
        <ListRow
          title={t('upgrade.card.ownedTitle')}
          subtitle={t('upgrade.card.ownedDescription')}
          leading={<IconTile icon="check-decagram" color="statusRunning" />}
          onPress={openUpgrade}
        />
      </ListCard>
    );
  }
  const barCount = isNarrow ? 4 : 5;
  const label = t('upgrade.card.title');
  const value = t('upgrade.card.description');
  return (
    <Touchable
      label={t('common.labelWithValue', { label, value })}
      onPress={openUpgrade}
      style={styles.rounded}
    >
      <HeroCard style={[styles.rounded, styles.card]}>
        <View style={styles.texts}>
          <View style={styles.title}>
            <Text variant="heading">{label}</Text>
            <Icon name="chevron-right" size={20} color="primary" />
          </View>
          <Text variant="caption" color="textSecondary">
            {value}
          </Text>
        </View>
        {!isLargeText && (
          <BarsArtwork
            barCount={barCount}
            style={[styles.artwork, { width: barCount * BAR_PITCH }]}
          />
        )}
      </HeroCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles(() => ({
  rounded: { borderRadius: RADIUS.card },
  card: { flexDirection: 'row', gap: SPACING.lg, paddingVertical: 0 },
  texts: { flex: 1, gap: 2, paddingVertical: SPACING.lg },
  title: { flexDirection: 'row', alignItems: 'center' },
  artwork: { alignSelf: 'flex-end', height: 56 },
}));
