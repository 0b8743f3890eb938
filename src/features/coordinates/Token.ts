import type { Axis, Hemisphere } from "./axes";

export type TokenKind =
  | "number"
  /** `°`, `'` or `"` after a number. */
  | "unit"
  /** `+`, or a `-` that can only be a minus sign. */
  | "sign"
  /** A `-` that can be punctuation. */
  | "dash"
  /** A compass direction, as a letter or a word. */
  | "direction"
  /** The name of an axis. */
  | "label"
  /** The `:` in "40:26", the `:` or `=` after a marker, or the `.` after a label. */
  | "connector"
  /** `,`, `;`, `/` or `|`. */
  | "separator"
  /** A word or symbol before a number that can be an unsupported minus sign. */
  | "unknownSign"
  | "word"
  /** Brackets, the end of a sentence or a caption, bullets and emoji. */
  | "punctuation"
  | "lineBreak";

/** `isAttached` is true if no space precedes the token. */
export type Token = { kind: TokenKind; text: string; isAttached: boolean };

export const AXIS_BY_LABEL: Record<string, Axis> = {
  LAT: "lat",
  LATITUDE: "lat",
  LON: "lon",
  LONG: "lon",
  LNG: "lon",
  LONGITUDE: "lon",
};

export const HEMISPHERE_BY_DIRECTION: Record<string, Hemisphere> = {
  N: "N",
  NORTH: "N",
  S: "S",
  SOUTH: "S",
  E: "E",
  EAST: "E",
  W: "W",
  WEST: "W",
};

/** A marker is a token that can name the axis of an angle. */
export function isMarker(token: Token | undefined): boolean {
  return token?.kind === "direction" || token?.kind === "label";
}

/** Returns true for every direction other than north and east, including the unsupported ones. */
export function canNegate(token: Token): boolean {
  return token.kind === "direction" && !["N", "NORTH", "E", "EAST", "NE"].includes(token.text);
}

export function isInteger(token: Token | undefined): boolean {
  return token?.kind === "number" && !/\D/.test(token.text);
}
