import { useMemo } from "react";

import { useLocation, useSavedLocations } from "@/features/locations/hooks/useLocations";
import { CURRENT_LOCATION_ID, type Location } from "@/features/locations/Location";
import { selectComparedLocations } from "@/features/planning/comparedLocations";
import { useSetting } from "@/features/settings/hooks/useSettings";

type ComparedLocations = { allLocations: readonly Location[]; comparedLocations: Location[] };

export function useComparedLocations(activeLocation: Location): ComparedLocations {
  const savedLocations = useSavedLocations();
  const currentLocation = useLocation(CURRENT_LOCATION_ID);
  const chosenIds = useSetting("comparedLocationIds");
  return useMemo(() => {
    const allLocations = currentLocation === null ? savedLocations : [currentLocation, ...savedLocations];
    return { allLocations, comparedLocations: selectComparedLocations(allLocations, activeLocation, chosenIds) };
  }, [activeLocation, savedLocations, currentLocation, chosenIds]);
}
