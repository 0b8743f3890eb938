import type { ReactElement } from "react";

import { type Choice, ChoiceDialog } from "@/components/ChoiceDialog";
import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { useSavedLocations } from "@/features/locations/hooks/useLocations";
import { useSetting } from "@/features/settings/hooks/useSettings";

type Props = {
  title: string;
  /** An option that precedes the saved locations. */
  firstOption: Choice<string | null> | null;
  selectedLocationId: string | null;
  onSelect(locationId: string | null): void;
  onDismiss(): void;
};

export function LocationPickerDialog({ firstOption, selectedLocationId, ...dialogProps }: Props): ReactElement {
  const coordFormat = useSetting("coordFormat");
  const savedChoices = useSavedLocations().map((location) => ({
    value: location.id,
    name: location.name,
    description: formatCoordinates(location, coordFormat),
  }));
  const choices = firstOption === null ? savedChoices : [firstOption, ...savedChoices];
  return <ChoiceDialog<string | null> choices={choices} selectedValue={selectedLocationId} {...dialogProps} />;
}
