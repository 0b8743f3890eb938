import type { PageSize } from "@/services/Sharing";
import { PRINT_COLORS } from "@/theme/printColors";

export const PX_PER_PT = 4 / 3;
/** Exceeds the unprintable edge of an office printer. */
export const PAGE_MARGIN_PX = 32;
export const HEADER_HEIGHT_PX = 54;
export const NOTE_FONT_SIZE_PX = 9;
export const NOTE_LINE_HEIGHT_PX = 11;
/** The space above the notes, and the outer borders of the table. */
export const FOOTER_GAP_PX = 10;

/**
 * Margins are padding, because iOS does not print `@page` margins and Android ignores the `margins` of expo-print.
 * WebKit prints 1.25 px to the point unless the document is wider than that, so a section has the paper's full width
 * at `PX_PER_PT`, which gives both platforms the same scale.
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
header { height: ${HEADER_HEIGHT_PX}px; }
header div { display: flex; align-items: center; justify-content: space-between; gap: 20px; height: 34px; }
h1, h2 { font-family: Georgia, "Noto Serif", serif; line-height: 17px; }
h1 { min-width: 0; overflow-wrap: anywhere; }
h2 { white-space: nowrap; }
header p { font-size: 11px; line-height: 14px; white-space: nowrap; }
table { width: 100%; border-collapse: collapse; border: 2px solid ${text}; font-variant-numeric: tabular-nums; }
th, td { padding: 0 0.25em; text-align: center; white-space: nowrap; font-kerning: none; }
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
footer { padding-top: 6px; font-size: ${NOTE_FONT_SIZE_PX}px; line-height: ${NOTE_LINE_HEIGHT_PX}px; }
`;
}
