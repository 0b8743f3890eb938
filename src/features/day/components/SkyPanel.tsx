import { type ReactElement, useDeferredValue, useMemo } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { useTimelineCursor } from "@/features/day/hooks/useTimelineCursor";
import type { Location } from "@/features/locations/Location";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { TideCurve } from "@/features/tides/components/TideCurve";
import { TideSummary } from "@/features/tides/components/TideSummary";
import { useNowMs } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";
import { formatTime, formatTimeRange } from "@/utils/formatTime";
import { areOverlapping, type TimeInterval } from "@/utils/timeInterval";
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
  const visibleWindow =
    markedWindow && areOverlapping(markedWindow, dateInterval) && markedWindow.endMs > nowMs ? markedWindow : null;
  const plannedMs =
    visibleWindow === null
      ? getInstantAtLocalHour(day.date, 12, timeZone)
      : Math.max(visibleWindow.startMs, dateInterval.startMs);
  const cursor = useTimelineCursor(dateInterval, isToday ? nowMs : plannedMs);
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
          markedWindow={visibleWindow}
        >
          {showsTides && <TideCurve location={location} dateInterval={dateInterval} height={TIDE_CURVE_HEIGHT} />}
        </TimelineScrubber>
        {cursor.isScrubbed && (
          <CursorControls
            cursor={cursor}
            timeText={formatTime(cursor.cursorMs, timeFormat)}
            resetLabel={isToday ? "Back to now" : "Reset"}
          />
        )}
        {visibleWindow !== null && (
          <AppText variant="captionStrong" color="wind">
            Best window {formatTimeRange(visibleWindow, timeFormat)}
          </AppText>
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
