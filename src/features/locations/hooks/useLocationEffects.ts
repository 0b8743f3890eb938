import { useCallback, useEffect } from "react";

import { useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import { useResumeEffect } from "@/hooks/useResumeEffect";
import { useSnackbar } from "@/hooks/useSnackbar";

import { CurrentLocationGpsContext } from "./useCurrentLocationGps";
import { useGpsAcquisition } from "./useGpsAcquisition";
import { useLocationDeletionEffect } from "./useLocationDeletionEffect";
import { useLocationStore } from "./useLocations";

/** Activates the next location after the deletion of the active one, and keeps the current location up to date. */
export function useLocationEffects(): void {
  const updateSettings = useUpdateSettings();
  useLocationDeletionEffect(({ locationId, nextLocationId }, { activeLocationId }) => {
    if (activeLocationId === locationId) updateSettings({ activeLocationId: nextLocationId });
  });
  useCurrentLocationUpdates();
}

/** Stores each fix as the current location. Once that exists, it is refreshed on launch and on resume, with no prompt. */
function useCurrentLocationUpdates(): void {
  const store = useLocationStore();
  const acquisition = useRequiredContext(CurrentLocationGpsContext, "CurrentLocationGpsContext");
  const { showFailure } = useSnackbar();

  const refreshCurrentLocation = useCallback(() => {
    // useGpsAcquisition repeats a failed acquisition.
    const hasFailed = acquisition.getState()?.state === "failed";
    if (store.getState().currentLocation !== null && !hasFailed) acquisition.refreshFix();
  }, [store, acquisition]);
  useEffect(refreshCurrentLocation, [refreshCurrentLocation]);
  useResumeEffect(refreshCurrentLocation);

  useGpsAcquisition(acquisition, (fix) => {
    store.recordFix(fix).catch((error: unknown) => {
      showFailure("Couldn’t save your position. Check your phone’s storage and try again.", error);
    });
  });
}
