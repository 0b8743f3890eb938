import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton as PaperIconButton } from "react-native-paper";

import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";

import type { IconName } from "./Icon";

type Props = { icon: IconName; label: string; onPress(): void; color?: ColorName; disabled?: boolean };

export function IconButton({ icon, label, onPress, color = "accent", disabled }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperIconButton
      icon={icon}
      iconColor={colors[color]}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2, margin: 0 },
  // The Red theme has one hue, so the disabled colour alone looks enabled.
  disabled: { opacity: 0.45 },
});
