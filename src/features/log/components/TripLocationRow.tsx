import type { ReactElement } from "react";

import { LocationPickerRow } from "@/features/locations/components/LocationPickerRow";
import { useLocation, useSavedLocations } from "@/features/locations/hooks/useLocations";
import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { copyLocation } from "@/features/log/copyLocation";
import type { TripLocation } from "@/features/log/Trip";

type Props = { location: TripLocation; onChange(location: TripLocation): void };

export function TripLocationRow({ location, onChange }: Props): ReactElement {
  const savedLocations = useSavedLocations();
  const currentLocation = useLocation(CURRENT_LOCATION_ID);

  function selectLocation(locationId: string | null): void {
    const selectedLocation = savedLocations.find(({ id }) => id === locationId) ?? currentLocation;
    if (selectedLocation !== null) onChange(copyLocation(selectedLocation));
  }

  return (
    <LocationPickerRow
      title="Place"
      description={location.name}
      firstOption={currentLocation && { value: currentLocation.id, name: currentLocation.name }}
      selectedLocationId={location.id}
      onSelect={selectLocation}
    />
  );
}
