import type { ReactElement } from "react";

import { ChoiceDialog } from "@/components/ChoiceDialog";
import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import type { Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";

type Props = {
  locations: readonly Location[];
  selectedLocation: Location;
  onSelect(location: Location): void;
  onDismiss(): void;
};

export function MapLocationDialog({ locations, selectedLocation, onSelect, onDismiss }: Props): ReactElement {
  const coordFormat = useSetting("coordFormat");
  const choices = locations.map((location) => ({
    value: location,
    name: location.name,
    description: formatCoordinates(location, coordFormat),
  }));
  return (
    <ChoiceDialog
      title="Choose a place"
      choices={choices}
      selectedValue={selectedLocation}
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}
