import { BlurView } from "expo-blur";
import { memo, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { applyOpacity } from "@/theme/applyOpacity";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";

type Props = { color: ColorName };

/** Fills its parent with a translucent colour, over a blur on iOS. */
export const TranslucentFill = memo(function TranslucentFill({ color }: Props): ReactElement {
  const { name, isDark, colors } = useTheme();
  // The system blur adds a grey tint, which the red theme must not emit.
  const isBlurred = Platform.OS === "ios" && name !== "red";
  return (
    <>
      {isBlurred && <BlurView intensity={30} tint={isDark ? "dark" : "light"} style={styles.fill} />}
      <View style={[styles.fill, { backgroundColor: applyOpacity(colors[color], isBlurred ? 0.84 : 0.98) }]} />
    </>
  );
});

const styles = StyleSheet.create({
  fill: { position: "absolute", inset: 0, zIndex: -1, pointerEvents: "none" },
});
