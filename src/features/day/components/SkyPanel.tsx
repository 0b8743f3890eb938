import { type ReactElement, useDeferredValue, useEffect, useEffectEvent, useMemo } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { useTimelineCursor } from "@/features/day/hooks/useTimelineCursor";
import { useWindowMarker } from "@/features/day/hooks/useWindowMarker";
import type { Location } from "@/features/locations/Location";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { TideCurve } from "@/features/tides/components/TideCurve";
import { TideSummary } from "@/features/tides/components/TideSummary";
import { useNowMs } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";
import { formatTime } from "@/utils/formatTime";
import type { TimeInterval } from "@/utils/timeInterval";
import { getDateInterval, getInstantAtLocalHour } from "@/utils/timeZone";

import { CursorControls } from "./CursorControls";
import { PeriodList } from "./PeriodList";
import { SkyCompass } from "./SkyCompass";
import { TimelineScrubber } from "./TimelineScrubber";

const TIDE_CURVE_HEIGHT = 44;

type Props = { location: Location; day: SolunarDay; isToday: boolean; markedWindow?: TimeInterval };

/** The sky compass and the timeline. It owns the cursor, so scrubbing re-renders nothing outside it. */
export function SkyPanel({ location, day, isToday, markedWindow }: Props): ReactElement {
  const { timeZone } = location;
  const timeFormat = useTimeFormat(timeZone);
  const dateInterval = useMemo(() => getDateInterval(day.date, timeZone), [day.date, timeZone]);
  const nowMs = useNowMs();
  const windowMarker = useWindowMarker(location, markedWindow, dateInterval);
  const plannedMs =
    windowMarker === null
      ? getInstantAtLocalHour(day.date, 12, timeZone)
      : Math.max(windowMarker.interval.startMs, dateInterval.startMs);
  const cursor = useTimelineCursor(dateInterval, isToday ? nowMs : plannedMs);

  // When a window is opened, the compass must show the wind of that window, also if it is later today.
  const moveCursorToWindow = useEffectEvent(({ startMs }: TimeInterval) => {
    if (isToday) cursor.moveCursor(startMs);
    else cursor.resetCursor();
  });
  useEffect(() => {
    if (markedWindow !== undefined) moveCursorToWindow(markedWindow);
  }, [markedWindow]);

  // The first render omits the tides, so that it does not wait for their data to be evaluated.
  const showsTides = useDeferredValue(location.tideStationId !== undefined, false);

  return (
    <>
      <SkyCompass location={location} day={day} dateInterval={dateInterval} timestampMs={cursor.cursorMs} />
      <Card style={styles.card}>
        <TimelineScrubber
          day={day}
          timeZone={timeZone}
          dateInterval={dateInterval}
          nowMs={isToday ? nowMs : null}
          cursor={cursor}
          windowMarker={windowMarker}
        >
          {showsTides && <TideCurve location={location} dateInterval={dateInterval} height={TIDE_CURVE_HEIGHT} />}
        </TimelineScrubber>
        {windowMarker !== null && (
          <AppText variant="captionStrong" color={windowMarker.color}>
            {windowMarker.text}
          </AppText>
        )}
        {cursor.isScrubbed && (
          <CursorControls
            cursor={cursor}
            timeText={formatTime(cursor.cursorMs, timeFormat)}
            resetLabel={isToday ? "Back to now" : "Reset"}
          />
        )}
        <PeriodList location={location} day={day} />
        {showsTides && <TideSummary location={location} date={day.date} cursorMs={cursor.cursorMs} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
});
