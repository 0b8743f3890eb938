import { yieldToEventLoop } from "./yieldToEventLoop";

/** The optional last argument of a function that can run for over a second. */
export type TaskOptions = {
  signal?: AbortSignal;
  /** Receives the completed part of the work, from 0 to 1. */
  onProgress?(fraction: number): void;
};

/** Call this between two batches. It reports `fraction`, lets the UI run, and rejects if `signal` is then aborted. */
export async function reportProgress({ signal, onProgress }: TaskOptions, fraction: number): Promise<void> {
  onProgress?.(fraction);
  await yieldToEventLoop();
  if (signal?.aborted) throw new Error(`signal aborted the task at fraction ${fraction}`);
}

/** Returns the options for one of `stepCount` steps that each take an equal part of the progress. */
export function getStepOptions({ signal, onProgress }: TaskOptions, stepIndex: number, stepCount: number): TaskOptions {
  return { signal, onProgress: (fraction) => onProgress?.((stepIndex + fraction) / stepCount) };
}
