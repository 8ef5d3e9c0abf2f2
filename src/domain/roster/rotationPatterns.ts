import type { Template } from '../records/template';
import { classifyTemplate, STARTER_TEMPLATES, type StarterKind } from './starterTemplates';

/**
 * D is day, S swing, N night, W any one template, X a 24-hour shift and O off. A 12-hour pattern
 * covers the day with two shifts, which decides the times of the templates that it creates.
 */
const ROTATION_PATTERNS = {
  fourOnFourOff: { sequence: 'WWWWOOOO', isTwelveHour: true },
  pitman: { sequence: 'WWOOWWW OOWWOOO', isTwelveHour: true },
  duPont: { sequence: 'NNNNOOO DDDONNN OOODDDD OOOOOOO', isTwelveHour: true },
  twentyFourFortyEight: { sequence: 'XOO', isTwelveHour: false },
  twoDaysTwoNights: { sequence: 'DDNNOOOO', isTwelveHour: true },
  sixOnFourOff: { sequence: 'DDSSNNOOOO', isTwelveHour: false },
  sevenOnSevenOff: { sequence: 'WWWWWWW OOOOOOO', isTwelveHour: true },
  rotatingPitman: { sequence: 'DDOODDD OODDOOO NNOONNN OONNOOO', isTwelveHour: true },
  continental: { sequence: 'DDSSSNN OODDDSS NNOOODD SSNNNOO', isTwelveHour: false },
  fortyEightNinetySix: { sequence: 'XXOOOO', isTwelveHour: false },
  kelly: { sequence: 'XOXOXOOOO', isTwelveHour: false },
} as const;

export type PatternName = keyof typeof ROTATION_PATTERNS;

export const PATTERN_NAMES = Object.keys(ROTATION_PATTERNS) as PatternName[];

/** An unsaved template of each kind, for a pattern that no stored template suits. */
export type StarterSet = Record<StarterKind, Template>;

const KINDS_BY_SYMBOL: Record<string, StarterKind> = {
  D: 'day',
  W: 'day',
  S: 'evening',
  N: 'night',
  X: 'fullDay',
};

const TWELVE_HOUR_TIMES = {
  day: { startTime: '07:00', endTime: '19:00' },
  night: { startTime: '19:00', endTime: '07:00' },
};

/** One entry per day of the cycle; null is a day off. */
export function listPatternKinds(name: PatternName): (StarterKind | null)[] {
  const symbols = ROTATION_PATTERNS[name].sequence.replaceAll(' ', '');
  return Array.from(symbols, (symbol) => KINDS_BY_SYMBOL[symbol] ?? null);
}

/** The cycle of a pattern, on the first of `templates` that suits each symbol, else on a starter. */
export function applyPattern(
  name: PatternName,
  templates: readonly Template[],
  starters: StarterSet,
): { days: (string | null)[]; starters: StarterSet } {
  const { sequence, isTwelveHour } = ROTATION_PATTERNS[name];
  const anyTemplate = sequence.includes('W') ? templates[0] : undefined;
  const days = listPatternKinds(name).map((kind) => {
    if (kind === null) return null;
    const suitable = templates.find((template) => classifyTemplate(template) === kind);
    return (suitable ?? anyTemplate ?? starters[kind]).id;
  });
  const { day, night } = isTwelveHour ? TWELVE_HOUR_TIMES : STARTER_TEMPLATES;
  return {
    days,
    starters: {
      ...starters,
      day: { ...starters.day, ...day },
      night: { ...starters.night, ...night },
    },
  };
}
