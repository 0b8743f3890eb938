import { reportProgress, type TaskOptions } from "./TaskOptions";

/** The work on this many trips or dates takes about one frame. */
const DEFAULT_BATCH_SIZE = 20;

/** Returns the result of `mapBatch` for each consecutive batch of `items`, and lets the UI run between batches. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result | Promise<Result>,
  options: TaskOptions = {},
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) await reportProgress(options, startIndex / items.length);
    results.push(await mapBatch(items.slice(startIndex, startIndex + batchSize)));
  }
  return results;
}
