// The Moonwake mark, for `viewBox="0 0 100 100"`. Run `npm run icons` after a change.

export const RING = { cx: 50, cy: 50, r: 47, strokeWidth: 2.8 };

export const CRESCENT_PATH = "M52 17A20.3 20.3 0 1 0 69.7 46.2A18.5 18.5 0 0 1 52 17Z";

/** Drawn with round line caps. */
export const REFLECTION_LINES = [
  { x1: 27, y1: 67.4, x2: 73, y2: 67.4, strokeWidth: 3.6 },
  { x1: 36, y1: 75.9, x2: 64, y2: 75.9, strokeWidth: 3.6 },
  { x1: 44.5, y1: 84.4, x2: 55.5, y2: 84.4, strokeWidth: 3.6 },
];
