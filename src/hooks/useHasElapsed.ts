import { useEffect, useState } from "react";

/** Returns true once `isActive` has been true for `delayMs`, and until it becomes false. */
export function useHasElapsed(delayMs: number, isActive = true): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [delayMs, isActive]);

  return isActive && hasElapsed;
}
