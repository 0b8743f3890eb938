import { type ReactElement, useState } from "react";

import { type Choice, ChoiceDialog } from "@/components/ChoiceDialog";
import { IconButton } from "@/components/IconButton";
import { useLocation } from "@/features/locations/hooks/useLocations";
import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import type { Settings } from "@/features/settings/Settings";

export function SortLocationsButton(): ReactElement {
  const sortKey = useSetting("locationSortKey");
  const updateSettings = useUpdateSettings();
  const hasFix = useLocation(CURRENT_LOCATION_ID) !== null;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const choices: Choice<Settings["locationSortKey"]>[] = [
    { value: "name", name: "Name" },
    {
      value: "distance",
      name: "Distance",
      description: hasFix ? "From your last GPS fix" : "From the active place, until you use GPS",
    },
    { value: "createdAt", name: "Date added" },
  ];
  return (
    <>
      <IconButton icon="swap-vertical" label="Sort places" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ChoiceDialog
          title="Sort places by"
          choices={choices}
          selectedValue={sortKey}
          onSelect={(locationSortKey) => updateSettings({ locationSortKey })}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
