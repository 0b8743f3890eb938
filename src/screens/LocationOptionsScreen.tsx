import { type ReactElement, useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/Button";
import { DiscardChangesGuard } from "@/components/DiscardChangesGuard";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { NearbyHoursRow } from "@/features/hunting/components/NearbyHoursRow";
import { ShootingHoursFields } from "@/features/hunting/components/ShootingHoursFields";
import { WindDirectionPicker } from "@/features/hunting/components/WindDirectionPicker";
import { createShootingHoursDraft, parseShootingHoursDraft } from "@/features/hunting/shootingHoursDraft";
import { useLocation, useLocationStore } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { TideFields } from "@/features/tides/components/TideFields";
import { getTideOptions } from "@/features/tides/tideOptions";
import { useSnackbar } from "@/hooks/useSnackbar";
import { formatCount } from "@/utils/formatCount";

import type { StackScreenProps } from "./routes";

export function LocationOptionsScreen({ navigation, route }: StackScreenProps<"LocationOptions">): ReactElement | null {
  const location = useLocation(route.params.locationId);
  return location && <LocationOptionsForm location={location} onClose={navigation.goBack} />;
}

function LocationOptionsForm({ location, onClose }: { location: Location; onClose(): void }): ReactElement {
  const store = useLocationStore();
  const { showMessage, showFailure } = useSnackbar();
  const storedDraft = {
    hours: createShootingHoursDraft(location.shootingHours),
    winds: location.preferredWinds ?? [],
    tides: getTideOptions(location),
  };
  const [draft, setDraft] = useState(storedDraft);
  const [isSaved, setIsSaved] = useState(false);
  const hoursResult = parseShootingHoursDraft(draft.hours);

  // An effect runs after the render that sets `hasChanges` to false.
  useEffect(() => {
    if (isSaved) onClose();
  }, [isSaved, onClose]);

  /** The locations with `nearbyIds` receive the shooting hours in the same write. */
  async function saveOptions(nearbyIds: readonly string[]): Promise<void> {
    if (!hoursResult.ok) return;
    // The keyboard would cover a failure message.
    Keyboard.dismiss();
    const { shootingHours } = hoursResult;
    try {
      await store.updateLocations([
        { locationId: location.id, changes: { shootingHours, preferredWinds: draft.winds, ...draft.tides } },
        ...nearbyIds.map((locationId) => ({ locationId, changes: { shootingHours } })),
      ]);
      if (nearbyIds.length > 0)
        showMessage(`Shooting hours applied to ${formatCount(nearbyIds.length, "nearby place")}.`);
      setIsSaved(true);
    } catch (error) {
      showFailure("Couldn’t save. Check your phone’s storage and try again.", error);
    }
  }

  return (
    <ScreenLayout
      header={<ScreenHeader overline={location.name} title="Place options" onBack={onClose} />}
      footer={<Button label="Save" disabled={!hoursResult.ok} onPress={() => saveOptions([])} />}
    >
      <ShootingHoursFields draft={draft.hours} onChange={(hours) => setDraft({ ...draft, hours })}>
        {hoursResult.ok && hoursResult.shootingHours !== undefined && (
          <NearbyHoursRow location={location} shootingHours={hoursResult.shootingHours} onApply={saveOptions} />
        )}
      </ShootingHoursFields>
      <TideFields location={location} options={draft.tides} onChange={(tides) => setDraft({ ...draft, tides })} />
      <WindDirectionPicker directions={draft.winds} onChange={(winds) => setDraft({ ...draft, winds })} />
      <DiscardChangesGuard hasChanges={!isSaved && JSON.stringify(draft) !== JSON.stringify(storedDraft)} />
    </ScreenLayout>
  );
}
