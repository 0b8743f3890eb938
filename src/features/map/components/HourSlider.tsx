import { memo, type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "@/components/AppText";
import type { SliderScale, StepRun } from "@/features/map/sliderSteps";
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { formatDate } from "@/utils/formatDate";

/** With the screen's padding, this keeps the thumb 40 dp from the edges, where Android's back gesture starts. */
const TRACK_INSET = 24;
const TRACK_TOP = 8;
const TRACK_HEIGHT = 10;
const THUMB_SIZE = 22;
const MIN_DATE_LABEL_WIDTH = 30;
/** A drag of this distance starts the slider if it is horizontal, and the enclosing scroll view if it is vertical. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type Props = {
  scale: SliderScale;
  stepIndex: number;
  valueText: string;
  /** `stepIndex` can be outside the scale. */
  onChange(stepIndex: number): void;
};

export function HourSlider({ scale, stepIndex, valueText, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const stepWidth = trackWidth / (scale.stepsMs.length - 1);

  const gesture = useMemo(() => {
    const selectStepAtPointer = ({ x }: { x: number }): void => onChange(Math.round((x - TRACK_INSET) / stepWidth));
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .withTestId("hourSlider")
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(selectStepAtPointer),
      Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectStepAtPointer),
    );
  }, [onChange, stepWidth]);

  const thumbStyle = {
    backgroundColor: colors.textHighlight,
    borderColor: colors.surface,
    transform: [{ translateX: stepIndex * stepWidth }],
  };
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Forecast hour"
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(stepIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setTrackWidth(Math.max(nativeEvent.layout.width - 2 * TRACK_INSET, 1))}
      >
        <View style={styles.content}>
          <SliderTrack scale={scale} width={trackWidth} />
          <View style={[styles.thumb, thumbStyle]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const SliderTrack = memo(function SliderTrack({ scale, width }: { scale: SliderScale; width: number }): ReactElement {
  const { colors } = useTheme();
  const stepWidth = width / (scale.stepsMs.length - 1);

  /** Returns the part of the track on which a touch selects a step of the run. */
  function getExtent({ firstIndex, lastIndex }: StepRun<unknown>): { left: number; width: number } {
    const left = Math.max((firstIndex - 0.5) * stepWidth, 0);
    return { left, width: Math.min((lastIndex + 0.5) * stepWidth, width) - left };
  }

  return (
    <>
      <View
        style={[styles.bar, styles.track, { backgroundColor: colors.inputBackground, borderColor: colors.inputBorder }]}
      />
      {scale.goodWindRuns.map((run) => (
        <View
          key={run.firstIndex}
          testID="goodWindRun"
          style={[styles.bar, getExtent(run), { backgroundColor: colors.wind }]}
        />
      ))}
      {scale.dateRuns.map((run) => (
        <View key={run.value} style={[styles.date, getExtent(run)]}>
          {run.firstIndex > 0 && <View style={[styles.tick, { backgroundColor: colors.inputBorder }]} />}
          {getExtent(run).width >= MIN_DATE_LABEL_WIDTH && (
            <AppText variant="footnote" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {formatDate(run.value, "weekday")}
            </AppText>
          )}
        </View>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  content: { height: MIN_TOUCH_SIZE, marginHorizontal: TRACK_INSET, pointerEvents: "none" },
  bar: { position: "absolute", top: TRACK_TOP, height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  track: { left: 0, right: 0, borderWidth: 1 },
  date: { position: "absolute", top: TRACK_TOP + TRACK_HEIGHT, paddingTop: 6, alignItems: "center" },
  tick: { position: "absolute", top: 2, left: 0, width: 1, height: 6 },
  thumb: {
    position: "absolute",
    top: TRACK_TOP + (TRACK_HEIGHT - THUMB_SIZE) / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
  },
});
