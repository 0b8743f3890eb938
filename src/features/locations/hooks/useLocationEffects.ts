import { useCallback, useEffect } from "react";

import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { isCurrentLocationInUse, listChosenLocationIds } from "@/features/locations/LocationsState";
import { useSettingsStore, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import { useResumeEffect } from "@/hooks/useResumeEffect";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useStoreValue } from "@/hooks/useStoreValue";

import { CurrentLocationGpsContext } from "./useCurrentLocationGps";
import { useGpsAcquisition } from "./useGpsAcquisition";
import { useLocationDeletionEffect } from "./useLocationDeletionEffect";
import { useLocationStore } from "./useLocations";

/** Activates the next location after the deletion of the active one, and keeps the current location up to date. */
export function useLocationEffects(): void {
  const updateSettings = useUpdateSettings();
  useLocationDeletionEffect(({ locationId, nextLocationId }, { activeLocationId }) => {
    if (activeLocationId === locationId) updateSettings({ activeLocationId: nextLocationId });
    if (locationId === CURRENT_LOCATION_ID) updateSettings({ useCurrentLocation: false });
  });
  useCurrentLocationUpdates();
}

/** Stores each fix as the current location. While in use, it is refreshed on launch, on resume and when chosen. */
function useCurrentLocationUpdates(): void {
  const store = useLocationStore();
  const settingsStore = useSettingsStore();
  const acquisition = useRequiredContext(CurrentLocationGpsContext, "CurrentLocationGpsContext");
  const { showFailure } = useSnackbar();
  const isChosen = useStoreValue(settingsStore, (settings) =>
    listChosenLocationIds(settings).includes(CURRENT_LOCATION_ID),
  );

  const refreshCurrentLocation = useCallback(() => {
    // useGpsAcquisition repeats a failed acquisition.
    const hasFailed = acquisition.getState()?.state === "failed";
    if (isCurrentLocationInUse(store.getState(), settingsStore.getState()) && !hasFailed) acquisition.refreshFix();
  }, [store, settingsStore, acquisition]);
  useEffect(refreshCurrentLocation, [refreshCurrentLocation, isChosen]);
  useResumeEffect(refreshCurrentLocation);

  useGpsAcquisition(acquisition, (fix) => {
    store.recordFix(fix).catch((error: unknown) => {
      showFailure("Couldn’t save your position. Check your phone’s storage and try again.", error);
    });
  });
}
