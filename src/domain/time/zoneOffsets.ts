import { IANAZone } from 'luxon';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from './units';

/** The offsets of one zone during one cache block. `transitionMinute` is an epoch minute. */
interface OffsetBlock {
  offsetBeforeMin: number;
  transitionMinute: number;
  offsetAfterMin: number;
}

/**
 * Each luxon offset lookup is one `Intl` call, which is slow on Hermes, so offsets are cached in
 * blocks. A block holds at most one transition: since 2001 no zone has had two within 6 days.
 */
const BLOCK_LENGTH_MIN = 6 * MINUTES_PER_DAY;

const blocksByZone = new Map<string, Map<number, OffsetBlock>>();

/** A neighbour in `blocks` supplies the offset at the edge that it shares. */
function computeBlock(
  timezone: string,
  blockIndex: number,
  blocks: ReadonlyMap<number, OffsetBlock>,
): OffsetBlock {
  const zone = IANAZone.create(timezone);
  let lowMinute = blockIndex * BLOCK_LENGTH_MIN;
  let highMinute = lowMinute + BLOCK_LENGTH_MIN;
  const offsetBeforeMin =
    blocks.get(blockIndex - 1)?.offsetAfterMin ?? zone.offset(lowMinute * MS_PER_MINUTE);
  const offsetAfterMin =
    blocks.get(blockIndex + 1)?.offsetBeforeMin ?? zone.offset(highMinute * MS_PER_MINUTE);
  if (Number.isNaN(offsetBeforeMin)) {
    throw new RangeError(`timezone "${timezone}" is not an IANA time zone`);
  }
  while (offsetBeforeMin !== offsetAfterMin && highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (zone.offset(middleMinute * MS_PER_MINUTE) === offsetBeforeMin) lowMinute = middleMinute;
    else highMinute = middleMinute;
  }
  return { offsetBeforeMin, transitionMinute: highMinute, offsetAfterMin };
}

function getBlock(timezone: string, blockIndex: number): OffsetBlock {
  let blocks = blocksByZone.get(timezone);
  if (!blocks) {
    blocks = new Map();
    blocksByZone.set(timezone, blocks);
  }
  let block = blocks.get(blockIndex);
  if (!block) {
    block = computeBlock(timezone, blockIndex, blocks);
    blocks.set(blockIndex, block);
  }
  return block;
}

/** Minutes that the wall clock of `timezone` is ahead of UTC at `epochMinute`. */
export function getOffsetMin(epochMinute: number, timezone: string): number {
  const block = getBlock(timezone, Math.floor(epochMinute / BLOCK_LENGTH_MIN));
  return epochMinute < block.transitionMinute ? block.offsetBeforeMin : block.offsetAfterMin;
}

/** An epoch minute after `epochMinute`, before which the offset of `timezone` does not change. */
export function getOffsetEndMinute(epochMinute: number, timezone: string): number {
  const blockIndex = Math.floor(epochMinute / BLOCK_LENGTH_MIN);
  const { transitionMinute } = getBlock(timezone, blockIndex);
  return epochMinute < transitionMinute ? transitionMinute : (blockIndex + 1) * BLOCK_LENGTH_MIN;
}
