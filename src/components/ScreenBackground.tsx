import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/ThemeContext";

const STAR_COUNT = 28;

/** Quadratic steps modulo 100 scatter the stars without a visible lattice, identically on every screen. */
const STAR_STYLES = Array.from({ length: STAR_COUNT }, (_, index): ViewStyle => ({
  left: `${(index * index * 37.7 + index * 11.3 + 7) % 100}%`,
  top: `${(index * 61.8 + 2) % 100}%`,
  opacity: 0.12 + (index % 4) * 0.08,
}));

export const ScreenBackground = memo(function ScreenBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.backgroundTop, colors.backgroundBottom]} style={styles.background}>
      {STAR_STYLES.map((starStyle, index) => (
        <View key={index} style={[styles.star, starStyle, { backgroundColor: colors.backgroundStar }]} />
      ))}
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  background: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  star: { position: "absolute", width: 2, height: 2, borderRadius: 1 },
});
