import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useLocation } from "@/features/locations/hooks/useLocations";
import { TideStationDetails } from "@/features/tides/components/TideStationDetails";
import { getTideStation } from "@/features/tides/tideStations";

import type { StackScreenProps } from "./routes";

export function TideStationScreen({ navigation, route }: StackScreenProps<"TideStation">): ReactElement | null {
  const { locationId, stationId } = route.params;
  const location = useLocation(locationId);
  if (location === null) return null;

  // `popTo` returns to the options screen if it opened this one, and otherwise replaces this one with it.
  const openOptions = (): void => navigation.popTo("LocationOptions", { locationId });
  return (
    <ScreenLayout
      header={<ScreenHeader overline={location.name} title="Tide station" onBack={navigation.goBack} />}
      footer={<Button variant="secondary" label="Change station" onPress={openOptions} />}
    >
      <TideStationDetails location={location} station={getTideStation(stationId)} />
    </ScreenLayout>
  );
}
