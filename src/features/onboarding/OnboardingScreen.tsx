import { Redirect } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { completeOnboarding } from '../../commands/completeOnboarding';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { useDeviceState } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { useLayout } from '../../ui/layout/useLayout';
import { RowContent } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { MAX_COLUMN_WIDTH, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { RosterIllustration } from './RosterIllustration';

const POINTS = [
  { key: 'privacy', icon: 'cellphone-lock' },
  { key: 'offline', icon: 'airplane-clock' },
  { key: 'reminders', icon: 'bell-outline' },
] as const;

const COLUMN_GAP = 56;

function Introduction() {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  return (
    <>
      <Text role="heading" variant="title" style={styles.title}>
        {t('onboarding.title')}
      </Text>
      <View style={isNarrow ? styles.narrowPoints : styles.points}>
        {POINTS.map(({ key, icon }) => (
          <View key={key} style={styles.point}>
            <RowContent
              leading={<IconTile icon={icon} />}
              title={t(`onboarding.points.${key}.title`)}
              subtitle={t(`onboarding.points.${key}.message`)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

export function OnboardingScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, isTablet, isTabletLandscape } = useLayout();
  const complete = useCommand(completeOnboarding);
  if (useDeviceState().hasCompletedOnboarding) return <Redirect href="/" />;

  const columnWidth = isTabletLandscape
    ? Math.min((width - 3 * COLUMN_GAP) / 2, MAX_COLUMN_WIDTH)
    : Math.min(width - 2 * SPACING.lg, MAX_COLUMN_WIDTH);
  const illustration = <RosterIllustration width={columnWidth} />;
  const safeArea = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, SPACING.sm) };
  return (
    <View style={[styles.screen, safeArea]}>
      {isTabletLandscape && (
        <View style={[styles.column, { width: columnWidth }]}>{illustration}</View>
      )}
      <View style={[styles.column, { width: columnWidth }]}>
        <ScrollView
          style={isTablet ? styles.tabletScrollView : styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {!isTabletLandscape && illustration}
          <Introduction />
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={t('onboarding.allowReminders')}
            onPress={() => complete.run({ requestsPermission: true })}
          />
          <Button
            variant="text"
            label={t('onboarding.skip')}
            onPress={() => complete.run({ requestsPermission: false })}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: COLUMN_GAP,
    backgroundColor: colors.background,
  },
  column: { justifyContent: 'center' },
  scrollView: { flex: 1 },
  tabletScrollView: { flexGrow: 0 },
  content: { gap: SPACING.xl, paddingVertical: SPACING.md },
  title: { maxWidth: 360, paddingHorizontal: SPACING.xs },
  points: { gap: SPACING.xl },
  narrowPoints: { gap: SPACING.md },
  point: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  buttons: { gap: SPACING.xs, paddingTop: SPACING.md },
}));
