import type { TextStyle } from "react-native";

export const FONT_FAMILIES = { title: "Cinzel_700Bold", headline: "PlayfairDisplay_600SemiBold" } as const;

const NUMERALS: TextStyle = { fontVariant: ["tabular-nums"] };
/** Playfair Display defaults to old-style numerals, whose zero reads as the letter o. */
const HEADLINE_FONT: TextStyle = { fontFamily: FONT_FAMILIES.headline, fontVariant: ["lining-nums"] };

export const TYPOGRAPHY = {
  wordmark: { fontFamily: FONT_FAMILIES.title, fontSize: 32, letterSpacing: 4 },
  title: { fontFamily: FONT_FAMILIES.title, fontSize: 24, letterSpacing: 1 },
  smallTitle: { fontFamily: FONT_FAMILIES.title, fontSize: 19, letterSpacing: 1 },
  largeHeadline: { ...HEADLINE_FONT, fontSize: 24 },
  headline: { ...HEADLINE_FONT, fontSize: 19 },
  display: { ...NUMERALS, fontSize: 46, fontWeight: "700" },
  largeValue: { ...NUMERALS, fontSize: 28, fontWeight: "700" },
  value: { ...NUMERALS, fontSize: 16, fontWeight: "700" },
  body: { ...NUMERALS, fontSize: 15, lineHeight: 21 },
  bodyStrong: { ...NUMERALS, fontSize: 15, lineHeight: 21, fontWeight: "600" },
  caption: { ...NUMERALS, fontSize: 13, lineHeight: 18 },
  captionStrong: { ...NUMERALS, fontSize: 13, lineHeight: 18, fontWeight: "700" },
  footnote: { ...NUMERALS, fontSize: 12, lineHeight: 16 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "700", letterSpacing: 1.5, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
