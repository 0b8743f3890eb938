import { useEffect, useEffectEvent } from "react";

import { useServices } from "./useServices";

/** Calls the latest `listener` each time the app returns from the background. */
export function useResumeEffect(listener: () => void): void {
  const { lifecycle } = useServices();
  const handleResume = useEffectEvent(listener);
  useEffect(() => lifecycle.subscribeToResume(() => handleResume()), [lifecycle]);
}
