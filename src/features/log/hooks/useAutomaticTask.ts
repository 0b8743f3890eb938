import { useCallback, useEffect, useState } from "react";

import { useCancellableTask } from "@/hooks/useCancellableTask";
import { useServices } from "@/hooks/useServices";
import type { TaskOptions } from "@/utils/TaskOptions";

type Task<Result> = (options: TaskOptions) => Promise<Result>;
type StopReason = "cancelled" | "failed";

export type AutomaticTask<Result> = {
  /** The result of the last run that finished, or null before the first. */
  result: Result | null;
  /** From 0 to 1, or null while nothing runs. */
  progress: number | null;
  /** Set if the last run of the current task gave no result. */
  stopReason: StopReason | null;
  cancelTask(): void;
  restartTask(): void;
};

/** Runs the memoized `task` on mount and whenever it changes. */
export function useAutomaticTask<Result>(task: Task<Result>): AutomaticTask<Result> {
  const { reportError } = useServices();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [result, setResult] = useState<Result | null>(null);
  const [stop, setStop] = useState<{ task: Task<Result>; reason: StopReason } | null>(null);

  const startTask = useCallback(() => {
    runTask(task).then(
      (nextResult) => {
        if (nextResult !== null) setResult(nextResult);
      },
      (error: unknown) => {
        reportError(error);
        setStop({ task, reason: "failed" });
      },
    );
  }, [runTask, task, reportError]);
  useEffect(startTask, [startTask]);

  return {
    result,
    progress,
    stopReason: stop?.task === task ? stop.reason : null,
    cancelTask() {
      cancelTask();
      setStop({ task, reason: "cancelled" });
    },
    restartTask() {
      setStop(null);
      startTask();
    },
  };
}
