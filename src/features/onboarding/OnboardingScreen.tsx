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
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { RosterIllustration } from './RosterIllustration';

const POINTS = [
  { key: 'privacy', icon: 'cellphone-lock' },
  { key: 'offline', icon: 'airplane-clock' },
  { key: 'reminders', icon: 'bell-outline' },
] as const;

const MAX_WIDTH = 480;

export function OnboardingScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, isTablet, isNarrow } = useLayout();
  const complete = useCommand(completeOnboarding);
  if (useDeviceState().hasCompletedOnboarding) return <Redirect href="/" />;

  const columnWidth = Math.min(width - 2 * SPACING.lg, MAX_WIDTH);
  const safeArea = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, SPACING.sm) };
  return (
    <View style={[styles.screen, safeArea]}>
      <ScrollView
        tabIndex={0}
        style={isTablet ? styles.tabletScrollView : styles.scrollView}
        contentContainerStyle={[styles.content, { width: columnWidth }]}
      >
        <RosterIllustration width={columnWidth} />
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
      </ScrollView>
      <View style={[styles.buttons, { width: columnWidth }]}>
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
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  scrollView: { flex: 1 },
  tabletScrollView: { flexGrow: 0 },
  content: { alignSelf: 'center', gap: SPACING.xl, paddingVertical: SPACING.md },
  title: { maxWidth: 360, paddingHorizontal: SPACING.xs },
  points: { gap: SPACING.xl },
  narrowPoints: { gap: SPACING.md },
  point: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  buttons: { alignSelf: 'center', gap: SPACING.xs, paddingTop: SPACING.md },
}));
