import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Searchbar } from "react-native-paper";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

const LABEL = "Filter by name";

type Props = { value: string; onChange(value: string): void };

export function LocationFilterField({ value, onChange }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Searchbar
      value={value}
      onChangeText={onChange}
      placeholder={LABEL}
      accessibilityLabel={LABEL}
      icon="search"
      clearIcon="close"
      autoCorrect={false}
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
