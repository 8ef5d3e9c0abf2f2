import { View } from 'react-native';
import { t } from '../../i18n/translate';
import { useDeviceState } from '../../state/useSharedData';
import { HeroCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { useLayout } from '../../ui/layout/useLayout';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { HERO_COLORS } from '../../ui/theme/colors';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { BarsArtwork } from './BarsArtwork';

const FEATURES = [
  { name: 'insights', icon: 'chart-box-outline' },
  { name: 'watch', icon: 'watch' },
  { name: 'widgets', icon: 'widgets-outline' },
  { name: 'share', icon: 'export-variant' },
  { name: 'sync', icon: 'cloud-sync-outline' },
] as const;

/** `reservedHeight` is what the header, the texts, the features and the footer take of the window. */
const ARTWORK_SIZES = {
  phone: { reservedHeight: 756, minHeight: 40, maxHeight: 150 },
  tabletPortrait: { reservedHeight: 820, minHeight: 160, maxHeight: 400 },
  tabletLandscape: { reservedHeight: 490, minHeight: 220, maxHeight: 400 },
};

/** The artwork fills the height that the rest of the screen leaves. */
function useArtworkHeight(): number {
  const { isTablet, isTabletLandscape, height } = useLayout();
  const tabletLayout = isTabletLandscape ? 'tabletLandscape' : 'tabletPortrait';
  const { reservedHeight, minHeight, maxHeight } = ARTWORK_SIZES[isTablet ? tabletLayout : 'phone'];
  return Math.min(Math.max(height - reservedHeight, minHeight), maxHeight);
}

function ProHero() {
  const { proUnlocked } = useDeviceState();
  const styles = useStyles();
  const { isTablet } = useLayout();
  const artworkHeight = useArtworkHeight();
  return (
    <HeroCard style={styles.hero}>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text role="heading" variant={isTablet ? 'display' : 'title'} style={styles.title}>
            {t(proUnlocked ? 'upgrade.ownedTitle' : 'upgrade.title')}
          </Text>
          {!proUnlocked && (
            <View style={styles.badge}>
              <Text variant="caption" weight="semibold" color="onPrimary" maxScale={1.3}>
                {t('upgrade.badge')}
              </Text>
            </View>
          )}
        </View>
        <Text color="textSecondary">
          {t(proUnlocked ? 'upgrade.ownedSubtitle' : 'upgrade.subtitle')}
        </Text>
      </View>
      <BarsArtwork style={{ height: artworkHeight }} />
    </HeroCard>
  );
}

/** What Pro includes: the scrolling content of Upgrade. It has two panes on a tablet in landscape. */
export function ProOverview() {
  const { proUnlocked } = useDeviceState();
  const styles = useStyles();
  const { isTabletLandscape } = useLayout();
  return (
    <View style={isTabletLandscape ? styles.row : styles.column}>
      <View style={isTabletLandscape && styles.pane}>
        <ProHero />
      </View>
      <View style={isTabletLandscape && styles.pane}>
        <Section footnote={t('upgrade.coverage')}>
          <ListCard>
            {FEATURES.map(({ name, icon }) => (
              <ListRow
                key={name}
                title={t(`upgrade.features.${name}.title`)}
                subtitle={t(`upgrade.features.${name}.description`)}
                leading={<IconTile icon={icon} color={proUnlocked ? 'statusRunning' : 'primary'} />}
              />
            ))}
          </ListCard>
        </Section>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  column: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  hero: { gap: SPACING.lg, paddingBottom: 0 },
  pane: { flex: 1 },
  badge: {
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: HERO_COLORS.primary,
  },
  texts: { gap: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flex: 1 },
}));
