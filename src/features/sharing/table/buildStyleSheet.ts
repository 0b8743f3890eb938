import type { PageSize } from "@/services/Sharing";
import { PRINT_COLORS } from "@/theme/printColors";

export const PX_PER_PT = 4 / 3;
/** Exceeds the unprintable edge of an office printer. */
export const PAGE_MARGIN_PX = 32;
export const TITLE_HEIGHT_PX = 34;
/** The space above and below the table. */
export const TABLE_MARGIN_PX = 6;

export type FontMetrics = { sizePx: number; lineHeightPx: number };

export const SUBTITLE_FONT: FontMetrics = { sizePx: 11, lineHeightPx: 14 };
export const NOTE_FONT: FontMetrics = { sizePx: 9, lineHeightPx: 11 };

/**
 * Margins are padding, because iOS does not print `@page` margins and Android ignores the `margins` of expo-print.
 * WebKit prints 1.25 px to the point unless the document is wider than that, so a section has the paper's full width
 * at `PX_PER_PT`, which gives both platforms the same scale. `font-size-adjust` scales a substitute font to the digit
 * width of Helvetica and Roboto.
 */
export function buildStyleSheet({ widthPt, heightPt }: PageSize): string {
  const { text, background, border, shadedRow } = PRINT_COLORS;
  return `
@page { size: ${widthPt}pt ${heightPt}pt; margin: 0; }
* { margin: 0; box-sizing: border-box; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: ${text}; background: ${background}; font-family: Helvetica, Roboto, Arial, sans-serif; }
section { width: ${Math.floor(widthPt * PX_PER_PT)}px; padding: ${PAGE_MARGIN_PX}px ${PAGE_MARGIN_PX}px 0; }
section + section { break-before: page; }
header div { display: flex; align-items: center; justify-content: space-between; gap: 20px; height: ${TITLE_HEIGHT_PX}px; }
h1, h2 { font-family: "Times New Roman", "Noto Serif", serif; line-height: ${TITLE_HEIGHT_PX / 2}px; }
h1 { min-width: 0; overflow-wrap: anywhere; }
h2 { white-space: nowrap; }
header p { font-size: ${SUBTITLE_FONT.sizePx}px; line-height: ${SUBTITLE_FONT.lineHeightPx}px; }
table { width: 100%; margin: ${TABLE_MARGIN_PX}px 0; border-collapse: collapse; border: 2px solid ${text}; }
th, td { padding: 0 0.25em; text-align: center; white-space: nowrap; font-kerning: none; font-variant: tabular-nums; }
th, td { font-size-adjust: ch-width 0.56; }
th { border-bottom: 2px solid ${text}; }
td { border-top: 1px solid ${border}; }
.first { border-left: 1px solid ${text}; }
.weekend { background: ${shadedRow}; }
.clock-change td { border-top: 2px solid ${text}; }
.date, .index, .moon { text-align: left; padding-left: 0.45em; }
.date, .major, .shooting { font-weight: bold; }
.kind { display: inline-block; width: 1em; text-align: left; }
.height { display: inline-block; width: 2.8em; text-align: right; }
svg { width: 1em; height: 1em; margin: -0.3em 0.35em -0.15em 0; }
circle { fill: ${text}; }
path { fill: ${background}; }
footer { font-size: ${NOTE_FONT.sizePx}px; line-height: ${NOTE_FONT.lineHeightPx}px; }
footer p:last-child { text-align: right; }
`;
}
