import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { CONTROL_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { label: string; coordinatesText: string; isLikely: boolean; onPress(): void };

/** One answer of `HemisphereDialog`. Its font scale is limited, so that two fit a small screen without scrolling. */
export function HemisphereButton({ label, coordinatesText, isLikely, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: colors.controlBackground,
    borderColor: isLikely ? colors.accent : colors.controlBorder,
  };
  return (
    <Touchable
      aria-label={`${label}, ${coordinatesText}${isLikely ? ", Likely" : ""}`}
      onPress={() => onPress()}
      style={[styles.button, colorStyle]}
    >
      <AppText variant="bodyStrong" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.text}>
        {isLikely ? `${label} (likely)` : label}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.text}
      >
        {coordinatesText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, padding: SPACING.sm, borderRadius: RADIUS.control, borderWidth: 1 },
  text: { textAlign: "center" },
});
