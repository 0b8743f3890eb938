import { memo, type ReactElement } from "react";

import { formatCoordinates } from "@/features/locations/formatCoordinates";
import type { Location } from "@/features/locations/Location";
import { useSetting } from "@/state/SettingsProvider";

import { LocationCard } from "./LocationCard";
import { type LocationAction, LocationMenu } from "./LocationMenu";
import { LocationOutlook } from "./LocationOutlook";
import { SwipeToDelete } from "./SwipeToDelete";

type Props = {
  location: Location;
  isActive: boolean;
  onOpen(locationId: string): void;
  onAction(action: LocationAction, location: Location): void;
};

export const SavedLocationRow = memo(function SavedLocationRow(props: Props): ReactElement {
  const { location, isActive, onOpen, onAction } = props;
  const coordFormat = useSetting("coordFormat");
  return (
    <SwipeToDelete onSwipe={() => onAction("delete", location)}>
      <LocationCard
        name={location.name}
        description={formatCoordinates(location, coordFormat)}
        isActive={isActive}
        onPress={() => onOpen(location.id)}
        action={
          <LocationMenu
            locationName={location.name}
            isActive={isActive}
            onAction={(action) => onAction(action, location)}
          />
        }
      >
        <LocationOutlook location={location} />
      </LocationCard>
    </SwipeToDelete>
  );
});
