import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { RowCard } from "@/components/RowCard";
import type { Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import {
  findLocationTideStation,
  MAX_STATION_DISTANCE_KM,
  type TideLocation,
} from "@/features/tides/findLocationTideStation";
import {
  describeLostStation,
  formatQualifiedName,
  formatStationDistance,
  TIDES_PAUSED_TEXT,
} from "@/features/tides/stationTexts";
import { buildTidesOffFields, buildTidesOnFields, type TideOptions } from "@/features/tides/tideOptions";
import { listNearbyTideStations } from "@/features/tides/tideStations";
import { formatDistance, type LengthUnit } from "@/utils/formatUnits";

import { TideStagePicker } from "./TideStagePicker";
import { TideStationDialog } from "./TideStationDialog";

function describeSelection(location: TideLocation, lengthUnit: LengthUnit): string {
  if (location.tideStationId === undefined) return "Off";
  const station = findLocationTideStation(location);
  if (station === null)
    return `${TIDES_PAUSED_TEXT}. ${describeLostStation(location, location.tideStationId, lengthUnit)}.`;
  return `${formatQualifiedName(station)} · ${formatStationDistance(location, station, lengthUnit)}`;
}

type Props = { location: Location; options: TideOptions; onChange(options: TideOptions): void };

export function TideFields({ location, options, onChange }: Props): ReactElement {
  const navigation = useNavigation();
  const lengthUnit = useSetting("lengthUnit");
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const nearbyStations = useMemo(
    () => listNearbyTideStations(location, MAX_STATION_DISTANCE_KM, location.tideStationId),
    [location],
  );
  const draftLocation = { ...location, ...options };
  const station = findLocationTideStation(draftLocation);

  function selectStation(stationId: string | null): void {
    const stationFields = stationId === null ? buildTidesOffFields(location) : buildTidesOnFields(location, stationId);
    onChange({ ...options, ...stationFields });
  }

  if (nearbyStations.length === 0 && location.tideStationId === undefined) {
    return (
      <Card>
        <AppText variant="caption" color="textSecondary">
          {`No tide station within ${formatDistance(MAX_STATION_DISTANCE_KM, lengthUnit)}.`}
        </AppText>
      </Card>
    );
  }
  return (
    <>
      <RowCard title="Tides">
        <ListRow
          label="Tide station"
          description={describeSelection(draftLocation, lengthUnit)}
          onPress={() => setIsDialogOpen(true)}
        />
        {station !== null && (
          <ListRow
            label="Station details"
            onPress={() => navigation.navigate("TideStation", { locationId: location.id, stationId: station.id })}
          />
        )}
        {station !== null && (
          <TideStagePicker
            stages={options.preferredTideStages}
            onChange={(preferredTideStages) => onChange({ ...options, preferredTideStages })}
          />
        )}
      </RowCard>
      {isDialogOpen && (
        <TideStationDialog
          location={draftLocation}
          nearbyStations={nearbyStations}
          onSelect={selectStation}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
