import { useCallback } from "react";

import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { useUpdateSettings } from "@/features/settings/hooks/useSettings";

/** Returns a function that accepts the id of a saved location or `CURRENT_LOCATION_ID`. */
export function useActivateLocation(): (locationId: string) => void {
  const updateSettings = useUpdateSettings();
  return useCallback(
    (locationId) => {
      if (locationId === CURRENT_LOCATION_ID) updateSettings({ useCurrentLocation: true });
      else updateSettings({ useCurrentLocation: false, activeLocationId: locationId });
    },
    [updateSettings],
  );
}
