import { planCell } from './planCell';

test.each([
  [1, { blockSize: 'regular', visibleCount: 1, freeLineCount: 1 }],
  [3, { blockSize: 'compact', visibleCount: 3, freeLineCount: 0 }],
  [4, { blockSize: 'compact', visibleCount: 2, freeLineCount: 0 }],
])('%d blocks in 56 points are planned as %j', (blockCount, expected) => {
  expect(planCell(56, blockCount, ['regular', 'compact'])).toEqual(expected);
});
