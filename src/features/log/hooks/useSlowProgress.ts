import { useHasElapsed } from "@/hooks/useHasElapsed";

/** A shorter task shows no progress bar, which would only flash. */
const PROGRESS_DELAY_MS = 250;

/** Returns `progress` once its task has run for long enough to display it, and otherwise null. */
export function useSlowProgress(progress: number | null): number | null {
  return useHasElapsed(PROGRESS_DELAY_MS, progress !== null) ? progress : null;
}
