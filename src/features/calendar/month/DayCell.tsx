import { memo } from 'react';
import { View } from 'react-native';
import {
  listContinuedEntries,
  listSummaryEntries,
  sumOvertimeMin,
  type CalendarEntry,
} from '../../../domain/calendar/calendarDay';
import { getShiftIdentity } from '../../../i18n/shiftIdentity';
import { t } from '../../../i18n/translate';
import { useReferenceData } from '../../../state/useSharedData';
import { FITTED_LINE_HEIGHT, FittedText } from '../../../ui/FittedText';
import { Icon } from '../../../ui/Icon';
import { RADIUS } from '../../../ui/theme/metrics';
import { createThemedStyles, useTheme } from '../../../ui/theme/theme';
import { DayButton } from '../DayButton';
import { HolidayMark, MARK_ICON_SIZE, OvertimeMark } from '../DayMarks';
import { DayNumber } from '../DayNumber';
import type { DayProps } from '../gridProps';
import { useEntryDetails } from '../useEntryDetails';
import { EntryBlock, LeaveBlock } from './CellBlock';
import { BLOCK_GAP, planCell, type BlockSize } from './planCell';

// In points. A cell under `SHORT_CELL_HEIGHT` has a smaller day number, so that a block still fits.
const SHORT_CELL_HEIGHT = 65;
const HEADER_HEIGHTS = { regular: 28, small: 21 };

/** The end of a shift that began the day before, on a day that has nothing else. */
function ContinuationMark({ entry, width }: { entry: CalendarEntry; width: number }) {
  const styles = useStyles();
  const color = useTheme().getShiftColor(getShiftIdentity(entry, useReferenceData()).colour);
  const { listTimeForms } = useEntryDetails();
  return (
    <View style={styles.continuation}>
      <Icon name="chevron-double-right" size={MARK_ICON_SIZE} tint={color} />
      <FittedText
        candidates={listTimeForms(entry.endAt)}
        width={width - MARK_ICON_SIZE}
        maxFontSize={10}
        color={color}
      />
    </View>
  );
}

interface DayCellProps extends DayProps {
  isOutside: boolean;
  isTablet: boolean;
}

const PHONE_SIZES: BlockSize[] = ['regular', 'compact'];
const TABLET_SIZES: BlockSize[] = ['tall', ...PHONE_SIZES];

export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { width, height, isOutside, isTablet, ...dayProps } = props;
  const { day } = dayProps;
  const styles = useStyles();
  const { colors } = useTheme();
  const entries = listSummaryEntries(day);
  const overtimeMin = sumOvertimeMin(day);
  const continuedEntry = listContinuedEntries(day).at(-1);

  const blockCount = day.leaves.length + entries.length;
  const numberSize = height < SHORT_CELL_HEIGHT ? 'small' : 'regular';
  const headerHeight = HEADER_HEIGHTS[numberSize];
  const plan = planCell(height - headerHeight, blockCount, isTablet ? TABLET_SIZES : PHONE_SIZES);
  // Overtime without a line of its own shrinks to an icon beside the day number.
  const hasOvertimeLine = overtimeMin > 0 && plan.freeLineCount > 0;
  const canGrow = plan.freeLineCount >= blockCount + (hasOvertimeLine ? 1 : 0);
  const frame = { size: plan.blockSize, width: width - (isTablet ? 6 : 4) };
  const blocks = [
    ...day.leaves.map((leave) => <LeaveBlock key={leave.id} leave={leave} {...frame} />),
    ...entries.map((entry) => (
      <EntryBlock key={entry.id} entry={entry} canGrow={canGrow} {...frame} />
    )),
  ];

  return (
    <DayButton {...dayProps} style={{ width, height }}>
      <View style={[styles.header, { height: headerHeight }]}>
        <View style={styles.headerMark}>{day.holidays.length > 0 && <HolidayMark />}</View>
        <DayNumber {...dayProps} isOutside={isOutside} size={numberSize} />
        <View style={styles.headerMark}>
          {overtimeMin > 0 && !hasOvertimeLine && (
            <Icon name="plus-circle" size={MARK_ICON_SIZE} color="statusOvertime" />
          )}
        </View>
      </View>
      <View style={styles.blocks}>{blocks.slice(0, plan.visibleCount)}</View>
      {blockCount > plan.visibleCount && (
        <FittedText
          candidates={[t('calendar.cell.more', { count: blockCount - plan.visibleCount })]}
          width={width}
          weight="semibold"
          color={colors.textSecondary}
        />
      )}
      {hasOvertimeLine && <OvertimeMark overtimeMin={overtimeMin} width={frame.width} />}
      {continuedEntry && blockCount === 0 && (
        <ContinuationMark entry={continuedEntry} width={frame.width} />
      )}
    </DayButton>
  );
});

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  headerMark: { width: MARK_ICON_SIZE },
  // Shift colours have their contrast on `surface`, and not on the highlight.
  blocks: {
    gap: BLOCK_GAP,
    marginBottom: BLOCK_GAP,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surface,
  },
  continuation: {
    flexDirection: 'row',
    alignItems: 'center',
    height: FITTED_LINE_HEIGHT,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surface,
  },
}));
