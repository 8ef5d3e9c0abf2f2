import { StyleSheet } from 'react-native';
import { LIMITS } from '../../domain/records/limits';
import type { DateRange } from '../../domain/time/localDate';
import { countDays, getAdjacentRange, isLongerThanYear } from '../../domain/time/reportRange';
import type { Formatter } from '../../i18n/formatter';
import { t } from '../../i18n/translate';
import { useLayout } from '../../ui/layout/useLayout';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';
import { MAX_STEPPER_TEXT_SCALE, RangeStepper } from './RangeStepper';
import type { ReportSelection } from './useReportSelection';

/** The width is independent of the dates, so that the arrows never move. */
const DATES_WIDTH = 108;
/** The characters of `body` text that fit `DATES_WIDTH`. */
const MAX_BODY_LENGTH = 13;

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

/** Away from today, pressing the dates returns to it. */
export function RangeNavigator({ selection }: { selection: ReportSelection }) {
  const { mode, range, isCurrent, moveRange, showToday } = selection;
  const textScale = Math.min(useLayout().textScale, MAX_STEPPER_TEXT_SCALE);
  const dates = formatDates(range, useFormatter());
  return (
    <RangeStepper
      dates={dates}
      isCompact={dates.length > MAX_BODY_LENGTH}
      caption={getCaption(selection)}
      onPressDates={mode === 'custom' || isCurrent ? undefined : showToday}
      previous={{
        label: t(`report.range.previous.${mode}`),
        isDisabled: getAdjacentRange(range, -1).fromDate < LIMITS.minDate,
        onPress: () => moveRange(-1),
      }}
      next={{
        label: t(`report.range.next.${mode}`),
        isDisabled: getAdjacentRange(range, 1).toDate > LIMITS.maxDate,
        onPress: () => moveRange(1),
      }}
      style={[styles.stepper, { flexBasis: DATES_WIDTH * textScale + 2 * MIN_TOUCH_SIZE }]}
    />
  );
}

const styles = StyleSheet.create({ stepper: { flexGrow: 1, marginHorizontal: -SPACING.sm } });
