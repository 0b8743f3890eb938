import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/theme/ThemeContext";

const SKY_WIDTH = 400;
const SKY_HEIGHT = 850;
const STAR_COUNT = 28;

/** Quadratic steps scatter the stars without a visible lattice. A short line with round caps draws a dot. */
const STARS_PATH = Array.from({ length: STAR_COUNT }, (_, index) => {
  const x = (index * index * 151 + index * 45 + 28) % SKY_WIDTH;
  const y = (index * 525 + 17) % SKY_HEIGHT;
  return `M${x} ${y}h0.1`;
}).join("");

export const ScreenBackground = memo(function ScreenBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.backgroundTop, colors.backgroundBottom]} style={styles.background}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SKY_WIDTH} ${SKY_HEIGHT}`} preserveAspectRatio="xMidYMid slice">
        <Path d={STARS_PATH} stroke={colors.backgroundStar} strokeWidth={2} strokeLinecap="round" opacity={0.22} />
      </Svg>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  background: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
});
