import { createContext, type PropsWithChildren, type ReactElement, useCallback, useEffect } from "react";

import { useRequiredContext } from "@/components/useRequiredContext";
import type { GpsFix } from "@/services/Gps";

import { useLocationStore } from "./LocationsProvider";
import { useSnackbar } from "./SnackbarProvider";
import { type GpsAcquisition, useGpsAcquisition } from "./useGpsAcquisition";
import { useResumeEffect } from "./useResumeEffect";

const CurrentLocationContext = createContext<GpsAcquisition | null>(null);

/** Stores each fix as the current location. Once that exists, it is refreshed on launch and on resume, with no prompt. */
export function CurrentLocationProvider({ children }: PropsWithChildren): ReactElement {
  const store = useLocationStore();
  const { showFailure } = useSnackbar();

  const recordFix = useCallback(
    (fix: GpsFix) => {
      store.recordFix(fix).catch((error: unknown) => {
        showFailure("Couldn’t save your position. Check your phone’s storage and try again.", error);
      });
    },
    [store, showFailure],
  );
  const acquisition = useGpsAcquisition(recordFix);
  const { status, refreshFix } = acquisition;

  const refreshCurrentLocation = useCallback(() => {
    if (store.getState().currentLocation !== null) refreshFix();
  }, [store, refreshFix]);
  useEffect(refreshCurrentLocation, [refreshCurrentLocation]);
  useResumeEffect(() => {
    // useGpsAcquisition already repeats a failed acquisition on resume.
    if (status?.state !== "failed") refreshCurrentLocation();
  });

  return <CurrentLocationContext value={acquisition}>{children}</CurrentLocationContext>;
}

export function useCurrentLocationGps(): GpsAcquisition {
  return useRequiredContext(CurrentLocationContext, "CurrentLocationProvider");
}
