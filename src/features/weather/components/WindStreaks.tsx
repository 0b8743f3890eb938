import { type ReactElement, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/theme/ThemeContext";
import { SECOND_MS } from "@/utils/durations";

/** Speeds are in dp per second for each km/h of wind. Two speeds give depth. */
const LAYERS = [
  { speedPerKph: 6, streakLength: 30, opacity: 0.35, firstIndex: 0 },
  { speedPerKph: 4, streakLength: 18, opacity: 0.2, firstIndex: 100 },
];
const STREAKS_PER_LAYER = 26;

/** Returns a point of the R2 low-discrepancy sequence, which covers the unit square without clusters. */
function getStreakPosition(index: number): { x: number; y: number } {
  return { x: (index * 0.7548776662) % 1, y: (index * 0.569840291) % 1 };
}

type LayerProps = { layer: (typeof LAYERS)[number]; size: number; windKph: number; isAnimated: boolean };

/** Two copies of a square of streaks, which move up by one square and repeat. */
function StreakLayer({ layer, size, windKph, isAnimated }: LayerProps): ReactElement {
  const { colors } = useTheme();
  const cycleCount = useSharedValue(0);
  const cycleDurationMs = (size / (layer.speedPerKph * windKph)) * SECOND_MS;

  useEffect(() => {
    if (!isAnimated) return;
    // A cycle starts at the current offset, so a change of speed causes no jump.
    cycleCount.set(
      withRepeat(withTiming(cycleCount.get() + 1, { duration: cycleDurationMs, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(cycleCount);
  }, [cycleCount, cycleDurationMs, isAnimated]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -(cycleCount.get() % 1) * size }] }));

  const streakStyle = { height: layer.streakLength, opacity: layer.opacity, backgroundColor: colors.wind };
  return (
    <Animated.View testID="wind-streak-layer" style={[styles.layer, { width: size, height: 2 * size }, animatedStyle]}>
      {Array.from({ length: 2 * STREAKS_PER_LAYER }, (_, index) => {
        const { x, y } = getStreakPosition(layer.firstIndex + (index % STREAKS_PER_LAYER));
        const copyIndex = Math.floor(index / STREAKS_PER_LAYER);
        return (
          <View key={index} style={[styles.streak, streakStyle, { left: x * size, top: (y + copyIndex) * size }]} />
        );
      })}
    </Animated.View>
  );
}

type Props = { windKph: number; downwindBearingDeg: number; isVisible: boolean };

/** Fills its parent with streaks that travel downwind at a speed proportional to `windKph`. */
export function WindStreaks({ windKph, downwindBearingDeg, isVisible }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const size = useWindowDimensions().width;
  return (
    <View style={styles.container}>
      <View style={{ width: size, height: size, transform: [{ rotate: `${downwindBearingDeg}deg` }] }}>
        {LAYERS.map((layer) => (
          <StreakLayer
            key={layer.firstIndex}
            layer={layer}
            size={size}
            windKph={windKph}
            isAnimated={isVisible && !isMotionReduced}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
  },
  layer: { position: "absolute" },
  streak: { position: "absolute", width: 1 },
});
