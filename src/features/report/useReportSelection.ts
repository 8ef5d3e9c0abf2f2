import { useState } from 'react';
import { findById } from '../../domain/referenceData';
import {
  addDays,
  getWeekRange,
  isDateInRange,
  type DateRange,
  type LocalDate,
} from '../../domain/time/localDate';
import { getPayPeriodRange, getPayPeriodRule } from '../../domain/time/payPeriod';
import { getAdjacentRange } from '../../domain/time/reportRange';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';

export const RANGE_MODES = ['week', 'payPeriod', 'custom'] as const;
type RangeMode = (typeof RANGE_MODES)[number];

/** A null `date` follows today. */
type RangeChoice =
  { mode: 'week' | 'payPeriod'; date: LocalDate | null } | { mode: 'custom'; range: DateRange };

/** The range and the workplace that the Report shows, and the actions that change them. */
export function useReportSelection() {
  const { settings, workplaces } = useReferenceData();
  const today = useToday();
  const [choice, setChoice] = useState<RangeChoice>({ mode: 'week', date: null });
  const [chosenWorkplaceId, setWorkplaceId] = useState<string | null>(null);

  const chosenWorkplace = findById(workplaces, chosenWorkplaceId) ?? null;
  const activeWorkplaces = workplaces.filter(({ archived }) => !archived);
  const workplace = chosenWorkplace ?? (activeWorkplaces.length === 1 ? activeWorkplaces[0] : null);

  function getRange(): DateRange {
    if (choice.mode === 'custom') return choice.range;
    const date = choice.date ?? today;
    return choice.mode === 'week'
      ? getWeekRange(date, settings.weekStart)
      : getPayPeriodRange(date, getPayPeriodRule(settings, workplace));
  }
  const range = getRange();
  const isCurrent = isDateInRange(today, range);

  function setMode(mode: RangeMode) {
    if (mode === choice.mode) return;
    setChoice(
      mode === 'custom' ? { mode, range } : { mode, date: isCurrent ? null : range.fromDate },
    );
  }

  function moveRange(direction: 1 | -1) {
    const { mode } = choice;
    if (mode === 'custom') setChoice({ mode, range: getAdjacentRange(range, direction) });
    else
      setChoice({
        mode,
        date: direction > 0 ? addDays(range.toDate, 1) : addDays(range.fromDate, -1),
      });
  }

  function showToday() {
    if (choice.mode !== 'custom') setChoice({ mode: choice.mode, date: null });
  }

  return {
    mode: choice.mode,
    range,
    today,
    isCurrent,
    /** Null is all workplaces. */
    workplaceId: chosenWorkplace?.id ?? null,
    setMode,
    moveRange,
    setWorkplaceId,
    setCustomRange: (customRange: DateRange) => setChoice({ mode: 'custom', range: customRange }),
    showToday,
  };
}

export type ReportSelection = ReturnType<typeof useReportSelection>;
