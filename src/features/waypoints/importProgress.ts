import { reportProgress, type TaskOptions } from "@/utils/TaskOptions";

const BATCH_SIZE = 500;

export async function processInBatches<Item>(
  items: readonly Item[],
  taskOptions: TaskOptions,
  processItem: (item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await reportProgress(taskOptions, startIndex / items.length);
    items.slice(startIndex, startIndex + BATCH_SIZE).forEach(processItem);
  }
}
