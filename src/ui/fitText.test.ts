import { fitText } from './fitText';

test('text that fits keeps the maximum size', () => {
  expect(fitText(['Day'], 44, 12)).toEqual({ text: 'Day', fontSize: 12 });
});

test('a 12-hour night fits a cell of a 320-point screen', () => {
  expect(fitText(['10p–6a', '10p'], 31, 11)?.text).toBe('10p–6a');
});

test('text that would be illegible gives way to the next candidate', () => {
  expect(fitText(['7:30a–3:30p', '7:30a'], 31, 11)?.text).toBe('7:30a');
});

test('the result is undefined when no candidate fits', () => {
  expect(fitText(['Paediatrics'], 31, 12)).toBeUndefined();
});
