import type { Template } from '../records/template';
import { SHIFT_COLOURS } from '../shiftColours';

type StarterFields = Pick<Template, 'startTime' | 'endTime' | 'colour' | 'icon'>;

export const STARTER_TEMPLATES = {
  day: {
    startTime: '07:00',
    endTime: '15:00',
    colour: SHIFT_COLOURS.orange.light,
    icon: 'white-balance-sunny',
  },
  evening: {
    startTime: '14:00',
    endTime: '22:00',
    colour: SHIFT_COLOURS.purple.light,
    icon: 'weather-sunset',
  },
  night: {
    startTime: '22:00',
    endTime: '06:00',
    colour: SHIFT_COLOURS.indigo.light,
    icon: 'weather-night',
  },
  fullDay: {
    startTime: '07:00',
    endTime: '07:00',
    colour: SHIFT_COLOURS.blue.light,
    icon: 'hours-24',
  },
} as const satisfies Record<string, StarterFields>;

export type StarterKind = keyof typeof STARTER_TEMPLATES;

export const STARTER_KINDS = Object.keys(STARTER_TEMPLATES) as StarterKind[];

/** Offered while there is no template. Only a rotation pattern creates `fullDay`. */
export const OFFERED_STARTER_KINDS = ['day', 'evening', 'night'] as const;

/** The kind of starter that is nearest to these times. */
export function classifyTemplate({
  startTime,
  endTime,
}: Pick<Template, 'startTime' | 'endTime'>): StarterKind {
  if (startTime === endTime) return 'fullDay';
  if (startTime < '04:00' || startTime >= '18:00') return 'night';
  return startTime < '12:00' ? 'day' : 'evening';
}

export function createStarterTemplate(
  kind: StarterKind,
  fields: Pick<Template, 'id' | 'name' | 'workplaceId'>,
): Template {
  return { ...STARTER_TEMPLATES[kind], ...fields, unpaidBreakMin: 0, archived: false };
}
