import { useEffect, useState } from "react";

import type { Location } from "@/features/locations/Location";
import { type BestDaysQuery, findBestDays } from "@/features/planning/findBestDays";
import type { SolunarDay } from "@/features/solunar/SolunarDay";

type SearchResult = { location: Location; query: BestDaysQuery; days: SolunarDay[] };

/**
 * Returns the last completed search, or `null` before the first. A new `location` or `query` object aborts the running
 * search. A failure is thrown to the error boundary.
 */
export function useBestDays(location: Location, query: BestDaysQuery): SearchResult | null {
  const [result, setResult] = useState<SearchResult | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    findBestDays(location, query, signal).then(
      (days) => {
        if (!signal.aborted) setResult({ location, query, days });
      },
      (error: unknown) => {
        if (!signal.aborted) setFailure({ error });
      },
    );
    return () => controller.abort();
  }, [location, query]);

  if (failure !== null) throw failure.error;
  return result;
}
