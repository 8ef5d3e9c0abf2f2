import { computeForecast, type Forecast } from '../pay/forecast';
import type { Template } from '../records/template';
import { createTemplateShift } from '../roster/templateShift';
import { addDays, type Weekday } from '../time/localDate';
import type { WorkplaceDraft } from './workplaceDraft';

export interface ExampleShift extends Pick<Template, 'startTime' | 'endTime' | 'unpaidBreakMin'> {
  weekday: Weekday;
}

export const DEFAULT_EXAMPLE_SHIFT: ExampleShift = {
  weekday: 3,
  startTime: '09:00',
  endTime: '17:00',
  unpaidBreakMin: 0,
};

/** Earlier than any date that the date picker offers, so no `dates` premium applies in its week. */
const EXAMPLE_SUNDAY = '1989-12-31';

/** Prices `example` as the only shift of its overtime period. */
export function priceExampleShift(
  { workplace, rules }: WorkplaceDraft,
  example: ExampleShift,
): Forecast | null {
  const date = addDays(EXAMPLE_SUNDAY, example.weekday);
  const shift = createTemplateShift(
    { ...example, id: 'example', workplaceId: workplace.id },
    { id: 'example', date, timezone: 'UTC', reminderMin: null },
  );
  return computeForecast(
    {
      weekStart: 1,
      workplaces: [workplace],
      payPolicies: [{ ...rules, id: 'example', workplaceId: workplace.id, effectiveFrom: null }],
      sessions: [],
      shifts: [shift],
      leaves: [],
    },
    { range: { fromDate: date, toDate: addDays(date, 1) } },
    [],
    shift.startAt,
  );
}
