import { StyleSheet, View } from 'react-native';
import type { CalendarEntry } from '../../../domain/calendar/calendarDay';
import type { Leave } from '../../../domain/records/leave';
import { getLeaveIdentity } from '../../../i18n/leaveIdentity';
import { getShiftIdentity } from '../../../i18n/shiftIdentity';
import { useReferenceData } from '../../../state/useSharedData';
import { fitText } from '../../../ui/fitText';
import { FittedText } from '../../../ui/FittedText';
import { Icon, toIconName } from '../../../ui/Icon';
import { listNameTexts, ShiftBlock } from '../../../ui/ShiftBlock';
import { RADIUS } from '../../../ui/theme/metrics';
import { getBlockKind, useBlockPaint, type BlockKind } from '../useBlockPaint';
import { listLeaveNames, useEntryDetails } from '../useEntryDetails';
import { BLOCK_HEIGHTS, type BlockSize } from './planCell';

const TEXT_INSET = 6;
const NAME_FONT_SIZE = 12;
const DETAIL_LINE_COUNTS: Record<BlockSize, number> = { tall: 2, regular: 1, compact: 0 };

interface BlockFrame {
  size: BlockSize;
  width: number;
}

interface BlockProps extends BlockFrame {
  kind: BlockKind;
  identity: { icon: string; colour: string };
  names: string[];
  detailLines: string[][];
}

function Block({ size, width, kind, identity, names, detailLines }: BlockProps) {
  const { frame, textColor, iconColor } = useBlockPaint(kind, identity.colour);
  const text = { width: width - TEXT_INSET, color: textColor };
  const hasName = fitText(names, text.width, NAME_FONT_SIZE) !== undefined;
  const hasRoomForIcon = size === 'tall' || (size === 'regular' && detailLines.length === 0);
  return (
    <View
      style={[
        styles.block,
        { width, height: BLOCK_HEIGHTS[size] },
        size === 'compact' && styles.compact,
        frame,
      ]}
    >
      {(hasRoomForIcon || !hasName) && (
        <Icon name={toIconName(identity.icon)} size={size === 'tall' ? 16 : 13} tint={iconColor} />
      )}
      <FittedText
        {...text}
        candidates={names}
        weight="semibold"
        maxFontSize={size === 'compact' ? 10 : NAME_FONT_SIZE}
      />
      {detailLines.slice(0, DETAIL_LINE_COUNTS[size]).map((candidates, index) => (
        <FittedText key={index} {...text} candidates={candidates} />
      ))}
    </View>
  );
}

export function LeaveBlock({ leave, ...frame }: BlockFrame & { leave: Leave }) {
  const identity = getLeaveIdentity(leave.kind);
  const names = listLeaveNames(leave.kind);
  return <Block {...frame} kind="leave" identity={identity} names={names} detailLines={[]} />;
}

interface EntryBlockProps extends BlockFrame {
  entry: CalendarEntry;
  /** The cell has room for one more line in each of its blocks. */
  canGrow: boolean;
}

export function EntryBlock({ entry, size, width, canGrow }: EntryBlockProps) {
  const identity = getShiftIdentity(entry, useReferenceData());
  const { listDetailLines } = useEntryDetails();
  const kind = getBlockKind(entry);

  if (size === 'regular' && kind === 'planned') {
    return <ShiftBlock identity={identity} width={width} range={entry} canGrow={canGrow} />;
  }
  return (
    <Block
      size={size}
      width={width}
      kind={kind}
      identity={identity}
      names={listNameTexts(identity.name)}
      detailLines={listDetailLines(entry)}
    />
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1.25,
  },
  compact: { borderRadius: 5, borderWidth: 1 },
});
