import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton as PaperIconButton } from "react-native-paper";

import { useStableCallback } from "@/hooks/useStableCallback";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";

import type { IconName } from "./Icon";

/** Paper's button renders a dozen components, and a header re-renders on every date change. */
const MemoizedPaperIconButton = memo(PaperIconButton);

type Props = { icon: IconName; label: string; onPress(): void; color?: ColorName; disabled?: boolean };

export function IconButton({ icon, label, onPress, color = "accent", disabled }: Props): ReactElement {
  const { colors } = useTheme();
  const handlePress = useStableCallback(onPress);
  return (
    <MemoizedPaperIconButton
      icon={icon}
      iconColor={colors[color]}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={handlePress}
      style={disabled ? [styles.button, styles.disabled] : styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2, margin: 0 },
  // The Red theme has one hue, so the disabled colour alone looks enabled.
  disabled: { opacity: 0.45 },
});
