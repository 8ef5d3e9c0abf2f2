/** Receives the finished fraction of a long job, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** About 50 ms of record validation on an engine without a JIT. */
const DEFAULT_CHUNK_SIZE = 500;

/** A listener for the stage of a job that runs from `startFraction` to `endFraction` of it. */
export function scaleProgress(
  onProgress: ProgressListener,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => onProgress(startFraction + fraction * (endFraction - startFraction));
}

/** Yields to the event loop, so that the screen can draw `fraction`. */
export async function reportProgress(onProgress: ProgressListener, fraction: number) {
  onProgress(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `processChunk` for consecutive slices of `items`, and reports progress between them. */
export async function processInChunks<Item>(
  items: readonly Item[],
  processChunk: (chunk: Item[], startIndex: number) => Promise<void> | void,
  onProgress?: ProgressListener,
  chunkSize = DEFAULT_CHUNK_SIZE,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    if (onProgress && startIndex > 0) await reportProgress(onProgress, startIndex / items.length);
    await processChunk(items.slice(startIndex, startIndex + chunkSize), startIndex);
  }
}
