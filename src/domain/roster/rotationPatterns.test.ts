import { buildTemplate } from '../../../test/builders/entities';
import { applyPattern, type PatternName, type StarterSet } from './rotationPatterns';

const STARTERS: StarterSet = {
  day: buildTemplate({ id: 'D' }),
  evening: buildTemplate({ id: 'S' }),
  night: buildTemplate({ id: 'N' }),
  fullDay: buildTemplate({ id: 'X' }),
};
const LATE = buildTemplate({ id: 'late', startTime: '15:00', endTime: '23:00' });

test.each<[PatternName, string]>([
  ['fourOnFourOff', 'DDDD----'],
  ['twoDaysTwoNights', 'DDNN----'],
  ['sixOnFourOff', 'DDSSNN----'],
  ['sevenOnSevenOff', 'DDDDDDD-------'],
  ['pitman', 'DD--DDD--DD---'],
  ['rotatingPitman', 'DD--DDD--DD---NN--NNN--NN---'],
  ['duPont', 'NNNN---DDD-NNN---DDDD-------'],
  ['continental', 'DDSSSNN--DDDSSNN---DDSSNNN--'],
  ['twentyFourFortyEight', 'X--'],
  ['fortyEightNinetySix', 'XX----'],
  ['kelly', 'X-X-X----'],
])('without a template, %s is %s on the starters', (name, expected) => {
  const { days } = applyPattern(name, [], STARTERS);
  expect(days.map((id) => id ?? '-').join('')).toBe(expected);
});

test('a stored template is used for the symbol that its start time suits', () => {
  const { days } = applyPattern('sixOnFourOff', [LATE], STARTERS);
  expect(days.slice(0, 6)).toEqual(['D', 'D', 'late', 'late', 'N', 'N']);
});

test('a pattern of one kind of shift takes any stored template', () => {
  expect(applyPattern('fourOnFourOff', [LATE], STARTERS).days[0]).toBe('late');
});

test('the starters of a 12-hour pattern cover the whole day', () => {
  expect(applyPattern('duPont', [], STARTERS).starters).toMatchObject({
    day: { startTime: '07:00', endTime: '19:00' },
    night: { startTime: '19:00', endTime: '07:00' },
  });
});
