import { useEffect, useEffectEvent } from "react";

import { useServices } from "./useServices";

/** Calls the latest `listener` each time the app returns from the background. */
export function useResumeEffect(listener: (backgroundDurationMs: number) => void): void {
  const { lifecycle } = useServices();
  const handleResume = useEffectEvent(listener);
  useEffect(() => lifecycle.subscribeToResume((durationMs) => handleResume(durationMs)), [lifecycle]);
}
