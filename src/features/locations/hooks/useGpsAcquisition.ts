import { useEffect, useEffectEvent } from "react";

import type { GpsAcquisition } from "@/features/locations/createGpsAcquisition";
import { useResumeEffect } from "@/hooks/useResumeEffect";
import type { GpsFix } from "@/services/Gps";

/**
 * Passes each fix of `acquisition` to the latest `onFix`, and stops it on unmount. A failed acquisition is repeated on
 * resume, because the user may have changed the system settings.
 */
export function useGpsAcquisition(acquisition: GpsAcquisition, onFix: (fix: GpsFix) => void): void {
  const handleFix = useEffectEvent(onFix);
  useEffect(() => acquisition.subscribeToFixes((fix) => handleFix(fix)), [acquisition]);
  useEffect(() => acquisition.stopAcquisition, [acquisition]);
  useResumeEffect(() => {
    if (acquisition.getState()?.state === "failed") acquisition.refreshFix();
  });
}
