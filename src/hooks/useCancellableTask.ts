import { useCallback, useEffect, useRef, useState } from "react";

import type { TaskOptions } from "@/utils/TaskOptions";

type CancellableTask = {
  /** The completed part of the running task, from 0 to 1, or null while none runs. */
  progress: number | null;
  /** Cancels the previous task. Resolves to null if `task` is cancelled, and rejects if it fails otherwise. */
  runTask<Result>(task: (options: TaskOptions) => Promise<Result>): Promise<Result | null>;
  cancelTask(): void;
};

/** Runs one long task at a time, and cancels it on unmount. */
export function useCancellableTask(): CancellableTask {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  const cancelTask = useCallback(() => {
    controllerRef.current?.abort();
    setProgress(null);
  }, []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback<CancellableTask["runTask"]>(async (task) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function updateProgress(fraction: number | null): void {
      if (!signal.aborted) setProgress(fraction);
    }

    updateProgress(0);
    try {
      const result = await task({ signal, onProgress: updateProgress });
      return signal.aborted ? null : result;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      updateProgress(null);
    }
  }, []);

  return { progress, runTask, cancelTask };
}
