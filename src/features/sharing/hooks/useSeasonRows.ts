import { useCallback, useEffect, useState } from "react";

import type { Location } from "@/features/locations/Location";
import { getRangeErrorCode } from "@/features/planning/dateRanges";
import { type BestDaysQuery, findBestDays } from "@/features/planning/findBestDays";
import { buildSeasonRows, type SeasonRow } from "@/features/sharing/buildSeasonRows";
import { useCancellableTask } from "@/hooks/useCancellableTask";
import { useServices } from "@/hooks/useServices";
import type { DateRange } from "@/utils/calendarDate";
import type { TaskOptions } from "@/utils/TaskOptions";

type Query = DateRange | BestDaysQuery;
type Outcome = { status: "ready"; rows: SeasonRow[] } | { status: "cancelled" | "failed" };

export type SeasonRowsTask = {
  state: Outcome | { status: "loading"; progress: number };
  cancelTask(): void;
  retryTask(): void;
};

export function isBestDaysQuery(query: Query): query is BestDaysQuery {
  return "maxResultCount" in query;
}

async function loadRows(location: Location, query: Query, options: TaskOptions): Promise<SeasonRow[]> {
  if (!isBestDaysQuery(query)) return buildSeasonRows(location, query, options);
  const days = await findBestDays(location, query, options.signal);
  return buildSeasonRows(location, { ...query, dates: days.map(({ date }) => date) }, options);
}

/**
 * Builds the rows of a range, or of the results of a best-days search. A new `location` or `query` object starts again,
 * and never returns the previous rows. An invalid range starts nothing.
 */
export function useSeasonRows(location: Location, query: Query): SeasonRowsTask {
  const { reportError } = useServices();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [result, setResult] = useState<{ location: Location; query: Query; outcome: Outcome } | null>(null);

  const startTask = useCallback(() => {
    if (getRangeErrorCode(query) !== null) return;
    runTask((options) => loadRows(location, query, options)).then(
      (rows) => {
        if (rows !== null) setResult({ location, query, outcome: { status: "ready", rows } });
      },
      (error: unknown) => {
        reportError(error);
        setResult({ location, query, outcome: { status: "failed" } });
      },
    );
  }, [location, query, runTask, reportError]);

  useEffect(() => {
    startTask();
    return cancelTask;
  }, [startTask, cancelTask]);

  const isCurrent = result !== null && result.location === location && result.query === query;
  return {
    state: isCurrent ? result.outcome : { status: "loading", progress: progress ?? 0 },
    cancelTask() {
      cancelTask();
      setResult({ location, query, outcome: { status: "cancelled" } });
    },
    retryTask() {
      setResult(null);
      startTask();
    },
  };
}
