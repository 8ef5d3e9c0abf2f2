import type { Premium } from '../records/premium';

/** In the key order of `premiumSchema`, which `isEqual` depends on. */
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
