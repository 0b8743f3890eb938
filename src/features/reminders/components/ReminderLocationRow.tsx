import type { ReactElement } from "react";

import { LocationPickerRow } from "@/features/locations/components/LocationPickerRow";
import { useLocation } from "@/features/locations/hooks/useLocations";
import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { useReminderLocation } from "@/features/reminders/hooks/useReminders";
import { useUpdateSettings } from "@/features/settings/hooks/useSettings";

export function ReminderLocationRow(): ReactElement {
  const location = useReminderLocation();
  const currentLocation = useLocation(CURRENT_LOCATION_ID);
  const updateSettings = useUpdateSettings();
  const currentLocationOption = currentLocation && {
    value: currentLocation.id,
    name: currentLocation.name,
    description: "Where you last opened Moonwake",
  };
  return (
    <LocationPickerRow
      title="Reminder place"
      description={location?.name ?? "None chosen"}
      firstOption={currentLocationOption}
      selectedLocationId={location?.id ?? null}
      onSelect={(reminderLocationId) => updateSettings({ reminderLocationId })}
    />
  );
}
