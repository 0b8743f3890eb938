import type { ReactElement } from "react";

import { type Choice, ChoiceDialog } from "@/components/ChoiceDialog";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { findLocationTideStation, type TideLocation } from "@/features/tides/findLocationTideStation";
import { formatQualifiedName, SOURCE_CREDITS } from "@/features/tides/stationTexts";
import type { NearbyTideStation } from "@/features/tides/tideStations";
import { formatDistance } from "@/utils/formatUnits";

const OFF_CHOICE: Choice<null> = { value: null, name: "Off" };

type Props = {
  location: TideLocation;
  nearbyStations: readonly NearbyTideStation[];
  /** `stationId` is null for "Off". */
  onSelect(stationId: string | null): void;
  onDismiss(): void;
};

export function TideStationDialog({ location, nearbyStations, onSelect, onDismiss }: Props): ReactElement {
  const lengthUnit = useSetting("lengthUnit");
  const stationChoices = nearbyStations.map(({ station, distanceKm }) => {
    const sourceText = station.isEstimated ? "Estimate" : SOURCE_CREDITS[station.source].name;
    return {
      value: station.id,
      name: formatQualifiedName(station),
      description: `${formatDistance(distanceKm, lengthUnit)} · ${sourceText}`,
    };
  });
  // While tides are paused, the empty string selects no choice.
  const selectedValue = location.tideStationId === undefined ? null : (findLocationTideStation(location)?.id ?? "");

  return (
    <ChoiceDialog<string | null>
      title="Tide station"
      choices={[OFF_CHOICE, ...stationChoices]}
      selectedValue={selectedValue}
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}
