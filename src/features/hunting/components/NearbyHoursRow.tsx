import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { ListRow } from "@/components/ListRow";
import { listShootingHoursTargets, MAX_TARGET_DISTANCE_KM } from "@/features/hunting/listShootingHoursTargets";
import { useSavedLocations } from "@/features/locations/hooks/useLocations";
import type { Location, ShootingHours } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { formatCount } from "@/utils/formatCount";
import { formatDistance } from "@/utils/formatUnits";

import { NearbyHoursDialog } from "./NearbyHoursDialog";

type Props = { location: Location; shootingHours: ShootingHours; onApply(locationIds: string[]): void };

/** Offers `shootingHours` to the locations near `location`. It renders nothing if none of them would change. */
export function NearbyHoursRow({ location, shootingHours, onApply }: Props): ReactElement | null {
  const lengthUnit = useSetting("lengthUnit");
  const targets = listShootingHoursTargets(location, useSavedLocations(), shootingHours);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (targets.length === 0) return null;

  return (
    <>
      <ListRow
        icon="copy-outline"
        label="Apply to nearby places"
        description={`${formatCount(targets.length, "place")} within ${formatDistance(MAX_TARGET_DISTANCE_KM, lengthUnit)}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsDialogOpen(true);
        }}
      />
      {isDialogOpen && (
        <NearbyHoursDialog
          origin={location}
          targets={targets}
          shootingHours={shootingHours}
          onConfirm={(locationIds) => {
            setIsDialogOpen(false);
            onApply(locationIds);
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
