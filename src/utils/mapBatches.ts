import { reportProgress, type TaskOptions } from "./TaskOptions";

/** The work on this many trips or dates takes about one frame. */
const BATCH_SIZE = 20;

/** Returns the result of `mapBatch` for each consecutive batch of `items`, and lets the UI run between batches. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result | Promise<Result>,
  options: TaskOptions = {},
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await reportProgress(options, startIndex / items.length);
    results.push(await mapBatch(items.slice(startIndex, startIndex + BATCH_SIZE)));
  }
  return results;
}
