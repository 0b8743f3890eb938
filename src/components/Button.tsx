import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import { CONTROL_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";

import type { IconName } from "./Icon";

type ButtonVariant = "primary" | "secondary" | "text" | "destructive";
type ButtonAppearance = { mode: "contained" | "outlined" | "text"; textColor: ColorName; fillColor?: ColorName };

const APPEARANCES: Record<ButtonVariant, ButtonAppearance> = {
  primary: { mode: "contained", textColor: "onAccent", fillColor: "accent" },
  secondary: { mode: "outlined", textColor: "textPrimary", fillColor: "controlBackground" },
  text: { mode: "text", textColor: "accent" },
  destructive: { mode: "text", textColor: "error" },
};

type Props = {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, onPress, variant = "primary", icon, disabled, style }: Props): ReactElement {
  const { colors } = useTheme();
  const { mode, textColor, fillColor } = APPEARANCES[variant];
  return (
    <PaperButton
      mode={mode}
      icon={icon}
      disabled={disabled}
      onPress={() => onPress()}
      accessibilityLabel={label}
      textColor={colors[textColor]}
      buttonColor={fillColor && colors[fillColor]}
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      style={[styles.button, { borderColor: colors.accentBorder }, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control },
  content: { minHeight: MIN_TOUCH_SIZE + 2 },
  label: { fontSize: 16, fontWeight: "700", letterSpacing: 0 },
});
