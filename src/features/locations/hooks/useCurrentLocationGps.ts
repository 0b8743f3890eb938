import { createContext } from "react";

import type { GpsStatus } from "@/features/locations/acquireGpsFix";
import type { GpsAcquisition } from "@/features/locations/createGpsAcquisition";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import { useStoreValue } from "@/hooks/useStoreValue";

export const CurrentLocationGpsContext = createContext<GpsAcquisition | null>(null);

/** Returns the acquisition whose fixes are stored as the current location, with its status. */
export function useCurrentLocationGps(): GpsAcquisition & { status: GpsStatus | null } {
  const acquisition = useRequiredContext(CurrentLocationGpsContext, "CurrentLocationGpsContext");
  return { ...acquisition, status: useStoreValue(acquisition, (status) => status) };
}
