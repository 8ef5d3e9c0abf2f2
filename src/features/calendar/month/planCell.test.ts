import { planCell } from './planCell';

test.each([
  [1, { blockSize: 'regular', visibleCount: 1, hasFreeLine: true }],
  [3, { blockSize: 'compact', visibleCount: 3, hasFreeLine: false }],
  [4, { blockSize: 'compact', visibleCount: 2, hasFreeLine: false }],
])('%d blocks in 56 points are planned as %j', (blockCount, expected) => {
  expect(planCell(56, blockCount, ['regular', 'compact'])).toEqual(expected);
});
