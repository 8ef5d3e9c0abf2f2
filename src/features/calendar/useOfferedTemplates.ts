import type { CalendarFilter } from '../../domain/calendar/calendarFilter';
import type { Template } from '../../domain/records/template';
import { listActiveTemplates } from '../../domain/roster/listActiveTemplates';
import { useReferenceData } from '../../state/useSharedData';

/** The templates in use whose shifts `filter` would show. */
export function useOfferedTemplates(filter: CalendarFilter) {
  const activeTemplates = listActiveTemplates(useReferenceData());
  const isShown = ({ workplaceId }: Template) =>
    filter.workplaceId === null || workplaceId === filter.workplaceId;
  return { templates: activeTemplates.filter(isShown), hasAnyTemplate: activeTemplates.length > 0 };
}
