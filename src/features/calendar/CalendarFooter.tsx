import { View } from 'react-native';
import { hasScheduledShift } from '../../domain/calendar/calendarDay';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import type { CalendarRange } from '../../queries/getCalendarRange';
import { Button } from '../../ui/Button';
import { FigureRow } from '../../ui/FigureRow';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { CopyWeekButton } from './CopyWeekButton';
import { MAX_TEXT_SCALE } from './textScale';
import type { FilterState } from './useCalendarFilter';
import type { CalendarPosition } from './useCalendarPosition';
import { useCalendarRange } from './useCalendarRange';

type Totals = CalendarRange['totals'];

function Legend() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {(['planned', 'worked'] as const).map((kind) => (
        <View key={kind} style={styles.legendItem}>
          <View style={[styles.swatch, kind === 'worked' && styles.filledSwatch]} />
          <Text variant="caption" color="textSecondary" maxScale={MAX_TEXT_SCALE}>
            {t(`calendar.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function TotalFigures({ totals: { scheduledMin, paidMin, overtimeMin } }: { totals: Totals }) {
  return (
    <FigureRow
      figures={[
        { label: t('common.figures.scheduled'), value: formatHours(scheduledMin) },
        { label: t('common.figures.paid'), value: formatHours(paidMin) },
        {
          label: t('common.figures.overtime'),
          value: formatHours(overtimeMin),
          color: overtimeMin > 0 ? 'statusOvertime' : 'text',
        },
      ]}
    />
  );
}

function describeTotals({ paidMin, scheduledMin }: Totals): string {
  const paid = formatHours(paidMin);
  const scheduled = formatHours(scheduledMin);
  if (paidMin === 0) return t('shift.scheduled', { hours: scheduled });
  if (scheduledMin === 0) return t('calendar.paidHours', { hours: paid });
  return t('calendar.paidOfScheduled', { paid, scheduled });
}

function TotalLine({ totals, filterName }: { totals: Totals; filterName: string | null }) {
  return (
    <>
      <Text weight="semibold" maxScale={MAX_TEXT_SCALE}>
        {describeTotals(totals)}
      </Text>
      {filterName === null ? (
        <Legend />
      ) : (
        <Text
          variant="caption"
          weight="medium"
          color="primary"
          numberOfLines={1}
          maxScale={MAX_TEXT_SCALE}
        >
          {t('calendar.filter.only', { name: filterName })}
        </Text>
      )}
    </>
  );
}

interface CalendarFooterProps {
  position: CalendarPosition;
  filterState: FilterState;
  onAddShifts: () => void;
}

/** The totals of the visible month or week, and the main action: Copy for a week that has shifts. */
export function CalendarFooter({ position, filterState, onAddShifts }: CalendarFooterProps) {
  const styles = useStyles();
  const { isNarrow, isLargeText, isTablet } = useLayout();
  // The grid above reads the same query, and shows its failure with a retry.
  const { days, totals } = useCalendarRange(position.page, filterState.filter).data ?? {};
  const isWeek = position.view === 'week';
  const isCompact = isNarrow || isLargeText;
  const hasFigures = (isWeek || isTablet) && !isCompact;
  const hasShortLabel = isCompact || (hasFigures && !isTablet);
  return (
    <View style={styles.footer}>
      <View style={styles.totals}>
        {totals && hasFigures && <TotalFigures totals={totals} />}
        {totals && !hasFigures && <TotalLine totals={totals} filterName={filterState.name} />}
      </View>
      {isWeek && days?.some(hasScheduledShift) ? (
        <CopyWeekButton position={position} filter={filterState.filter} isCompact={hasShortLabel} />
      ) : (
        <Button
          icon="plus"
          label={t(hasShortLabel ? 'calendar.add' : 'calendar.addShifts')}
          accessibilityLabel={t('calendar.addShifts')}
          maxScale={MAX_TEXT_SCALE}
          onPress={onAddShifts}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 52 },
  totals: { flex: 1, paddingLeft: SPACING.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: {
    width: 11,
    height: 11,
    borderRadius: 3.5,
    borderWidth: 1.25,
    borderColor: colors.textSecondary,
  },
  filledSwatch: { backgroundColor: colors.textSecondary },
}));
