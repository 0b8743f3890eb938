import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";
import { type TextVariant, TYPOGRAPHY } from "@/theme/typography";

const LARGE_FONT_SIZE = 19;
const MAX_FONT_SCALE = 2;
/** Text that is already large grows less, as it does in the type scales of iOS and Android. */
const MAX_LARGE_FONT_SCALE = 1.4;

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export function AppText({ variant = "body", color = "textPrimary", style, ...textProps }: Props): ReactElement {
  const { colors } = useTheme();
  const variantStyle = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[variantStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
