import { type ReactElement, useEffect, useState } from "react";

import { DiscardChangesGuard } from "@/components/DiscardChangesGuard";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { LocationForm } from "@/features/locationEditor/components/LocationForm";
import { LocationLimitNotice } from "@/features/locationEditor/components/LocationLimitNotice";
import { SaveLocationFooter } from "@/features/locationEditor/components/SaveLocationFooter";
import { useSaveLocation } from "@/features/locationEditor/hooks/useSaveLocation";
import { createLocationDraft, hasUnsavedChanges, setDraftCoordinates } from "@/features/locationEditor/locationDraft";
import { useLocation, useLocationStore } from "@/features/locations/hooks/useLocations";
import { MAX_LOCATION_COUNT } from "@/features/locations/Location";

import type { StackScreenProps } from "./routes";

export function LocationEditorScreen({ navigation, route }: StackScreenProps<"LocationEditor">): ReactElement {
  const { locationId = null, pin } = route.params;
  const store = useLocationStore();
  const original = useLocation(locationId);
  const [initialDraft] = useState(() => {
    const storedDraft = createLocationDraft(original);
    return pin === undefined ? storedDraft : setDraftCoordinates(storedDraft, pin, "map");
  });
  const [draft, setDraft] = useState(initialDraft);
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
      <LocationForm locationId={locationId} draft={draft} setDraft={setDraft} onMapTouchChange={setIsMapTouched} />
      <DiscardChangesGuard hasChanges={!isSaved && draft !== initialDraft && hasUnsavedChanges(draft, original)} />
    </ScreenLayout>
  );
}
