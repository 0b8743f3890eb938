import { type ReactElement, useState } from "react";
import { Platform } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { LocationPickerDialog } from "@/features/locations/components/LocationPickerDialog";
import { usePinnedLocation } from "@/features/widget/hooks/useWidgetLocation";
import { useUpdateSettings } from "@/state/SettingsProvider";

import { WidgetPreview } from "./WidgetPreview";

const ACTIVE_LOCATION_OPTION = {
  locationId: null,
  label: "Active place",
  description: "Follows the place you’re viewing",
};

const INSTRUCTIONS = Platform.select({
  ios: "To add it, touch and hold the Home Screen, tap Edit (or +), then Add Widget, and choose Moonwake.",
  default: "To add it, touch and hold the home screen, tap Widgets, and choose Moonwake.",
});

export function WidgetSettingsCard(): ReactElement {
  const pinnedLocation = usePinnedLocation();
  const updateSettings = useUpdateSettings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Card title="Home screen widget">
      <WidgetPreview />
      <ListRow
        icon="location-outline"
        label="Widget place"
        description={pinnedLocation?.name ?? ACTIVE_LOCATION_OPTION.label}
        onPress={() => setIsDialogOpen(true)}
      />
      <AppText variant="caption" color="textSecondary">
        {INSTRUCTIONS} It works without a signal for 30 days after you last open the app.
      </AppText>
      {isDialogOpen && (
        <LocationPickerDialog
          title="Widget place"
          firstOption={ACTIVE_LOCATION_OPTION}
          selectedLocationId={pinnedLocation?.id ?? null}
          onSelect={(widgetLocationId) => updateSettings({ widgetLocationId })}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}
