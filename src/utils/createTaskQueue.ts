type TaskQueue = { enqueue<Result>(task: () => Promise<Result>): Promise<Result> };

/** Creates a queue that runs tasks one at a time, in call order. A rejection reaches only that task's caller. */
export function createTaskQueue(): TaskQueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = previousTask.then(task, task);
      previousTask = result;
      return result;
    },
  };
}
