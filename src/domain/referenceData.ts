import type { CalendarGroup } from './records/calendarGroup';
import type { PayPolicy } from './records/payPolicy';
import type { Settings } from './records/settings';
import type { Template } from './records/template';
import type { Workplace } from './records/workplace';

/** The records that do not grow with history, archived ones included, in insertion order. */
export interface ReferenceData {
  settings: Settings;
  workplaces: Workplace[];
  payPolicies: PayPolicy[];
  templates: Template[];
  calendarGroups: CalendarGroup[];
  /** What a new shift or session preselects. Null until a workplace exists. */
  defaultWorkplaceId: string | null;
}

export function findById<Item extends { id: string }>(
  items: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return items.find((item) => item.id === id);
}
