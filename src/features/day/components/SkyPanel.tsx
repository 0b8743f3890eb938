import { type ReactElement, useCallback, useMemo, useState } from "react";

import { Card } from "@/components/Card";
import type { Location } from "@/features/locations/Location";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { useNowMs } from "@/hooks/useClock";
import { useResumeEffect } from "@/hooks/useResumeEffect";
import { MINUTE_MS } from "@/utils/durations";
import type { TimeInterval } from "@/utils/timeInterval";
import { getDateInterval, getInstantAtLocalHour } from "@/utils/timeZone";

import { PeriodList } from "./PeriodList";
import { SkyCompass } from "./SkyCompass";
import { TimelineScrubber } from "./TimelineScrubber";

const SCRUB_RESOLUTION_MS = 5 * MINUTE_MS;

/** Returns the nearest multiple of `SCRUB_RESOLUTION_MS` from the start of `dateInterval` that lies inside it. */
function quantizeTimestamp(timestampMs: number, { startMs, endMs }: TimeInterval): number {
  const offsetMs = Math.round((timestampMs - startMs) / SCRUB_RESOLUTION_MS) * SCRUB_RESOLUTION_MS;
  return Math.min(startMs + Math.max(offsetMs, 0), endMs - SCRUB_RESOLUTION_MS);
}

type Props = { location: Location; day: SolunarDay; isToday: boolean };

/** The sky compass and the timeline. It owns the scrubbed time, so scrubbing re-renders nothing outside it. */
export function SkyPanel({ location, day, isToday }: Props): ReactElement {
  const { timeZone } = location;
  const dateInterval = useMemo(() => getDateInterval(day.date, timeZone), [day.date, timeZone]);
  const nowMs = useNowMs();
  const [scrubbedMs, setScrubbedMs] = useState<number | null>(null);
  const scrubToTime = useCallback(
    (timestampMs: number) => setScrubbedMs(quantizeTimestamp(timestampMs, dateInterval)),
    [dateInterval],
  );
  const resetScrub = (): void => setScrubbedMs(null);
  useResumeEffect(resetScrub);

  const isScrubbed = scrubbedMs !== null && scrubbedMs >= dateInterval.startMs && scrubbedMs < dateInterval.endMs;
  const defaultCursorMs = isToday ? nowMs : getInstantAtLocalHour(day.date, 12, timeZone);
  const cursorMs = isScrubbed ? scrubbedMs : defaultCursorMs;
  if (scrubbedMs !== null && !isScrubbed) resetScrub();

  return (
    <>
      <SkyCompass
        location={location}
        day={day}
        dateInterval={dateInterval}
        timestampMs={cursorMs}
        isNow={isToday && !isScrubbed}
      />
      <Card>
        <TimelineScrubber
          day={day}
          timeZone={timeZone}
          dateInterval={dateInterval}
          nowMs={isToday ? nowMs : null}
          cursorMs={cursorMs}
          isScrubbed={isScrubbed}
          onScrub={scrubToTime}
          onReset={resetScrub}
        />
        <PeriodList location={location} day={day} />
      </Card>
    </>
  );
}
