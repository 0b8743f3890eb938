import { createContext } from "react";

import type { TripsState, TripStore } from "@/features/log/createTripStore";
import type { Trip } from "@/features/log/Trip";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import { useStoreValue } from "@/hooks/useStoreValue";

export const TripsContext = createContext<TripStore | null>(null);

export function useTripStore(): TripStore {
  return useRequiredContext(TripsContext, "TripsContext");
}

/** Returns null until the whole log has been read. It starts no read. */
export function useTrips(): TripsState["trips"] {
  return useStoreValue(useTripStore(), ({ trips }) => trips);
}

export function useOpenTrip(): Trip | null {
  return useStoreValue(useTripStore(), ({ openTrip }) => openTrip);
}

export function useTrip(tripId: string | undefined): Trip | null {
  return useStoreValue(useTripStore(), ({ trips, openTrip }) =>
    openTrip?.id === tripId ? openTrip : (trips?.find(({ id }) => id === tripId) ?? null),
  );
}
