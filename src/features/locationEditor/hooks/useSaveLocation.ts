import { useRef, useState } from "react";

import type { LocationFields } from "@/features/locationEditor/locationDraft";
import { useActivateLocation } from "@/features/locations/hooks/useActivateLocation";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { useServices } from "@/hooks/useServices";

export type SaveStatus = "idle" | "saving" | "saved" | "failed";

type LocationSaver = { saveStatus: SaveStatus; saveLocation(fields: LocationFields): Promise<void> };

/** Updates the location with `locationId`, or adds one if it is `null`, and makes it active. */
export function useSaveLocation(locationId: string | null): LocationSaver {
  const { reportError } = useServices();
  const store = useLocationStore();
  const activateLocation = useActivateLocation();
  const [saveStatus, setSaveStatus] = useState<SaveStatus>("idle");
  // The lock outlasts a successful write, because a second tap can arrive while the screen closes.
  const isLockedRef = useRef(false);

  async function writeLocation(fields: LocationFields): Promise<void> {
    if (locationId === null) {
      for (const { id } of await store.addLocations([fields])) activateLocation(id);
    } else {
      await store.updateLocation(locationId, fields);
      activateLocation(locationId);
    }
  }

  async function saveLocation(fields: LocationFields): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setSaveStatus("saving");
    try {
      await writeLocation(fields);
      setSaveStatus("saved");
    } catch (error) {
      reportError(error);
      isLockedRef.current = false;
      setSaveStatus("failed");
    }
  }

  return { saveStatus, saveLocation };
}
