import { useRef, useState } from "react";

type ExclusiveAction<Args extends unknown[]> = { isRunning: boolean; runAction(...args: Args): Promise<void> };

/** Ignores calls of `runAction` while `action` is pending. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): ExclusiveAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
