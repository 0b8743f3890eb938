import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { ProgressCard } from "@/components/ProgressCard";
import { getRangeErrorCode } from "@/features/planning/dateRanges";
import type { SeasonRowsTask } from "@/features/sharing/hooks/useSeasonRows";
import { countDaysBetween, type DateRange } from "@/utils/calendarDate";

/** A shorter range is ready within a few frames, so its progress would only flicker. */
const MIN_PROGRESS_DAY_COUNT = 32;

type Props = { range: DateRange; task: SeasonRowsTask };

/** Gives the reason why `task` has no rows for `range`. `ShareDatesRows` reports an invalid range. */
export function MissingRowsNotice({ range, task: { state, cancelTask, retryTask } }: Props): ReactElement | null {
  if (getRangeErrorCode(range) !== null) return null;
  const retryButton = <Button variant="secondary" label="Try again" onPress={retryTask} />;
  switch (state.status) {
    case "loading":
      if (countDaysBetween(range.startDate, range.endDate) + 1 < MIN_PROGRESS_DAY_COUNT) return null;
      return <ProgressCard label="Working out the times…" fraction={state.progress} onCancel={cancelTask} />;
    case "cancelled":
      return (
        <Notice icon="pause-circle-outline" title="Stopped before the times were ready">
          {retryButton}
        </Notice>
      );
    case "failed":
      return (
        <Notice isError icon="alert-circle-outline" title="Couldn’t work out the times">
          {retryButton}
        </Notice>
      );
    case "ready":
      return <Notice icon="calendar-outline" title="No matching days" message="Choose other dates." />;
  }
}
