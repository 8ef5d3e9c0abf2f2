import { deriveId, derivePayPolicyId } from '../../src/domain/records/derivedIds';
import { PAY_POLICY_DEFAULTS, type PayPolicy } from '../../src/domain/records/payPolicy';
import type { Premium } from '../../src/domain/records/premium';
import type { Template } from '../../src/domain/records/template';
import { WORKPLACE_DEFAULTS, type Workplace } from '../../src/domain/records/workplace';
import { SHIFT_COLOURS } from '../../src/domain/shiftColours';
import type { LocalDate } from '../../src/domain/time/localDate';

export const HOSPITAL_ID = deriveId('nurse', 'hospital');
export const CAFE_ID = deriveId('nurse', 'cafe');

export const DAY_TEMPLATE: Template = {
  id: deriveId('nurse', 'day'),
  name: 'Day',
  startTime: '07:00',
  endTime: '15:00',
  unpaidBreakMin: 30,
  workplaceId: HOSPITAL_ID,
  colour: SHIFT_COLOURS.orange.light,
  icon: 'white-balance-sunny',
  archived: false,
};

export const NIGHT_TEMPLATE: Template = {
  ...DAY_TEMPLATE,
  id: deriveId('nurse', 'night'),
  name: 'Night',
  startTime: '22:00',
  endTime: '06:00',
  colour: SHIFT_COLOURS.indigo.light,
  icon: 'weather-night',
};

export const CAFE_TEMPLATE: Template = {
  id: deriveId('nurse', 'cafe shift'),
  name: 'Café',
  startTime: '09:00',
  endTime: '14:00',
  unpaidBreakMin: 0,
  workplaceId: CAFE_ID,
  colour: SHIFT_COLOURS.teal.light,
  icon: 'coffee-outline',
  archived: false,
};

const NIGHT_PREMIUM: Premium = {
  id: deriveId('nurse', 'night premium'),
  name: 'Night',
  kind: 'timeWindow',
  weekdays: null,
  windowStart: '22:00',
  windowEnd: '06:00',
  dates: null,
  mode: 'flatPerHour',
  value: '4',
  isAdditive: false,
  replacesOvertime: false,
  extendsOnMajority: false,
};

const SUNDAY_PREMIUM: Premium = {
  ...NIGHT_PREMIUM,
  id: deriveId('nurse', 'sunday premium'),
  name: 'Sunday',
  kind: 'weekday',
  weekdays: [7],
  windowStart: null,
  windowEnd: null,
  mode: 'multiplier',
  value: '1.25',
};

export function createWorkplaces(currency: string): Workplace[] {
  return [
    {
      ...WORKPLACE_DEFAULTS,
      id: HOSPITAL_ID,
      name: 'Riverside Hospital',
      colour: SHIFT_COLOURS.indigo.light,
      currency,
    },
    {
      ...WORKPLACE_DEFAULTS,
      id: CAFE_ID,
      name: 'Corner Café',
      colour: SHIFT_COLOURS.teal.light,
      currency,
    },
  ];
}

export function createPayPolicies(riseDate: LocalDate): PayPolicy[] {
  const firstPolicy: PayPolicy = {
    ...PAY_POLICY_DEFAULTS,
    id: derivePayPolicyId(HOSPITAL_ID, null),
    workplaceId: HOSPITAL_ID,
    baseRate: '38.5',
    dailyOTThresholdMin: 480,
    weeklyOTThresholdMin: 2400,
    premiums: [NIGHT_PREMIUM, SUNDAY_PREMIUM],
  };
  return [
    firstPolicy,
    {
      ...firstPolicy,
      id: derivePayPolicyId(HOSPITAL_ID, riseDate),
      effectiveFrom: riseDate,
      baseRate: '40',
    },
    {
      ...PAY_POLICY_DEFAULTS,
      id: derivePayPolicyId(CAFE_ID, null),
      workplaceId: CAFE_ID,
      baseRate: '18.5',
    },
  ];
}
