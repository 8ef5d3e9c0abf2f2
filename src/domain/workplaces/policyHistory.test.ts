import { buildPayPolicy, buildPremium, WORKPLACE_ID } from '../../../test/builders/entities';
import { derivePayPolicyId } from '../records/derivedIds';
import type { PayPolicy } from '../records/payPolicy';
import { toPayRules, type PayRules } from './payRules';
import {
  applyDatedRate,
  applyFromDate,
  applyToAllWork,
  getPolicyHistory,
  revertPolicy,
} from './policyHistory';

const SUNDAY = buildPremium();
const FIRST = buildPayPolicy({ baseRate: '20' });
const JULY_RISE = buildPayPolicy({ baseRate: '22', effectiveFrom: '2026-07-01' });
const SEPTEMBER_OVERTIME = buildPayPolicy({
  baseRate: '22',
  effectiveFrom: '2026-09-01',
  dailyOTThresholdMin: 480,
});

function buildChange(policy: PayPolicy, changes: Partial<PayRules>) {
  return { before: toPayRules(policy), after: { ...toPayRules(policy), ...changes } };
}

function listRates(history: PayPolicy[]) {
  return history.map(({ effectiveFrom, baseRate }) => [effectiveFrom, baseRate]);
}

test('a history without a first policy gains one that has no rate', () => {
  expect(listRates(getPolicyHistory([JULY_RISE], WORKPLACE_ID))).toEqual([
    [null, null],
    ['2026-07-01', '22'],
  ]);
});

describe('applyToAllWork', () => {
  test('an overtime rule leaves each policy its own rate', () => {
    const change = buildChange(JULY_RISE, { dailyOTThresholdMin: 480 });

    expect(applyToAllWork([FIRST, JULY_RISE], change)).toMatchObject([
      { baseRate: '20', dailyOTThresholdMin: 480 },
      { baseRate: '22', dailyOTThresholdMin: 480 },
    ]);
  });

  test('a rate replaces every rate, and the redundant policy is removed', () => {
    const history = applyToAllWork([FIRST, JULY_RISE], buildChange(JULY_RISE, { baseRate: '25' }));

    expect(listRates(history)).toEqual([[null, '25']]);
  });

  test('a new premium is added beside the premiums that only an earlier policy has', () => {
    const night = buildPremium({ name: 'Night' });
    const change = buildChange(JULY_RISE, { premiums: [night] });

    const [first] = applyToAllWork([{ ...FIRST, premiums: [SUNDAY] }, JULY_RISE], change);

    expect(first?.premiums).toEqual([SUNDAY, night]);
  });

  test('renaming a premium keeps the value that it had in an earlier policy', () => {
    const current = { ...JULY_RISE, premiums: [{ ...SUNDAY, value: '1.5' }] };
    const change = buildChange(current, { premiums: [{ ...SUNDAY, value: '1.5', name: 'Sun' }] });

    const [first] = applyToAllWork([{ ...FIRST, premiums: [SUNDAY] }, current], change);

    expect(first?.premiums).toMatchObject([{ name: 'Sun', value: '1.25' }]);
  });

  test('editing a premium does not add it to a policy from before it existed', () => {
    const current = { ...JULY_RISE, premiums: [SUNDAY] };
    const change = buildChange(current, { premiums: [{ ...SUNDAY, name: 'Sun' }] });

    expect(applyToAllWork([FIRST, current], change)[0]?.premiums).toEqual([]);
  });
});

describe('applyFromDate', () => {
  test('a new policy has the id derived from its workplace and date', () => {
    const history = applyFromDate([FIRST], buildChange(FIRST, { baseRate: '22' }), '2026-07-01');

    expect(history[1]?.id).toBe(derivePayPolicyId(WORKPLACE_ID, '2026-07-01'));
  });

  test('a second change on one date updates the policy of that date', () => {
    const change = buildChange(JULY_RISE, { baseRate: '23' });

    expect(applyFromDate([FIRST, JULY_RISE], change, '2026-07-01')).toEqual([
      FIRST,
      { ...JULY_RISE, baseRate: '23' },
    ]);
  });

  test('a rule reaches a later rise, and neither rate moves', () => {
    const change = buildChange(JULY_RISE, { dailyOTThresholdMin: 480 });

    expect(applyFromDate([FIRST, JULY_RISE], change, '2026-03-01')).toMatchObject([
      { baseRate: '20', dailyOTThresholdMin: null },
      { baseRate: '20', dailyOTThresholdMin: 480 },
      { baseRate: '22', dailyOTThresholdMin: 480 },
    ]);
  });

  test('a rate holds only until a later rise', () => {
    const change = buildChange(FIRST, { baseRate: '21' });

    expect(listRates(applyFromDate([FIRST, JULY_RISE], change, '2026-03-01'))).toEqual([
      [null, '20'],
      ['2026-03-01', '21'],
      ['2026-07-01', '22'],
    ]);
  });
});

describe('the rate history', () => {
  const history = [FIRST, JULY_RISE, SEPTEMBER_OVERTIME];

  test('reverting a rise also reverts it in the policy that inherited it', () => {
    expect(listRates(revertPolicy(history, JULY_RISE))).toEqual([
      [null, '20'],
      ['2026-09-01', '20'],
    ]);
  });

  test('correcting the first rate leaves the rise alone', () => {
    const corrected = applyDatedRate(history, { baseRate: '19', effectiveFrom: null }, FIRST);

    expect(corrected.map(({ baseRate }) => baseRate)).toEqual(['19', '22', '22']);
  });

  test('correcting the date of a rise moves it', () => {
    const rate = { baseRate: '22', effectiveFrom: '2026-10-01' };

    expect(listRates(applyDatedRate(history, rate, JULY_RISE))).toEqual([
      [null, '20'],
      ['2026-09-01', '20'],
      ['2026-10-01', '22'],
    ]);
  });
});
