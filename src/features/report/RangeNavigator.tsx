import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../domain/records/limits';
import type { DateRange } from '../../domain/time/localDate';
import { countDays, getAdjacentRange, isLongerThanYear } from '../../domain/time/reportRange';
import type { Formatter } from '../../i18n/formatter';
import { t } from '../../i18n/translate';
import { IconButton } from '../../ui/IconButton';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../../ui/useFormatter';
import type { ReportSelection } from './useReportSelection';

/** The width is independent of the dates, so that the arrows never move. */
const DATES_WIDTH = 108;
/** The characters of `body` text that fit `DATES_WIDTH`. */
const MAX_BODY_LENGTH = 13;
const MAX_TEXT_SCALE = 1.6;

/** Without the year, which is in the caption or in the fields of a custom range. */
function formatDates(range: DateRange, { formatDate, formatDateRange }: Formatter): string {
  const { fromDate, toDate } = range;
  if (fromDate.startsWith(toDate.slice(0, 4))) return formatDateRange(range, toDate);
  return isLongerThanYear(range)
    ? `${fromDate.slice(0, 4)} – ${toDate.slice(0, 4)}`
    : `${formatDate(fromDate, 'dayMonth')} – ${formatDate(toDate, 'dayMonth')}`;
}

function getCaption({ mode, range, today, isCurrent }: ReportSelection): string {
  if (mode === 'custom') return t('report.range.dayCount', { count: countDays(range) });
  if (isCurrent) return t(`report.range.current.${mode}`);
  const year = range.toDate.slice(0, 4);
  const action = t('report.range.goToToday');
  return today.startsWith(year) ? action : `${year} · ${action}`;
}

/** The dates between Previous and Next. Away from today, pressing them returns to it. */
export function RangeNavigator({ selection }: { selection: ReportSelection }) {
  const { mode, range, isCurrent, moveRange, showToday } = selection;
  const formatter = useFormatter();
  const textScale = Math.min(useLayout().textScale, MAX_TEXT_SCALE);
  const dates = formatDates(range, formatter);
  const caption = getCaption(selection);
  const canReturn = mode !== 'custom' && !isCurrent;
  const texts = (
    <>
      <Text
        variant={dates.length > MAX_BODY_LENGTH ? 'caption' : 'body'}
        weight="semibold"
        align="center"
        aria-live="polite"
        maxScale={MAX_TEXT_SCALE}
      >
        {dates}
      </Text>
      <Text
        variant="micro"
        color={canReturn ? 'primary' : 'textSecondary'}
        maxScale={MAX_TEXT_SCALE}
      >
        {caption}
      </Text>
    </>
  );

  return (
    <View style={[styles.row, { flexBasis: DATES_WIDTH * textScale + 2 * MIN_TOUCH_SIZE }]}>
      <IconButton
        icon="chevron-left"
        label={t(`report.range.previous.${mode}`)}
        isDisabled={getAdjacentRange(range, -1).fromDate < LIMITS.minDate}
        onPress={() => moveRange(-1)}
      />
      {canReturn ? (
        <Touchable label={`${dates}, ${caption}`} onPress={showToday} style={styles.dates}>
          {texts}
        </Touchable>
      ) : (
        <View style={styles.dates}>{texts}</View>
      )}
      <IconButton
        icon="chevron-right"
        label={t(`report.range.next.${mode}`)}
        isDisabled={getAdjacentRange(range, 1).toDate > LIMITS.maxDate}
        onPress={() => moveRange(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', marginHorizontal: -SPACING.sm },
  dates: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
  },
});
