import { View } from 'react-native';
import { SHIFT_COLOURS } from '../../domain/shiftColours';
import { MS_PER_SECOND } from '../../domain/time/units';
import { formatTimer } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { Icon } from '../../ui/Icon';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { DARK_COLORS, HERO_COLORS } from '../../ui/theme/colors';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles, HERO_THEME, ThemeContext, useTheme } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';

const SAMPLE_ELAPSED_MS = 15_968 * MS_PER_SECOND;
/** The text is part of a picture of fixed size. */
const FIXED_TEXT = { maxScale: 1, numberOfLines: 1 } as const;

function NextShiftPicture() {
  const styles = useStyles();
  const { formatLocalTime } = useFormatter();
  const color = useTheme().getShiftColor(SHIFT_COLOURS.indigo.light);
  return (
    <View style={[styles.face, styles.widget]}>
      <View style={styles.row}>
        <Text {...FIXED_TEXT} variant="caption" weight="semibold" color="textSecondary">
          {t('wearables.widgets.nextShift.title')}
        </Text>
        <Icon name="weather-night" size={18} tint={color} />
      </View>
      <View>
        <Text {...FIXED_TEXT} variant="caption" weight="semibold" style={{ color }}>
          {t('common.tomorrow')}
        </Text>
        <Text {...FIXED_TEXT} variant="figure" weight="bold">
          {formatLocalTime('22:00')}
        </Text>
        <Text {...FIXED_TEXT} variant="caption" color="textSecondary">
          {t('wearables.widgets.nextShift.until', { time: formatLocalTime('06:00') })}
        </Text>
      </View>
    </View>
  );
}

function RunningTimer() {
  return (
    <View>
      <Text {...FIXED_TEXT} variant="caption" weight="semibold" color="statusRunning">
        {t('wearables.clock.running')}
      </Text>
      <Text {...FIXED_TEXT} variant="figure" weight="bold">
        {formatTimer(SAMPLE_ELAPSED_MS)}
      </Text>
    </View>
  );
}

function TimerPicture() {
  const styles = useStyles();
  return (
    <View style={[styles.face, styles.timer]}>
      <ThemeContext value={HERO_THEME}>
        <RunningTimer />
        <View style={styles.row}>
          <View style={[styles.button, { backgroundColor: HERO_COLORS.text }]}>
            <Text {...FIXED_TEXT} variant="caption" weight="semibold" color="onAccent">
              {t('wearables.actions.clockOut')}
            </Text>
          </View>
        </View>
      </ThemeContext>
    </View>
  );
}

function WatchPicture() {
  const styles = useStyles();
  return (
    <View style={[styles.face, styles.watch]}>
      <ThemeContext value={HERO_THEME}>
        <RunningTimer />
        <View style={styles.row}>
          <View style={[styles.button, { backgroundColor: HERO_COLORS.statusBreak }]}>
            <Icon name="coffee-outline" size={16} color="onAccent" />
          </View>
          <View style={[styles.button, { backgroundColor: HERO_COLORS.text }]}>
            <Icon name="stop" size={16} color="onAccent" />
          </View>
        </View>
      </ThemeContext>
    </View>
  );
}

/** Decorative: widgets and a watch, with sample values. */
export function WearablesIllustration() {
  const styles = useStyles();
  const { isTablet } = useLayout();
  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={[styles.faces, isTablet && styles.tabletFaces]}>
        <NextShiftPicture />
        {isTablet && <TimerPicture />}
        <WatchPicture />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.primaryContainer,
  },
  faces: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
  // A transform does not affect the layout, so the margin makes room for it.
  tabletFaces: {
    alignSelf: 'center',
    width: 420,
    marginVertical: 18,
    transform: [{ scale: 1.25 }],
  },
  face: {
    flex: 1,
    maxWidth: 140,
    height: 140,
    justifyContent: 'space-between',
    padding: SPACING.md,
  },
  widget: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  timer: { borderRadius: RADIUS.card, backgroundColor: colors.heroSurface },
  watch: {
    maxWidth: 126,
    borderWidth: 4,
    borderRadius: 34,
    borderColor: HERO_COLORS.surfaceRaised,
    backgroundColor: DARK_COLORS.background,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  button: {
    flex: 1,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
}));
