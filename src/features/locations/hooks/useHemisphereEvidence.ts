import { useMemo } from "react";

import type { HemisphereEvidence } from "@/features/locations/findLikelyMirror";
import { useDeviceTimeZone } from "@/hooks/useClock";
import { useStoreValue } from "@/hooks/useStoreValue";

import { useLocationStore } from "./useLocations";

export function useHemisphereEvidence(): HemisphereEvidence {
  const { savedLocations, currentLocation } = useStoreValue(useLocationStore(), (state) => state);
  const deviceTimeZone = useDeviceTimeZone();
  return useMemo(() => {
    const knownPositions = currentLocation === null ? savedLocations : [...savedLocations, currentLocation];
    return { knownPositions, deviceTimeZone };
  }, [savedLocations, currentLocation, deviceTimeZone]);
}
