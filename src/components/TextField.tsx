import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";

import { CONTROL_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { AppText } from "./AppText";
import { ErrorText } from "./ErrorText";

type Props = Omit<TextInputProps, "label" | "error" | "mode" | "style"> & {
  label: string;
  /** The accessibility label, if `label` alone is ambiguous. */
  spokenLabel?: string;
  errorMessage?: string;
  /** Marks the field as invalid when its message is shown elsewhere. */
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TextField(props: Props): ReactElement {
  const { label, spokenLabel, errorMessage, isInvalid = errorMessage !== undefined, style, ...inputProps } = props;
  const { isDark } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="caption" color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        accessibilityLabel={spokenLabel ?? label}
        error={isInvalid}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        outlineStyle={styles.outline}
        style={inputProps.multiline ? styles.multilineInput : styles.input}
        {...inputProps}
      />
      {errorMessage !== undefined && <ErrorText>{errorMessage}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: { height: MIN_TOUCH_SIZE, fontSize: 17 },
  multilineInput: { minHeight: 2 * MIN_TOUCH_SIZE, maxHeight: 3 * MIN_TOUCH_SIZE, fontSize: 17 },
  outline: { borderRadius: RADIUS.control },
});
