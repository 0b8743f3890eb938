import { useEffect, useEffectEvent } from "react";

import type { LocationDeletion } from "@/features/locations/createLocationStore";
import { useSettingsStore } from "@/features/settings/hooks/useSettings";
import type { Settings } from "@/features/settings/Settings";

import { useLocationStore } from "./useLocations";

/** Calls the latest `listener` after each deletion, with the settings, which can still name the deleted location. */
export function useLocationDeletionEffect(listener: (deletion: LocationDeletion, settings: Settings) => void): void {
  const locationStore = useLocationStore();
  const settingsStore = useSettingsStore();
  const handleDeletion = useEffectEvent((deletion: LocationDeletion) => listener(deletion, settingsStore.getState()));
  useEffect(() => locationStore.subscribeToDeletions((deletion) => handleDeletion(deletion)), [locationStore]);
}
