/** Open-Meteo's limit on concurrent requests. */
const MAX_RUNNING_COUNT = 5;

type WaitingTask = { startTask(): void; getPriority(): number };

type RequestQueue = { enqueue<Result>(task: () => Promise<Result>, getPriority: () => number): Promise<Result> };

/** Runs at most `MAX_RUNNING_COUNT` tasks at once. The others wait, and start by priority and then in call order. */
export function createRequestQueue(): RequestQueue {
  const waitingTasks: WaitingTask[] = [];
  let runningCount = 0;

  function startNextTask(): void {
    if (runningCount >= MAX_RUNNING_COUNT) return;
    const nextTask = waitingTasks.sort((first, second) => second.getPriority() - first.getPriority()).shift();
    if (nextTask === undefined) return;
    runningCount += 1;
    nextTask.startTask();
  }

  return {
    async enqueue(task, getPriority) {
      await new Promise<void>((startTask) => {
        waitingTasks.push({ startTask, getPriority });
        startNextTask();
      });
      try {
        return await task();
      } finally {
        runningCount -= 1;
        startNextTask();
      }
    },
  };
}
