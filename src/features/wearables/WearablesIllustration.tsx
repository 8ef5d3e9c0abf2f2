import { View } from 'react-native';
import { SHIFT_COLOURS } from '../../domain/shiftColours';
import { MS_PER_SECOND } from '../../domain/time/units';
import { formatTimer } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { DARK_COLORS, HERO_COLORS } from '../../ui/theme/colors';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles, HERO_THEME, ThemeContext, useTheme } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';

const SAMPLE_ELAPSED_MS = 15_968 * MS_PER_SECOND;
/** The text is part of a picture of fixed size. */
const FIXED_TEXT = { maxScale: 1, numberOfLines: 1 } as const;

function WidgetPicture() {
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

function WatchPicture() {
  const styles = useStyles();
  return (
    <View style={[styles.face, styles.watch]}>
      <ThemeContext value={HERO_THEME}>
        <View>
          <Text {...FIXED_TEXT} variant="caption" weight="semibold" color="statusRunning">
            {t('wearables.clock.running')}
          </Text>
          <Text {...FIXED_TEXT} variant="figure" weight="bold">
            {formatTimer(SAMPLE_ELAPSED_MS)}
          </Text>
        </View>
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

/** Decorative: a widget and a watch, with sample values. */
export function WearablesIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.backdrop}>
      <WidgetPicture />
      <WatchPicture />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.primaryContainer,
  },
  face: {
    flex: 1,
    maxWidth: 140,
    height: 140,
    justifyContent: 'space-between',
    padding: SPACING.md,
  },
  widget: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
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
