import { useEffect, useState } from "react";

/** A shorter task shows no progress bar, which would only flash. */
const PROGRESS_DELAY_MS = 250;

/** Returns `progress` once its task has run for long enough to display it, and otherwise null. */
export function useSlowProgress(progress: number | null): number | null {
  const isRunning = progress !== null;
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setIsSlow(true), PROGRESS_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isRunning]);

  return isSlow ? progress : null;
}
