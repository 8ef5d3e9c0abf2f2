import { useMemo, useState } from 'react';
import type { CalendarFilter } from '../../domain/calendar/calendarFilter';
import { findById } from '../../domain/referenceData';
import { useReferenceData } from '../../state/useSharedData';

/** A filter on one workplace or one calendar. It ends when that record is deleted. */
export function useCalendarFilter(initialId: string | null = null) {
  const { workplaces, calendarGroups } = useReferenceData();
  const [chosenId, selectId] = useState(initialId);
  const workplace = findById(workplaces, chosenId);
  const calendarGroup = findById(calendarGroups, chosenId);
  const workplaceId = workplace?.id ?? null;
  const calendarId = calendarGroup?.id ?? null;
  const filter: CalendarFilter = useMemo(
    () => ({ workplaceId, calendarId }),
    [workplaceId, calendarId],
  );
  return {
    filter,
    selectedId: workplaceId ?? calendarId,
    name: (workplace ?? calendarGroup)?.name ?? null,
    selectId,
  };
}

export type FilterState = ReturnType<typeof useCalendarFilter>;
