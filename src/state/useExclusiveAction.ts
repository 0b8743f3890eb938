import { useRef, useState } from "react";

type ExclusiveAction = { isRunning: boolean; runAction(): Promise<void> };

/** Ignores calls of `runAction` while `action` is pending. */
export function useExclusiveAction(action: () => Promise<void>): ExclusiveAction {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
