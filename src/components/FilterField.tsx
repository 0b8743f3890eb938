import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Searchbar } from "react-native-paper";

import { CONTROL_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { label?: string; value: string; onChange(value: string): void; onFocusChange?(isFocused: boolean): void };

export function FilterField({ label = "Filter by name", value, onChange, onFocusChange }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Searchbar
      value={value}
      onChangeText={onChange}
      placeholder={label}
      accessibilityLabel={label}
      onFocus={() => onFocusChange?.(true)}
      onBlur={() => onFocusChange?.(false)}
      icon="search"
      clearIcon="close"
      autoCorrect={false}
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? "dark" : "light"}
      style={[styles.field, { backgroundColor: colors.inputBackground, borderColor: colors.inputBorder }]}
      inputStyle={[styles.input, { color: colors.textPrimary }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADIUS.control, borderWidth: 1, marginBottom: SPACING.xs },
  input: { minHeight: MIN_TOUCH_SIZE },
});
