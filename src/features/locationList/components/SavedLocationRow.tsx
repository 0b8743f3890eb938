import { memo, type ReactElement } from "react";

import { type MenuItem, OverflowMenu } from "@/components/OverflowMenu";
import type { Coordinates } from "@/features/coordinates/Coordinates";
import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { formatDisplacement } from "@/features/locationList/formatDisplacement";
import type { Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";

import { LocationRow } from "./LocationRow";
import { LocationSummary } from "./LocationSummary";
import { SwipeToDelete } from "./SwipeToDelete";

export type LocationAction = "activate" | "rename" | "edit" | "editOptions" | "delete";

type Props = {
  location: Location;
  origin: Coordinates | null;
  isActive: boolean;
  onOpen(locationId: string): void;
  onAction(action: LocationAction, location: Location): void;
};

export const SavedLocationRow = memo(function SavedLocationRow(props: Props): ReactElement {
  const { location, origin, isActive, onOpen, onAction } = props;
  const coordFormat = useSetting("coordFormat");
  const lengthUnit = useSetting("lengthUnit");
  const menuItems: MenuItem[] = [
    {
      title: "Set active",
      icon: "checkmark-circle-outline",
      isHidden: isActive,
      onPress: () => onAction("activate", location),
    },
    { title: "Rename", icon: "text-outline", onPress: () => onAction("rename", location) },
    { title: "Edit", icon: "create-outline", onPress: () => onAction("edit", location) },
    {
      title: "Hours, wind and tides",
      icon: "compass-outline",
      onPress: () => onAction("editOptions", location),
    },
    { title: "Delete", icon: "trash-outline", onPress: () => onAction("delete", location) },
  ];
  return (
    <SwipeToDelete onSwipe={() => onAction("delete", location)}>
      <LocationRow
        name={location.name}
        distanceText={origin === null ? undefined : formatDisplacement(origin, location, lengthUnit)}
        isActive={isActive}
        onPress={() => onOpen(location.id)}
        action={<OverflowMenu label={`Options for ${location.name}`} items={menuItems} />}
      >
        <LocationSummary
          location={location}
          fallbackNote={origin === null ? formatCoordinates(location, coordFormat) : undefined}
        />
      </LocationRow>
    </SwipeToDelete>
  );
});
