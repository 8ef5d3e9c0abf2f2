import isEqual from 'fast-deep-equal';
import { deriveId } from '../records/derivedIds';
import { LIMITS } from '../records/limits';
import type { OvertimeTier } from '../records/payPolicy';
import type { Premium } from '../records/premium';
import type { LocalDate } from '../time/localDate';
import { DAYS_PER_WEEK, MINUTES_PER_HOUR } from '../time/units';
import type { PayRules } from './payRules';
import { PREMIUM_DEFAULTS } from './premiumDefaults';
import type { WorkplaceDraft } from './workplaceDraft';

interface OvertimePreset {
  dailyHours?: number;
  periodHours: number;
  periodDays?: number;
  rules?: Partial<Pick<PayRules, 'otMultiplier' | 'otTiers' | 'otCalculationMethod'>>;
  premium?: Omit<Premium, 'id' | 'name'>;
}

function createTier(scope: OvertimeTier['scope'], hours: number, multiplier: string): OvertimeTier {
  return { scope, thresholdMin: hours * MINUTES_PER_HOUR, multiplier };
}

/** US overtime is a multiple of the "regular rate": the period's average, premiums included. */
const US_RULES = { otCalculationMethod: 'averageRate' } as const;

const PRESETS = {
  usFederal: { periodHours: 40, rules: US_RULES },
  california: {
    dailyHours: 8,
    periodHours: 40,
    rules: {
      ...US_RULES,
      otTiers: [
        createTier('day', 12, '2'),
        createTier('seventhDay', 0, '1.5'),
        createTier('seventhDay', 8, '2'),
      ],
    },
  },
  usHospital: { dailyHours: 8, periodHours: 80, periodDays: 14, rules: US_RULES },
  usFirefighter14: { periodHours: 106, periodDays: 14, rules: US_RULES },
  usFirefighter28: { periodHours: 212, periodDays: 28, rules: US_RULES },
  alberta: { dailyHours: 8, periodHours: 44 },
  britishColumbia: {
    dailyHours: 8,
    periodHours: 40,
    rules: { otTiers: [createTier('day', 12, '2')] },
  },
  ontario: { periodHours: 44 },
  japan: {
    dailyHours: 8,
    periodHours: 40,
    rules: { otMultiplier: '1.25' },
    premium: {
      ...PREMIUM_DEFAULTS,
      kind: 'timeWindow',
      windowStart: '22:00',
      windowEnd: '05:00',
      value: '1.25',
      isAdditive: true,
    },
  },
} satisfies Record<string, OvertimePreset>;

export type PresetName = keyof typeof PRESETS;

export const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

/** A fixed id, so that the next preset replaces the premium that the last one added. */
const PRESET_PREMIUM_ID = deriveId('Premium', 'preset');

function getOvertimeRules({ dailyHours, periodHours, rules }: OvertimePreset) {
  return {
    dailyOTThresholdMin: dailyHours === undefined ? null : dailyHours * MINUTES_PER_HOUR,
    weeklyOTThresholdMin: periodHours * MINUTES_PER_HOUR,
    otMultiplier: '1.5',
    otTiers: [],
    otCalculationMethod: 'add',
    ...rules,
  } satisfies Partial<PayRules>;
}

/** Replaces the overtime rules of the draft. The rate and the user's own premiums stay. */
export function applyPreset(
  { workplace, rules }: WorkplaceDraft,
  name: PresetName,
  defaults: { periodAnchor: LocalDate; premiumName: string },
): WorkplaceDraft {
  const preset: OvertimePreset = PRESETS[name];
  const otPeriodDays = preset.periodDays ?? DAYS_PER_WEEK;
  // The user's own first day stays, unless a longer period goes back to following the week.
  const weeklyAnchor = workplace.otPeriodDays === DAYS_PER_WEEK ? workplace.otPeriodAnchor : null;
  const otPeriodAnchor = preset.periodDays
    ? (workplace.otPeriodAnchor ?? defaults.periodAnchor)
    : weeklyAnchor;
  const premiums = rules.premiums.filter(({ id }) => id !== PRESET_PREMIUM_ID);
  if (preset.premium && premiums.length < LIMITS.premiumCount) {
    premiums.push({ id: PRESET_PREMIUM_ID, name: defaults.premiumName, ...preset.premium });
  }
  return {
    workplace: { ...workplace, otPeriodDays, otPeriodAnchor },
    rules: { ...rules, ...getOvertimeRules(preset), premiums },
  };
}

/** The preset whose overtime rules the draft has, or null once one of them is edited. */
export function findMatchingPreset({ workplace, rules }: WorkplaceDraft): PresetName | null {
  const matchesDraft = (preset: OvertimePreset) =>
    (preset.periodDays ?? DAYS_PER_WEEK) === workplace.otPeriodDays &&
    isEqual(rules, { ...rules, ...getOvertimeRules(preset) });
  return PRESET_NAMES.find((name) => matchesDraft(PRESETS[name])) ?? null;
}
