import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { CARD_GAP } from "@/theme/metrics";

import { FAILURE_RANGE_Y, SWIPE_ACTIVATION_RANGE_X } from "./gestureThresholds";

const MIN_SWIPE_DISTANCE = 70;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.3;
const RETURN_DURATION_MS = 180;

type Props = { onSwipe(direction: -1 | 1): void; children: ReactNode };

/** Calls `onSwipe` with 1 for a swipe to the left and -1 for one to the right. The drag runs on the UI thread. */
export function DaySwipeArea({ onSwipe, children }: Props): ReactElement {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const gesture = Gesture.Pan()
    .withTestId("daySwipe")
    .activeOffsetX(SWIPE_ACTIVATION_RANGE_X)
    .failOffsetY(FAILURE_RANGE_Y)
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(projectedX) >= MIN_SWIPE_DISTANCE) scheduleOnRN(onSwipe, projectedX < 0 ? 1 : -1);
      offsetX.set(withTiming(0, { duration: RETURN_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
});
