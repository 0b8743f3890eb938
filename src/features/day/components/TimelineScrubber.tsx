import { memo, type ReactElement, type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { describeTimeline } from "@/features/day/describeTimeline";
import type { TimelineCursor } from "@/features/day/hooks/useTimelineCursor";
import type { WindowMarker } from "@/features/day/hooks/useWindowMarker";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { TimelineBar } from "@/features/solunar/components/TimelineBar";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { formatTime } from "@/utils/formatTime";
import { clipInterval, getIntervalFraction, type TimeInterval } from "@/utils/timeInterval";

import { FAILURE_RANGE_Y, SCRUB_ACTIVATION_RANGE_X } from "./gestureThresholds";
import { TimelineAxis } from "./TimelineAxis";

const BAR_HEIGHT = 34;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type Props = {
  day: SolunarDay;
  timeZone: string;
  dateInterval: TimeInterval;
  /** Null unless `day` is today. */
  nowMs: number | null;
  cursor: TimelineCursor;
  windowMarker: WindowMarker | null;
  /** A chart below the bar, on the same axis and under the same cursor. */
  children?: ReactNode;
};

export function TimelineScrubber(props: Props): ReactElement {
  const { day, timeZone, dateInterval, nowMs, cursor, windowMarker, children } = props;
  const { cursorMs, moveCursor, stepCursor } = cursor;
  const timeFormat = useTimeFormat(timeZone);
  const [barWidth, setBarWidth] = useState(1);
  const summary = useMemo(() => describeTimeline(day, dateInterval, timeFormat), [day, dateInterval, timeFormat]);

  const gesture = useMemo(() => {
    function scrubToPointer({ x }: { x: number }): void {
      moveCursor(dateInterval.startMs + (x / barWidth) * (dateInterval.endMs - dateInterval.startMs));
    }
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .withTestId("timelineScrub")
        .activeOffsetX(SCRUB_ACTIVATION_RANGE_X)
        .failOffsetY(FAILURE_RANGE_Y)
        .onUpdate(scrubToPointer),
      Gesture.Tap().runOnJS(true).maxDistance(SCRUB_ACTIVATION_RANGE_X[1]).onStart(scrubToPointer),
    );
  }, [dateInterval, barWidth, moveCursor]);

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuetext={formatTime(cursorMs, timeFormat)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => stepCursor(nativeEvent.actionName === "increment" ? 1 : -1)}
          onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <TimelineBar day={day} timeZone={timeZone} height={BAR_HEIGHT} />
          {children}
          {windowMarker !== null && <WindowOutline {...windowMarker} dateInterval={dateInterval} />}
          {nowMs !== null && <TimeMarker fraction={getIntervalFraction(dateInterval, nowMs)} isFilled />}
          {cursorMs !== nowMs && <TimeMarker fraction={getIntervalFraction(dateInterval, cursorMs)} isFilled={false} />}
        </View>
      </GestureDetector>
      <TimelineAxis date={day.date} timeZone={timeZone} />
    </View>
  );
}

function WindowOutline({ interval, color, dateInterval }: WindowMarker & { dateInterval: TimeInterval }): ReactElement {
  const { colors } = useTheme();
  const { startMs, endMs } = clipInterval(interval, dateInterval);
  const left = `${100 * getIntervalFraction(dateInterval, startMs)}%` as const;
  const right = `${100 - 100 * getIntervalFraction(dateInterval, endMs)}%` as const;
  return <View style={[styles.windowOutline, { left, right, borderColor: colors[color] }]} />;
}

const TimeMarker = memo(function TimeMarker({
  fraction,
  isFilled,
}: {
  fraction: number;
  isFilled: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const handleColor = isFilled ? colors.textHighlight : colors.surface;
  return (
    <View style={[styles.marker, { left: `${100 * fraction}%`, backgroundColor: colors.textHighlight }]}>
      <View style={[styles.handle, { backgroundColor: handleColor, borderColor: colors.textHighlight }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, paddingTop: 10, paddingBottom: SPACING.xs },
  marker: { position: "absolute", top: 0, bottom: 2, width: 2, marginLeft: -1, alignItems: "center" },
  handle: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  windowOutline: { position: "absolute", top: 6, bottom: 0, borderRadius: 6, borderWidth: 2 },
});
