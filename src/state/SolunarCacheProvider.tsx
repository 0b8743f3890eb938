import { createContext, type PropsWithChildren, type ReactElement, useEffect, useState } from "react";

import { useRequiredContext } from "@/components/useRequiredContext";
import { findLocation } from "@/features/locations/LocationsState";
import { createSolunarCache, type SolunarCache } from "@/features/solunar/createSolunarCache";
import type { SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import { useServices } from "@/services/ServicesContext";
import type { CalendarDate } from "@/utils/calendarDate";

import { useLocationStore } from "./LocationsProvider";
import { useInitialLoad } from "./useInitialLoad";

const SolunarCacheContext = createContext<SolunarCache | null>(null);

export function SolunarCacheProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const locationStore = useLocationStore();
  const [cache] = useState(() => createSolunarCache(services, (id) => findLocation(locationStore.getState(), id)));

  useInitialLoad(cache);
  useEffect(() => locationStore.subscribe(cache.dropObsoleteEntries), [locationStore, cache]);
  useEffect(() => cache.cancelPendingWrite, [cache]);

  return <SolunarCacheContext value={cache}>{children}</SolunarCacheContext>;
}

/** Returns the same object for as long as the day stays cached. Lists and scans call `computeSolunarDay` instead. */
export function useSolunarDay(location: SolunarLocation, date: CalendarDate): SolunarDay {
  return useRequiredContext(SolunarCacheContext, "SolunarCacheProvider").getDay(location, date);
}
