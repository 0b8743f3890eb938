import type { ReactElement } from "react";
import { Platform } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { LocationPickerRow } from "@/features/locations/components/LocationPickerRow";
import { useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { useSelectedWidgetLocation } from "@/features/widget/hooks/useWidgetLocation";

import { WidgetPreview } from "./WidgetPreview";

export const ACTIVE_LOCATION_OPTION = {
  value: null,
  name: "Active place",
  description: "Follows the place you’re viewing",
};

const INSTRUCTIONS = Platform.select({
  ios: "To add it, touch and hold the Home Screen, tap Edit (or +), then Add Widget, and choose Moonwake.",
  default: "To add it, touch and hold the home screen, tap Widgets, and choose Moonwake.",
});

export function WidgetSettingsCard(): ReactElement {
  const selectedLocation = useSelectedWidgetLocation();
  const updateSettings = useUpdateSettings();
  return (
    <Card title="Home screen widget">
      <WidgetPreview />
      <LocationPickerRow
        title="Widget place"
        description={selectedLocation?.name ?? ACTIVE_LOCATION_OPTION.name}
        firstOption={ACTIVE_LOCATION_OPTION}
        selectedLocationId={selectedLocation?.id ?? null}
        onSelect={(widgetLocationId) => updateSettings({ widgetLocationId })}
      />
      <AppText variant="caption" color="textSecondary">
        {INSTRUCTIONS} It works without a signal for 30 days after you last open the app.
      </AppText>
    </Card>
  );
}
