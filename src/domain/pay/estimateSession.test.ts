import { buildBreak, buildSession, parseInstant } from '../../../test/builders/entities';
import {
  buildNightPremium,
  buildPayInput,
  buildSessionAt,
  parseTimes,
} from '../../../test/builders/pay';
import { estimateSession } from './estimateSession';

const NOW = parseInstant('2027-01-19 13:00');

test('a running session ends now', () => {
  const session = buildSession({ state: 'running', endAt: null });
  expect(estimateSession(buildPayInput(), session, NOW).gross).toBe('80.00');
});

test('an open break ends now', () => {
  const session = buildSession({
    state: 'onBreak',
    endAt: null,
    breaks: [buildBreak({ endAt: null })],
  });
  expect(estimateSession(buildPayInput(), session, NOW).minutes.unpaidBreakMin).toBe(60);
});

test('a session that starts after now has no minutes', () => {
  const session = buildSession({ state: 'running', startAt: NOW + 120_000, endAt: null });
  expect(estimateSession(buildPayInput(), session, NOW).minutes.workedMin).toBe(0);
});

test('an edited session replaces its stored version', () => {
  const stored = buildSessionAt('2027-01-19 06:00-14:00');
  const input = buildPayInput({ policy: { dailyOTThresholdMin: 480 }, sessions: [stored] });
  const edited = { ...stored, ...parseTimes('2027-01-19 14:00-22:00') };
  expect(estimateSession(input, edited, NOW).minutes.overtimeMin).toBe(0);
});

test('earlier sessions count towards its overtime', () => {
  const sessions = [buildSessionAt('2027-01-18 09:00-17:00')];
  const input = buildPayInput({ policy: { weeklyOTThresholdMin: 600 }, sessions });
  expect(estimateSession(input, buildSession(), NOW).minutes.overtimeMin).toBe(360);
});

test('the intervals change only where the rate or its reason does', () => {
  const input = buildPayInput({
    policy: { dailyOTThresholdMin: 480, premiums: [buildNightPremium()] },
  });
  const breaks = [buildBreak(parseTimes('2027-01-20 01:00-01:30'))];
  const session = buildSessionAt('2027-01-19 21:00-06:00', { breaks });
  const overtimeTier = { scope: 'day', thresholdMin: 480, multiplier: '1.5' };
  expect(estimateSession(input, session, NOW).intervals).toMatchObject([
    { ...parseTimes('2027-01-19 21:00-22:00'), rate: '20', premiumNames: [] },
    { ...parseTimes('2027-01-19 22:00-01:00'), rate: '24', premiumNames: ['Night'] },
    { ...parseTimes('2027-01-20 01:00-01:30'), rate: null },
    { ...parseTimes('2027-01-20 01:30-05:30'), rate: '24', overtimeTier: null },
    { ...parseTimes('2027-01-20 05:30-06:00'), rate: '34', overtimeTier },
  ]);
});
