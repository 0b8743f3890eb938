import { createContext, useEffect, useMemo } from "react";

import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import type { SolunarCache } from "@/features/solunar/createSolunarCache";
import type { SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import type { CalendarDate } from "@/utils/calendarDate";

export const SolunarCacheContext = createContext<SolunarCache | null>(null);

/** Computes a cache miss synchronously, and caches it after the render. Lists and scans call `computeSolunarDay`. */
export function useSolunarDay(location: SolunarLocation, date: CalendarDate): SolunarDay {
  const cache = useRequiredContext(SolunarCacheContext, "SolunarCacheContext");
  const day = useMemo(
    () => cache.findDay(location, date) ?? computeSolunarDay(location, date),
    [cache, location, date],
  );
  useEffect(() => cache.addDay(location, day), [cache, location, day]);
  return day;
}
