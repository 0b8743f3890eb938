import { useState } from "react";

import type { Coordinates } from "@/features/coordinates/Coordinates";
import type { GpsStatus } from "@/features/locations/acquireGpsFix";
import { createGpsAcquisition } from "@/features/locations/createGpsAcquisition";
import { useGpsAcquisition } from "@/features/locations/hooks/useGpsAcquisition";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import { useServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

export type DistanceOrigin = {
  position: Coordinates | null;
  name: string;
  /** Null until `requestFix` is called. */
  gpsStatus: GpsStatus | null;
  requestFix(): void;
};

/** Distances are measured from the active location. A new install has none, and can use a GPS fix without storing it. */
export function useDistanceOrigin(): DistanceOrigin {
  const services = useServices();
  const activeLocation = useActiveLocation();
  const [acquisition] = useState(() => createGpsAcquisition(services));
  const [firstFix, setFirstFix] = useState<Coordinates | null>(null);
  // A later fix would reorder the list while the user is selecting from it.
  useGpsAcquisition(acquisition, (fix) => setFirstFix((current) => current ?? fix));
  return {
    position: activeLocation ?? firstFix,
    name: activeLocation?.name ?? "where you are",
    gpsStatus: useStoreValue(acquisition, (status) => status),
    requestFix: acquisition.requestFix,
  };
}
