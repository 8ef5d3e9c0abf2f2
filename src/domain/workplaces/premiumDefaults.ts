import type { Premium } from '../records/premium';

export const PREMIUM_DEFAULTS: Omit<Premium, 'id' | 'name'> = {
  kind: 'weekday',
  weekdays: null,
  windowStart: null,
  windowEnd: null,
  dates: null,
  mode: 'multiplier',
  value: '1',
  isAdditive: false,
  replacesOvertime: false,
  extendsOnMajority: false,
};
