import type { Coordinates } from "@/features/coordinates/Coordinates";

/** Excludes the digits on either side of a decimal point. */
const YEAR_PATTERN = /(?<!\d\.)\b(19|20)\d\d\b(?!\.\d)/g;
const PLUS_CODE_DIGIT = "[23456789CFGHJMPQRVWX]";

const POSITION_PATTERNS = {
  fullPlusCode: new RegExp(String.raw`${PLUS_CODE_DIGIT}{8}\+`, "i"),
  shortPlusCode: new RegExp(String.raw`${PLUS_CODE_DIGIT}{4}\+${PLUS_CODE_DIGIT}{2}`, "i"),
  decimalPair: /\d[.,]\d{3,}\D+\d+[.,]\d{3}/,
  degreePair: /\d°.+\d°/,
  /** NMEA, UTM and spaced grid references. */
  longNumberPair: /\d{4}\D.*\d{4}/,
  mgrs: /\b\d\d?[C-X] ?[A-Z]{2} *\d{3}/,
  britishGrid: /\b[HNST][A-Z] ?\d{3} ?\d{3}/,
  linkOrThreeWordAddress: /\.[a-z]{2,}\/|\/\/\//,
};

/** Decimal and DMS notations contain the whole degrees of both axes. */
function hasWholeDegrees(text: string, { lat, lon }: Coordinates): boolean {
  const integers = (text.match(/\d+/g) ?? []).map(Number);
  const latIndex = integers.indexOf(Math.trunc(Math.abs(lat)));
  const lonIndex = integers.lastIndexOf(Math.trunc(Math.abs(lon)));
  return latIndex !== -1 && lonIndex !== -1 && latIndex !== lonIndex;
}

/** Returns true if `name`, without its years, contains `coordinates` or has the form of a position. */
export function hasPositionInName(name: string, coordinates: Coordinates): boolean {
  const text = name.replace(YEAR_PATTERN, "");
  return hasWholeDegrees(text, coordinates) || Object.values(POSITION_PATTERNS).some((pattern) => pattern.test(text));
}
