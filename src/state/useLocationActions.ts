import { useMemo } from "react";

import { CURRENT_LOCATION_ID } from "@/features/locations/Location";

import { useLocationStore } from "./LocationsProvider";
import { useSettingsStore, useUpdateSettings } from "./SettingsProvider";
import { useSnackbar } from "./SnackbarProvider";

type LocationActions = {
  /** Accepts the id of a saved location or `CURRENT_LOCATION_ID`. */
  activateLocation(locationId: string): void;
  /** Deletes a saved location and updates the settings that name it. Rejects if the deletion fails. */
  deleteLocation(locationId: string): Promise<void>;
};

/** Returns the operations that involve both the locations and the settings. */
export function useLocationActions(): LocationActions {
  const locationStore = useLocationStore();
  const settingsStore = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const { showMessage } = useSnackbar();
  return useMemo(
    () => ({
      activateLocation(locationId) {
        if (locationId === CURRENT_LOCATION_ID) updateSettings({ useCurrentLocation: true });
        else updateSettings({ useCurrentLocation: false, activeLocationId: locationId });
      },
      async deleteLocation(locationId) {
        const index = locationStore.getState().savedLocations.findIndex(({ id }) => id === locationId);
        await locationStore.deleteLocation(locationId);

        const { savedLocations } = locationStore.getState();
        const nextLocation = savedLocations[index] ?? savedLocations[0];
        const { activeLocationId, widgetLocationId, reminderLocationId, remindersEnabled } = settingsStore.getState();
        if (activeLocationId === locationId) updateSettings({ activeLocationId: nextLocation?.id ?? null });
        if (widgetLocationId === locationId) updateSettings({ widgetLocationId: null });
        if (reminderLocationId === locationId) {
          updateSettings({ remindersEnabled: false, reminderLocationId: null });
          if (remindersEnabled) showMessage("Reminders were for that place, so they’re now off.");
        }
      },
    }),
    [locationStore, settingsStore, updateSettings, showMessage],
  );
}
