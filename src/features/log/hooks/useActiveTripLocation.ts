import { useMemo } from "react";

import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import { copyLocation } from "@/features/log/copyLocation";
import type { TripLocation } from "@/features/log/Trip";

/** Returns the location of a trip that starts now, or null if the user has no location. */
export function useActiveTripLocation(): TripLocation | null {
  const location = useActiveLocation();
  return useMemo(() => location && copyLocation(location), [location]);
}
