import { memo } from 'react';
import { View } from 'react-native';
import {
  isShownInMonth,
  listContinuedEntries,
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
import { DayNumber } from '../DayNumber';
import type { DayProps } from '../gridProps';
import { OvertimeMark } from '../OvertimeMark';
import { useEntryDetails } from '../useEntryDetails';
import { EntryBlock, LeaveBlock } from './CellBlock';
import { BLOCK_GAP, planCell, type BlockSize } from './planCell';

// In points. A cell under `SHORT_CELL_HEIGHT` has a smaller day number, so that a block still fits.
const SHORT_CELL_HEIGHT = 64;
const HEADERS = { regular: { height: 27, numberSize: 24 }, short: { height: 21, numberSize: 19 } };
const MARK_ICON_SIZE = 11;

/** The end of a shift that began the day before. Without `width`, only its arrow. */
function ContinuationMark({ entry, width }: { entry: CalendarEntry; width?: number }) {
  const styles = useStyles();
  const color = useTheme().getShiftColor(getShiftIdentity(entry, useReferenceData()).colour);
  const { listTimeForms } = useEntryDetails();
  return (
    <View style={styles.continuation}>
      <Icon name="chevron-double-right" size={MARK_ICON_SIZE} tint={color} />
      {width !== undefined && (
        <FittedText
          candidates={listTimeForms(entry.endAt)}
          width={width - MARK_ICON_SIZE}
          maxFontSize={10}
          color={color}
        />
      )}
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
  const { day, width, height, isToday, isOutside, isHighlighted, isTablet, onPress } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const entries = day.entries.filter(isShownInMonth);
  const overtimeMin = sumOvertimeMin(day);
  const continuedEntry = listContinuedEntries(day).at(-1);

  const blockCount = day.leaves.length + entries.length;
  const header = height < SHORT_CELL_HEIGHT ? HEADERS.short : HEADERS.regular;
  const plan = planCell(height - header.height, blockCount, isTablet ? TABLET_SIZES : PHONE_SIZES);
  const frame = { size: plan.blockSize, width: width - (isTablet ? 6 : 4) };
  const blocks = [
    ...day.leaves.map((leave) => <LeaveBlock key={leave.id} leave={leave} {...frame} />),
    ...entries.map((entry) => <EntryBlock key={entry.id} entry={entry} {...frame} />),
  ];
  // A mark without a line of its own shrinks to an icon beside the day number.
  const hasOvertimeLine = overtimeMin > 0 && plan.hasFreeLine;
  const hasContinuationLine = blockCount === 0;

  return (
    <DayButton
      day={day}
      isToday={isToday}
      isHighlighted={isHighlighted}
      onPress={onPress}
      style={{ width, height }}
    >
      <View style={[styles.header, { height: header.height }]}>
        <View style={styles.headerMark}>
          {continuedEntry && !hasContinuationLine && <ContinuationMark entry={continuedEntry} />}
        </View>
        <DayNumber
          date={day.date}
          isToday={isToday}
          isOutside={isOutside}
          size={header.numberSize}
        />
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
      {continuedEntry && hasContinuationLine && (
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
