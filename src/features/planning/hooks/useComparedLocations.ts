import { useMemo } from "react";

import { useLocation, useSavedLocations } from "@/features/locations/hooks/useLocations";
import { CURRENT_LOCATION_ID, type Location } from "@/features/locations/Location";
import { selectComparedLocations, sortByDistance } from "@/features/planning/comparedLocations";
import { useSetting } from "@/features/settings/hooks/useSettings";

/** Both lists are in order of distance from the active location. */
type ComparedLocations = { allLocations: Location[]; comparedLocations: Location[] };

export function useComparedLocations(activeLocation: Location): ComparedLocations {
  const savedLocations = useSavedLocations();
  const currentLocation = useLocation(CURRENT_LOCATION_ID);
  const chosenIds = useSetting("comparedLocationIds");
  return useMemo(() => {
    const locations = currentLocation === null ? savedLocations : [...savedLocations, currentLocation];
    const sortedLocations = sortByDistance(activeLocation, locations);
    return {
      allLocations: sortedLocations.map(({ location }) => location),
      comparedLocations: selectComparedLocations(sortedLocations, chosenIds),
    };
  }, [activeLocation, savedLocations, currentLocation, chosenIds]);
}
