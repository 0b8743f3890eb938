import { type ReactElement, useEffect, useState } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { DiscardChangesGuard } from "@/features/locations/components/DiscardChangesGuard";
import { LocationForm } from "@/features/locations/components/LocationForm";
import { LocationLimitNotice } from "@/features/locations/components/LocationLimitNotice";
import { SaveLocationFooter } from "@/features/locations/components/SaveLocationFooter";
import { useSaveLocation } from "@/features/locations/hooks/useSaveLocation";
import { MAX_LOCATION_COUNT } from "@/features/locations/Location";
import { createLocationDraft, hasUnsavedChanges } from "@/features/locations/locationDraft";
import type { StackScreenProps } from "@/navigation/routes";
import { useLocation, useLocationStore } from "@/state/LocationsProvider";

export function LocationEditorScreen({ navigation, route }: StackScreenProps<"LocationEditor">): ReactElement {
  const { locationId = null } = route.params;
  const store = useLocationStore();
  const original = useLocation(locationId);
  const [draft, setDraft] = useState(() => createLocationDraft(original));
  const [isMapTouched, setIsMapTouched] = useState(false);
  // Read once, so that saving the last permitted location does not show `LocationLimitNotice`.
  const [isOverLimit] = useState(locationId === null && store.getState().savedLocations.length >= MAX_LOCATION_COUNT);
  const { saveStatus, saveLocation } = useSaveLocation(locationId);
  const isSaved = saveStatus === "saved";

  // An effect runs after the render that sets `hasChanges` to false.
  useEffect(() => {
    if (isSaved) navigation.popTo("Tabs", { screen: "Day" });
  }, [isSaved, navigation]);

  const title = locationId === null ? "Add place" : "Edit place";
  const header = <ScreenHeader overline="Locations" title={title} onBack={navigation.goBack} />;
  if (isOverLimit) {
    return (
      <ScreenLayout header={header}>
        <LocationLimitNotice />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      header={header}
      footer={<SaveLocationFooter draft={draft} original={original} saveStatus={saveStatus} onSave={saveLocation} />}
      scrollEnabled={!isMapTouched}
    >
      <LocationForm draft={draft} setDraft={setDraft} onMapTouchChange={setIsMapTouched} />
      <DiscardChangesGuard hasChanges={!isSaved && hasUnsavedChanges(draft, original)} />
    </ScreenLayout>
  );
}
