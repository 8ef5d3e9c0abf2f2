import { listTemplateIntervals } from './templateShift';

test('an overnight shift covers the start and the end of the day', () => {
  expect(listTemplateIntervals({ startTime: '22:00', endTime: '06:00' })).toEqual([
    { startMin: 0, endMin: 360 },
    { startMin: 1320, endMin: 1440 },
  ]);
});

test('a shift that ends at midnight covers one interval', () => {
  expect(listTemplateIntervals({ startTime: '16:00', endTime: '00:00' })).toEqual([
    { startMin: 960, endMin: 1440 },
  ]);
});
