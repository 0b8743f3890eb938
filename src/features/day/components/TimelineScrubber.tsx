import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { describeTimeline } from "@/features/day/describeTimeline";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { TimelineBar } from "@/features/solunar/components/TimelineBar";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { MINUTE_MS } from "@/utils/durations";
import { formatTime } from "@/utils/formatTime";
import { getIntervalFraction, type TimeInterval } from "@/utils/timeInterval";

import { FAILURE_RANGE_Y, SCRUB_ACTIVATION_RANGE_X } from "./gestureThresholds";
import { TimelineAxis } from "./TimelineAxis";

const BAR_HEIGHT = 38;
const SCRUB_STEP_MS = 30 * MINUTE_MS;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type Props = {
  day: SolunarDay;
  timeZone: string;
  dateInterval: TimeInterval;
  /** Null unless `day` is today. */
  nowMs: number | null;
  cursorMs: number;
  isScrubbed: boolean;
  onScrub(timestampMs: number): void;
  onReset(): void;
};

export function TimelineScrubber(props: Props): ReactElement {
  const { day, timeZone, dateInterval, nowMs, cursorMs, isScrubbed, onScrub, onReset } = props;
  const timeFormat = useTimeFormat(timeZone);
  const [barWidth, setBarWidth] = useState(1);
  const summary = useMemo(() => describeTimeline(day, dateInterval, timeFormat), [day, dateInterval, timeFormat]);

  const gesture = useMemo(() => {
    function scrubToPointer({ x }: { x: number }): void {
      onScrub(dateInterval.startMs + (x / barWidth) * (dateInterval.endMs - dateInterval.startMs));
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
  }, [dateInterval, barWidth, onScrub]);

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuetext={formatTime(cursorMs, timeFormat)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onScrub(cursorMs + (nativeEvent.actionName === "increment" ? SCRUB_STEP_MS : -SCRUB_STEP_MS))
          }
          onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <TimelineBar day={day} timeZone={timeZone} height={BAR_HEIGHT} />
          {nowMs !== null && <TimeMarker fraction={getIntervalFraction(dateInterval, nowMs)} isFilled />}
          {cursorMs !== nowMs && <TimeMarker fraction={getIntervalFraction(dateInterval, cursorMs)} isFilled={false} />}
        </View>
      </GestureDetector>
      <TimelineAxis date={day.date} timeZone={timeZone} />
      {isScrubbed && (
        <View style={styles.buttonRow}>
          <IconButton
            icon="play-back-outline"
            label="30 minutes earlier"
            onPress={() => onScrub(cursorMs - SCRUB_STEP_MS)}
          />
          <Button
            variant="text"
            label={nowMs === null ? "Back to noon" : "Back to now"}
            onPress={onReset}
            style={styles.resetButton}
          />
          <IconButton
            icon="play-forward-outline"
            label="30 minutes later"
            onPress={() => onScrub(cursorMs + SCRUB_STEP_MS)}
          />
        </View>
      )}
    </View>
  );
}

function TimeMarker({ fraction, isFilled }: { fraction: number; isFilled: boolean }): ReactElement {
  const { colors } = useTheme();
  const handleColor = isFilled ? colors.textHighlight : colors.surface;
  return (
    <View style={[styles.marker, { left: `${100 * fraction}%`, backgroundColor: colors.textHighlight }]}>
      <View style={[styles.handle, { backgroundColor: handleColor, borderColor: colors.textHighlight }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, paddingTop: 10, paddingBottom: SPACING.sm },
  marker: { position: "absolute", top: 0, bottom: SPACING.xs, width: 2, marginLeft: -1, alignItems: "center" },
  handle: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  buttonRow: { flexDirection: "row", alignItems: "center" },
  resetButton: { flex: 1 },
});
