import { mapBatches } from "@/utils/mapBatches";
import { reportProgress, type TaskOptions } from "@/utils/TaskOptions";

const BATCH_SIZE = 500;

/** Also lets the UI run before the first batch, because extracting `items` is one long task. */
export async function processInBatches<Item>(
  items: readonly Item[],
  taskOptions: TaskOptions,
  processItem: (item: Item) => void,
): Promise<void> {
  await reportProgress(taskOptions, 0);
  await mapBatches(items, (batch) => batch.forEach(processItem), taskOptions, BATCH_SIZE);
}
