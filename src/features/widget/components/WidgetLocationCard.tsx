import type { ReactElement } from "react";

import { RowCard } from "@/components/RowCard";
import { LocationPickerRow } from "@/features/locations/components/LocationPickerRow";
import { useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { useSelectedWidgetLocation } from "@/features/widget/hooks/useWidgetLocation";

export const ACTIVE_LOCATION_OPTION = {
  value: null,
  name: "Active place",
  description: "Follows the place you’re viewing",
};

export function WidgetLocationCard(): ReactElement {
  const selectedLocation = useSelectedWidgetLocation();
  const updateSettings = useUpdateSettings();
  return (
    <RowCard>
      <LocationPickerRow
        title="Widget place"
        description={selectedLocation?.name ?? ACTIVE_LOCATION_OPTION.name}
        firstOption={ACTIVE_LOCATION_OPTION}
        selectedLocationId={selectedLocation?.id ?? null}
        onSelect={(widgetLocationId) => updateSettings({ widgetLocationId })}
      />
    </RowCard>
  );
}
