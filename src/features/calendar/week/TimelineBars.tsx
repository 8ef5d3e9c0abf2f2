import { StyleSheet, View } from 'react-native';
import type { DaySegment } from '../../../domain/calendar/calendarDay';
import type { SegmentGroup } from '../../../domain/calendar/layOutSegments';
import type { Leave } from '../../../domain/records/leave';
import { MINUTES_PER_DAY } from '../../../domain/time/units';
import { getLeaveIdentity } from '../../../i18n/leaveIdentity';
import { getShiftIdentity } from '../../../i18n/shiftIdentity';
import { useReferenceData } from '../../../state/useSharedData';
import { FITTED_LINE_HEIGHT, FittedText } from '../../../ui/FittedText';
import { Icon, toIconName } from '../../../ui/Icon';
import { listNameTexts } from '../../../ui/ShiftBlock';
import type { PageSize } from '../Pager';
import { getBlockKind, useBlockPaint, type BlockKind } from '../useBlockPaint';
import { listLeaveNames, useEntryDetails } from '../useEntryDetails';

// In points.
const MIN_BAR_HEIGHT = 6;
const PLANNED_STRIP_WIDTH = 7;
const BAR_GAP = 2;
const BAR_PADDING = 3;
const ICON_SIZE = 14;

interface BarFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface BarProps {
  frame: BarFrame;
  kind: BlockKind;
  colour: string;
  icon: string;
  /** Drawn under the icon, as far as they fit. */
  lines: string[][];
}

function Bar({ frame, kind, colour, icon, lines }: BarProps) {
  const paint = useBlockPaint(kind, colour);
  const freeHeight = frame.height - 2 * BAR_PADDING - ICON_SIZE;
  const hasContent = frame.width >= ICON_SIZE + BAR_GAP && freeHeight >= 0;
  return (
    <View style={[styles.bar, frame, paint.frame]}>
      {hasContent && (
        <>
          <Icon name={toIconName(icon)} size={ICON_SIZE} tint={paint.iconColor} />
          {lines.slice(0, Math.floor(freeHeight / FITTED_LINE_HEIGHT)).map((candidates, index) => (
            <FittedText
              key={index}
              candidates={candidates}
              width={frame.width - 2 * BAR_GAP}
              weight={index === 0 ? 'semibold' : 'medium'}
              color={paint.textColor}
            />
          ))}
        </>
      )}
    </View>
  );
}

function SegmentBar({ segment, frame }: { segment: DaySegment; frame: BarFrame }) {
  const { entry, isContinuation } = segment;
  const { name, colour, icon } = getShiftIdentity(entry, useReferenceData());
  const { listDetailLines, listTimeForms } = useEntryDetails();
  const details = listDetailLines(entry);
  const names = listNameTexts(name);
  const startLines = entry.kind === 'worked' ? [...details, names] : [names, ...details];
  return (
    <Bar
      frame={frame}
      kind={getBlockKind(entry)}
      colour={colour}
      icon={isContinuation ? 'chevron-double-down' : icon}
      lines={isContinuation ? [listTimeForms(entry.endAt)] : startLines}
    />
  );
}

/** A worked shift narrows to a strip beside its sessions, which shows early and late punches. */
export function SegmentGroupBars({ group, timeline }: { group: SegmentGroup; timeline: PageSize }) {
  const laneWidth = (timeline.width + BAR_GAP) / group.laneCount - BAR_GAP;
  const laneLeft = group.laneIndex * (laneWidth + BAR_GAP);
  const kinds = new Set(group.segments.map(({ entry }) => entry.kind));
  const stripWidth = Math.min(PLANNED_STRIP_WIDTH, laneWidth / 3);

  function getFrame({ entry, startMin, endMin }: DaySegment): BarFrame {
    const pointsPerMinute = timeline.height / MINUTES_PER_DAY;
    const top = startMin * pointsPerMinute;
    const height = Math.max(MIN_BAR_HEIGHT, (endMin - startMin) * pointsPerMinute);
    if (kinds.size === 1) return { top, height, left: laneLeft, width: laneWidth };
    if (entry.kind === 'planned') return { top, height, left: laneLeft, width: stripWidth };
    const offset = stripWidth + BAR_GAP;
    return { top, height, left: laneLeft + offset, width: laneWidth - offset };
  }

  return group.segments.map((segment) => (
    <SegmentBar key={segment.entry.id} segment={segment} frame={getFrame(segment)} />
  ));
}

/** Leave has no times, so it shades the whole day, behind any shift. */
export function LeaveBar({ leave, timeline }: { leave: Leave; timeline: PageSize }) {
  const { icon, colour } = getLeaveIdentity(leave.kind);
  return (
    <Bar
      frame={{ left: 0, top: 0, ...timeline }}
      kind="leave"
      colour={colour}
      icon={icon}
      lines={[listLeaveNames(leave.kind)]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignItems: 'center',
    paddingTop: BAR_PADDING,
    borderRadius: 7,
    borderWidth: 1.25,
    overflow: 'hidden',
  },
});
