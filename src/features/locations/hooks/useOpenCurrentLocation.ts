import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import type { GpsStatus } from "@/features/locations/acquireGpsFix";
import { CURRENT_LOCATION_ID } from "@/features/locations/Location";

import { useCurrentLocationGps } from "./useCurrentLocationGps";
import { useLocation } from "./useLocations";
import { useOpenLocation } from "./useOpenLocation";

type CurrentLocationOpener = {
  /** The status of the first fix while this screen waits for it, and otherwise `null`. */
  pendingStatus: GpsStatus | null;
  /** Requests a fix. It opens the last fix at once, or else the first one if the screen still has focus. */
  openCurrentLocation(): void;
};

export function useOpenCurrentLocation(): CurrentLocationOpener {
  const { status, requestFix } = useCurrentLocationGps();
  const openLocation = useOpenLocation();
  const hasFix = useLocation(CURRENT_LOCATION_ID) !== null;
  const [isPending, setIsPending] = useState(false);

  useFocusEffect(useCallback(() => () => setIsPending(false), []));
  useEffect(() => {
    if (isPending && hasFix) openLocation(CURRENT_LOCATION_ID);
  }, [isPending, hasFix, openLocation]);

  function openCurrentLocation(): void {
    requestFix();
    if (hasFix) openLocation(CURRENT_LOCATION_ID);
    else setIsPending(true);
  }

  return { pendingStatus: isPending ? status : null, openCurrentLocation };
}
