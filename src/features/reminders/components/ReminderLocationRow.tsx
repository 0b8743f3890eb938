import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/ListRow";
import { LocationPickerDialog } from "@/features/locations/components/LocationPickerDialog";
import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { useLocation } from "@/state/LocationsProvider";
import { useReminderLocation } from "@/state/RemindersProvider";
import { useUpdateSettings } from "@/state/SettingsProvider";

export function ReminderLocationRow(): ReactElement {
  const location = useReminderLocation();
  const currentLocation = useLocation(CURRENT_LOCATION_ID);
  const updateSettings = useUpdateSettings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const currentLocationOption = currentLocation && {
    locationId: currentLocation.id,
    label: currentLocation.name,
    description: "Where you last opened Moonwake",
  };
  return (
    <>
      <ListRow
        icon="location-outline"
        label="Reminder place"
        description={location?.name ?? "None chosen"}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <LocationPickerDialog
          title="Reminder place"
          firstOption={currentLocationOption}
          selectedLocationId={location?.id ?? null}
          onSelect={(reminderLocationId) => updateSettings({ reminderLocationId })}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
