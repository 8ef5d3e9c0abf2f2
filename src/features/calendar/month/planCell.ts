// In points.
export const BLOCK_GAP = 2;
export const BLOCK_HEIGHTS = { tall: 64, regular: 34, compact: 16 } as const;
const LINE_HEIGHT = 13;

export type BlockSize = keyof typeof BLOCK_HEIGHTS;

interface CellPlan {
  blockSize: BlockSize;
  /** Fewer than `blockCount` leaves a line for the number of the others. */
  visibleCount: number;
  /** The lines of text that fit under the blocks. */
  freeLineCount: number;
}

/** Chooses the largest of `sizes` at which `blockCount` blocks fit `height` points. */
export function planCell(
  height: number,
  blockCount: number,
  sizes: readonly BlockSize[],
): CellPlan {
  const getFreeHeight = (size: BlockSize) =>
    height - blockCount * (BLOCK_HEIGHTS[size] + BLOCK_GAP);
  const blockSize = sizes.find((size) => getFreeHeight(size) >= 0);
  if (blockSize) {
    const freeLineCount = Math.floor(getFreeHeight(blockSize) / LINE_HEIGHT);
    return { blockSize, visibleCount: blockCount, freeLineCount };
  }
  const visibleCount = Math.floor((height - LINE_HEIGHT) / (BLOCK_HEIGHTS.compact + BLOCK_GAP));
  return { blockSize: 'compact', visibleCount, freeLineCount: 0 };
}
