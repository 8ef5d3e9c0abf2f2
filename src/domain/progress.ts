/** Receives the finished fraction of a long job, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** About 50 ms of record validation on an engine without a JIT. */
const DEFAULT_CHUNK_SIZE = 500;

/**
 * Calls `processChunk` for consecutive slices of `items`. It yields to the event loop between them,
 * so that the screen can draw the progress.
 */
export async function processInChunks<Item>(
  items: readonly Item[],
  processChunk: (chunk: Item[], startIndex: number) => Promise<void> | void,
  onProgress?: ProgressListener,
  chunkSize = DEFAULT_CHUNK_SIZE,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    if (onProgress && startIndex > 0) {
      onProgress(startIndex / items.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    await processChunk(items.slice(startIndex, startIndex + chunkSize), startIndex);
  }
}
