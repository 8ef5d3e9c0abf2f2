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
import { Icon } from '../../../ui/Icon';
import { RADIUS } from '../../../ui/theme/metrics';
import { createThemedStyles, useTheme } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/Touchable';
import { DAY_NUMBER_SIZE, DayNumber } from '../DayNumber';
import { FITTED_LINE_HEIGHT, FittedText } from '../FittedText';
import type { DayProps } from '../gridProps';
import { OvertimeMark } from '../OvertimeMark';
import { useDayLabel } from '../useDayLabel';
import { useEntryDetails } from '../useEntryDetails';
import { EntryBlock, LeaveBlock } from './CellBlock';
import { BLOCK_GAP, planCell, type BlockSize } from './planCell';

const HEADER_HEIGHT = DAY_NUMBER_SIZE + 3;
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
  const label = useDayLabel(day, isToday);
  const entries = day.entries.filter(isShownInMonth);
  const overtimeMin = sumOvertimeMin(day);
  const continuedEntry = listContinuedEntries(day).at(-1);

  const blockCount = day.leaves.length + entries.length;
  const plan = planCell(height - HEADER_HEIGHT, blockCount, isTablet ? TABLET_SIZES : PHONE_SIZES);
  const frame = { size: plan.blockSize, width: width - (isTablet ? 6 : 4) };
  const blocks = [
    ...day.leaves.map((leave) => <LeaveBlock key={leave.id} leave={leave} {...frame} />),
    ...entries.map((entry) => <EntryBlock key={entry.id} entry={entry} {...frame} />),
  ];
  // A mark without a line of its own shrinks to an icon beside the day number.
  const hasOvertimeLine = overtimeMin > 0 && plan.markCapacity > 0;
  const hasContinuationLine = plan.markCapacity > (hasOvertimeLine ? 1 : 0);

  return (
    <Touchable
      label={label}
      onPress={() => onPress(day.date)}
      style={[styles.cell, { width, height }, isHighlighted && styles.highlighted]}
    >
      <View style={styles.header}>
        <View style={styles.headerMark}>
          {continuedEntry && !hasContinuationLine && <ContinuationMark entry={continuedEntry} />}
        </View>
        <DayNumber date={day.date} isToday={isToday} isOutside={isOutside} />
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
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { alignItems: 'center', borderRadius: RADIUS.small },
  highlighted: { backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', height: HEADER_HEIGHT },
  headerMark: { width: MARK_ICON_SIZE },
  blocks: { gap: BLOCK_GAP, marginBottom: BLOCK_GAP },
  continuation: { flexDirection: 'row', alignItems: 'center', height: FITTED_LINE_HEIGHT },
}));
