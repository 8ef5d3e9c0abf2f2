import { groupBy } from '../collections';
import type { DaySegment } from './calendarDay';

/** A shift and the sessions linked to it, which share a lane of a week column. */
export interface SegmentGroup {
  id: string;
  segments: DaySegment[];
  laneIndex: number;
  /** The number of lanes among the groups that overlap this one, directly or through another. */
  laneCount: number;
}

function getGroupId({ entry }: DaySegment): string {
  return entry.kind === 'worked' ? (entry.shiftId ?? entry.id) : entry.id;
}

/** Puts overlapping groups side by side. `segments` are in the order of their start. */
export function layOutSegments(segments: readonly DaySegment[]): SegmentGroup[] {
  const groups: SegmentGroup[] = [];
  let cluster: SegmentGroup[] = [];
  let laneEndsMin: number[] = [];

  for (const [id, members] of groupBy(segments, getGroupId)) {
    const startMin = Math.min(...members.map((segment) => segment.startMin));
    if (laneEndsMin.every((endMin) => endMin <= startMin)) {
      cluster = [];
      laneEndsMin = [];
    }
    const freeIndex = laneEndsMin.findIndex((endMin) => endMin <= startMin);
    const laneIndex = freeIndex === -1 ? laneEndsMin.length : freeIndex;
    laneEndsMin[laneIndex] = Math.max(...members.map((segment) => segment.endMin));

    const group = { id, segments: members, laneIndex, laneCount: 1 };
    groups.push(group);
    cluster.push(group);
    for (const member of cluster) member.laneCount = laneEndsMin.length;
  }
  return groups;
}
