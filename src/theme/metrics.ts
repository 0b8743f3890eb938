export const SPACING = { xs: 4, sm: 8, md: 14, lg: 20 } as const;
export const RADIUS = { card: 22, control: 14 } as const;
export const SCREEN_PADDING = 16;
export const CARD_GAP = 10;
export const MIN_TOUCH_SIZE = 48;
/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 58;
/** The font scale limit for text inside fixed geometry, such as chart labels and calendar cells. */
export const COMPACT_MAX_FONT_SCALE = 1.2;
/** The font scale limit for headers, which do not scroll. */
export const HEADER_MAX_FONT_SCALE = 1.25;
/** The font scale limit at which the label of a button, segment or field fits a 320 dp screen. */
export const CONTROL_MAX_FONT_SCALE = 1.4;
