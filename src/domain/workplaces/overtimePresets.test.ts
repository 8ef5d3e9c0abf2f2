import { buildPayPolicy, buildPremium, buildWorkplace } from '../../../test/builders/entities';
import { buildJanuarySessions } from '../../../test/builders/pay';
import { computeTestReport } from '../../../test/pay/computeTestReport';
import type { EndedSession } from '../pay/payInput';
import { applyPreset, findMatchingPreset, PRESET_NAMES, type PresetName } from './overtimePresets';
import { toPayRules, type PayRules } from './payRules';

const DEFAULTS = { periodAnchor: '2027-01-18', premiumName: 'Late night' };

function buildDraft(name: PresetName, rules: Partial<PayRules> = {}) {
  const draft = { workplace: buildWorkplace(), rules: toPayRules(buildPayPolicy(rules)) };
  return applyPreset(draft, name, DEFAULTS);
}

/** The gross of the two weeks from Monday 18 January. */
function getGross(name: PresetName, ownRules: Partial<PayRules>, sessions: EndedSession[][]) {
  const { workplace, rules } = buildDraft(name, ownRules);
  return computeTestReport(
    { workplaces: [workplace], policy: rules, sessions: sessions.flat() },
    { range: { fromDate: '2027-01-18', toDate: '2027-01-31' } },
  ).gross;
}

test('US federal pays 442.00 for 48 hours at 8.00, half with a 1.00 differential', () => {
  const evening = buildPremium({
    kind: 'timeWindow',
    windowStart: '15:00',
    windowEnd: '23:00',
    mode: 'flatPerHour',
    value: '1',
  });
  const sessions = [
    buildJanuarySessions([18, 19, 20], '07:00-15:00'),
    buildJanuarySessions([21, 22, 23], '15:00-23:00'),
  ];

  expect(getGross('usFederal', { baseRate: '8', premiums: [evening] }, sessions)).toBe('442.00');
});

test('California pays 450.00 for a 14-hour day at 25.00', () => {
  const sessions = [buildJanuarySessions([18], '08:00-22:00')];

  expect(getGross('california', { baseRate: '25' }, sessions)).toBe('450.00');
});

test('California pays 600.00 for seven 4-hour days at 20.00', () => {
  const sessions = [buildJanuarySessions([18, 19, 20, 21, 22, 23, 24], '08:00-12:00')];

  expect(getGross('california', { baseRate: '20' }, sessions)).toBe('600.00');
});

test('US hospital 8/80 pays 5,700.00 for ten 8-hour days and a 10-hour day at 60.00', () => {
  const sessions = [
    buildJanuarySessions([18, 20, 21, 22, 23, 25, 26, 27, 28, 29], '08:00-16:00'),
    buildJanuarySessions([19], '08:00-18:00'),
  ];

  expect(getGross('usHospital', { baseRate: '60' }, sessions)).toBe('5700.00');
});

test('US firefighter, 14 days, pays 7,620.00 for five 24-hour shifts at 60.00', () => {
  const sessions = [buildJanuarySessions([18, 21, 25, 28, 30], '08:00-08:00')];

  expect(getGross('usFirefighter14', { baseRate: '60' }, sessions)).toBe('7620.00');
});

test('US firefighter, 28 days, pays no overtime for five 24-hour shifts in its first 14', () => {
  const sessions = [buildJanuarySessions([18, 21, 25, 28, 30], '08:00-08:00')];

  expect(getGross('usFirefighter28', { baseRate: '60' }, sessions)).toBe('7200.00');
});

test('Alberta pays 3,000.00 for six 8-hour days at 60.00', () => {
  const sessions = [buildJanuarySessions([18, 19, 20, 21, 22, 23], '08:00-16:00')];

  expect(getGross('alberta', { baseRate: '60' }, sessions)).toBe('3000.00');
});

test('British Columbia pays 320.00 for a 13-hour day at 20.00', () => {
  const sessions = [buildJanuarySessions([18], '08:00-21:00')];

  expect(getGross('britishColumbia', { baseRate: '20' }, sessions)).toBe('320.00');
});

test('Ontario pays 1,060.00 for five 10-hour days at 20.00', () => {
  const sessions = [buildJanuarySessions([18, 19, 20, 21, 22], '08:00-18:00')];

  expect(getGross('ontario', { baseRate: '20' }, sessions)).toBe('1060.00');
});

test('Japan pays 17,700 for 13 hours that end at midnight, at 1,200', () => {
  const sessions = [buildJanuarySessions([18], '11:00-00:00')];

  expect(Number(getGross('japan', { baseRate: '1200' }, sessions))).toBe(17_700);
});

test('the next preset removes the premium that the Japan preset added', () => {
  expect(applyPreset(buildDraft('japan'), 'ontario', DEFAULTS).rules.premiums).toEqual([]);
});

describe('on a 14-day period from 4 January', () => {
  const draft = {
    workplace: buildWorkplace({ otPeriodDays: 14, otPeriodAnchor: '2027-01-04' }),
    rules: toPayRules(buildPayPolicy()),
  };

  test('a 28-day preset keeps the first day', () => {
    expect(applyPreset(draft, 'usFirefighter28', DEFAULTS).workplace).toMatchObject({
      otPeriodDays: 28,
      otPeriodAnchor: '2027-01-04',
    });
  });

  test('a weekly preset follows the week again', () => {
    expect(applyPreset(draft, 'usFederal', DEFAULTS).workplace).toMatchObject({
      otPeriodDays: 7,
      otPeriodAnchor: null,
    });
  });
});

test.each(PRESET_NAMES)('the rules of %s match that preset', (name) => {
  expect(findMatchingPreset(buildDraft(name))).toBe(name);
});
