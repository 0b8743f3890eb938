import { useMemo } from "react";

import { listRecentSpecies } from "@/features/log/species";

import { useOpenTrip, useTrips } from "./useTrips";

/** Returns the species of the latest trips, or those of the open trip until the whole log has been read. */
export function useRecentSpecies(): string[] {
  const trips = useTrips();
  const openTrip = useOpenTrip();
  return useMemo(() => listRecentSpecies(trips ?? (openTrip === null ? [] : [openTrip])), [trips, openTrip]);
}
